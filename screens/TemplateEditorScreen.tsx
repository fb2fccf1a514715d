import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { TimeRow } from '@/components/forms/DateTimeRows';
import { FormTextField } from '@/components/forms/FormTextField';
import { SharedFormFields } from '@/components/forms/SharedFormFields';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { TemplateIconField } from '@/components/templates/TemplateIconField';
import { useTemplateDeletion } from '@/components/templates/useTemplateDeletion';
import { useTemplateSaving } from '@/components/templates/useTemplateSaving';
import { CardGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TemplateWeeklyFields } from '@/components/weekly/TemplateWeeklyFields';
import { formatEventStart } from '@/domain/events/eventTime';
import { findRecord } from '@/domain/planner/plannerData';
import { createTemplate, suggestTemplateColor } from '@/domain/templates/templateFactory';
import { findPrimaryRule, templateFormSchema } from '@/domain/weekly/templateRules';
import { useServices } from '@/hooks/useAppContext';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions, useSetting } from '@/hooks/usePlanner';
import type { RootScreenProps } from '@/types/navigation.types';
import { getTimePart, toLocalDateTime } from '@/utils/localTime';

export function TemplateEditorScreen({ route }: RootScreenProps<'TemplateEditor'>): ReactElement {
  const { templateId, draft, firstEventStart } = route.params;
  const { clock, createId } = useServices();
  const { getPlannerData } = usePlannerActions();
  const clockFormat = useSetting('clock');
  const deleteTemplate = useTemplateDeletion();
  const template = useInitialPlannerData(({ templates }) => findRecord(templates, templateId));
  const primaryRule = useInitialPlannerData(
    (plannerData) =>
      template && findPrimaryRule(plannerData, template, toLocalDateTime(clock.getNow())),
  );
  const saveTemplate = useTemplateSaving(primaryRule?.id, route.params);
  const form = useRecordForm(templateFormSchema, () => ({
    ...(template ??
      createTemplate(createId(), clock.getNow(), {
        color: suggestTemplateColor(getPlannerData().templates),
        ...draft,
      })),
    weekdays: primaryRule?.weekdays ?? [],
    weeklyTime: firstEventStart ? getTimePart(firstEventStart) : (primaryRule?.time ?? null),
  }));
  const { field: defaultStart } = useController({ control: form.control, name: 'defaultStart' });
  const { field: pinned } = useController({ control: form.control, name: 'pinned' });

  return (
    <EditorScreen
      title={template ? 'Edit template' : 'New template'}
      subtitle={
        firstEventStart &&
        `Also adds it on ${formatEventStart({ start: firstEventStart, allDay: false }, clockFormat)}`
      }
      form={form}
      saveLabel={firstEventStart ? 'Save and add event' : 'Save template'}
      onSave={saveTemplate}
      deleteAction={
        template && { label: 'Delete template', onPress: () => deleteTemplate(template) }
      }
    >
      <View className="flex-row items-start gap-2.5">
        <TemplateIconField />
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          isLabelHidden
          placeholder="Name, such as Gym"
          autoFocus={!template && !draft}
          className="flex-1"
        />
      </View>
      <SharedFormFields
        isAllDay={false}
        groupTitle="Defaults"
        firstRow={
          <TimeRow
            title="Start time"
            value={defaultStart.value}
            onChange={defaultStart.onChange}
            onClear={() => defaultStart.onChange(null)}
          />
        }
      >
        <TemplateWeeklyFields primaryRuleId={primaryRule?.id} />
      </SharedFormFields>
      <CardGroup>
        <SwitchRow
          icon="push-pin"
          title="Pin to the top"
          value={pinned.value}
          onChange={pinned.onChange}
        />
      </CardGroup>
    </EditorScreen>
  );
}
