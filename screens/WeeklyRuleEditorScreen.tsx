import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormTextField';
import { SharedFormFields } from '@/components/forms/SharedFormFields';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { TemplateField } from '@/components/templates/TemplateField';
import { CardGroup } from '@/components/ui/Card';
import { RuleScheduleFields } from '@/components/weekly/RuleScheduleFields';
import { RuleStatusNotice } from '@/components/weekly/RuleStatusNotice';
import { RuleSummary } from '@/components/weekly/RuleSummary';
import { SkippedDatesRow } from '@/components/weekly/SkippedDatesRow';
import { useWeeklyRuleChanges } from '@/components/weekly/useWeeklyRuleChanges';
import { findRecord } from '@/domain/planner/plannerData';
import { createWeeklyRule } from '@/domain/weekly/ruleFactory';
import { createRuleFormSchema } from '@/domain/weekly/ruleFormSchema';
import { useServices } from '@/hooks/useAppContext';
import { useNow } from '@/hooks/useClock';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { useSetting } from '@/hooks/usePlanner';
import type { Template } from '@/types/event.types';
import type { RootScreenProps } from '@/types/navigation.types';
import { getDatePart } from '@/utils/localTime';

export function WeeklyRuleEditorScreen({
  route,
}: RootScreenProps<'WeeklyRuleEditor'>): ReactElement {
  const { ruleId, draft, sourceEventId } = route.params;
  const { createId } = useServices();
  const { saveRule, removeRule } = useWeeklyRuleChanges();
  const now = useNow();
  const weekStart = useSetting('weekStart');
  const rule = useInitialPlannerData(({ weeklyRules }) => findRecord(weeklyRules, ruleId));
  const form = useRecordForm(
    createRuleFormSchema(rule, now),
    () =>
      rule ??
      createWeeklyRule({ id: createId(), startDate: getDatePart(now), weekStart, ...draft }),
  );
  const isAllDay = useWatch({ control: form.control, name: 'allDay' });

  /** A stored rule and a repeated event keep their time. */
  function applyDefaultStart({ defaultStart }: Template): void {
    if (defaultStart && !rule && !draft && !isAllDay) form.setValue('time', defaultStart);
  }

  return (
    <EditorScreen
      title={rule ? 'Edit weekly event' : 'New weekly event'}
      form={form}
      saveLabel="Save weekly event"
      onSave={(values) => saveRule(values, sourceEventId)}
      deleteAction={rule && { label: 'Delete weekly event', onPress: () => removeRule(rule) }}
    >
      {rule && <RuleStatusNotice rule={rule} />}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        isLabelHidden
        placeholder="Title, such as Yoga"
      />
      <CardGroup className="-mt-3">
        <TemplateField onApply={applyDefaultStart} />
      </CardGroup>
      <RuleScheduleFields />
      {rule && <SkippedDatesRow ruleId={rule.id} />}
      <RuleSummary rule={rule} />
      <SharedFormFields isAllDay={isAllDay} groupTitle="Details" />
    </EditorScreen>
  );
}
