import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';

import { TimeRow } from '@/components/forms/DateTimeRows';
import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { formatEventTitle } from '@/domain/events/eventTitle';
import { formatRecurrence } from '@/domain/weekly/recurrenceText';
import {
  getWeeklyTime,
  listTemplateRules,
  type TemplateFormValues,
} from '@/domain/weekly/templateRules';
import { useNow } from '@/hooks/useClock';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';
import { formatTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { WeekdayChips } from './WeekdayChips';

interface TemplateWeeklyFieldsProps {
  /** The rule that the weekdays and the time stand for. */
  primaryRuleId: string | undefined;
}

/** Edits the weekly option of the surrounding template form, and lists the template's other rules. */
export function TemplateWeeklyFields({ primaryRuleId }: TemplateWeeklyFieldsProps): ReactElement {
  const navigation = useNavigation();
  const { control } = useFormContext<TemplateFormValues>();
  const { field: weekdays } = useController({ control, name: 'weekdays' });
  const { field: weeklyTime } = useController({ control, name: 'weeklyTime' });
  const [templateId, defaultStart] = useWatch({ control, name: ['id', 'defaultStart'] });
  const now = useNow();
  const clock = useSetting('clock');
  const clients = usePlannerData((plannerData) => plannerData.clients);
  const otherRules = usePlannerData(
    useShallow((plannerData) =>
      listTemplateRules(plannerData, templateId, now).filter(({ id }) => id !== primaryRuleId),
    ),
  );

  return (
    <Section title="Repeat weekly">
      <WeekdayChips value={weekdays.value} onChange={weekdays.onChange} />
      {weekdays.value.length > 0 && (
        <CardGroup>
          <TimeRow
            title="Every week at"
            value={getWeeklyTime(weeklyTime.value, defaultStart)}
            onChange={weeklyTime.onChange}
          />
        </CardGroup>
      )}
      {otherRules.length > 0 && (
        <CardGroup>
          {otherRules.map((rule) => (
            <Row
              key={rule.id}
              title={formatEventTitle(rule, clients)}
              subtitle={joinDetails(
                formatRecurrence(rule),
                !rule.allDay && formatTime(rule.time, clock),
                rule.paused && 'Paused',
              )}
              leading={<IconTile icon="event-repeat" color={rule.color} />}
              onPress={() => navigation.navigate('WeeklyRuleEditor', { ruleId: rule.id })}
            />
          ))}
        </CardGroup>
      )}
    </Section>
  );
}
