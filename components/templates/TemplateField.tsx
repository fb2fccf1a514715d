import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useDialogs } from '@/components/sheets/useDialogs';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { EVENT_COLORS } from '@/constants/palette';
import { pickSharedFields } from '@/domain/events/eventFactory';
import { findRecord } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';
import type { CalendarEvent, SharedFields, Template } from '@/types/event.types';
import { sortByName } from '@/utils/text';

type TemplateValues = SharedFields & Pick<CalendarEvent, 'title' | 'templateId' | 'allDay'>;

/** Edits `templateId` of the surrounding event or weekly rule form, and copies the template's values. */
export function TemplateField(): ReactElement {
  const { getValues, reset } = useFormContext<TemplateValues>();
  const { field } = useController<TemplateValues, 'templateId'>({ name: 'templateId' });
  const templateId = field.value;
  const { showActions } = useDialogs();
  const templates = usePlannerData((plannerData) => plannerData.templates);

  function applyTemplate(template: Template | null): void {
    if (template) {
      const values = getValues();
      const durationMin = values.allDay ? values.durationMin : template.durationMin;
      const comment = values.comment || template.comment;
      reset(
        { ...values, ...pickSharedFields(template), title: template.name, durationMin, comment },
        { keepDefaultValues: true },
      );
    }
    field.onChange(template?.id ?? null);
  }

  function chooseTemplate(): void {
    showActions({
      title: 'Template',
      subtitle: templates.isEmpty()
        ? 'You have no templates yet'
        : 'Choosing one fills in its title and details',
      actions: [null, ...sortByName(templates.values())].map((template) => ({
        label: template?.name ?? 'None',
        leading: (
          <IconTile
            icon={template?.icon ?? 'block'}
            color={template?.color ?? EVENT_COLORS.slate}
          />
        ),
        isSelected: (template?.id ?? null) === templateId,
        onPress: () => applyTemplate(template),
      })),
    });
  }

  return (
    <Row
      icon="dashboard-customize"
      title="Template"
      value={findRecord(templates, templateId)?.name ?? 'None'}
      onPress={chooseTemplate}
    />
  );
}
