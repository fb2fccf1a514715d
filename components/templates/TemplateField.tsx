import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useDialogs } from '@/components/sheets/useDialogs';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { EVENT_COLORS } from '@/constants/palette';
import { findRecord } from '@/domain/planner/plannerData';
import { mergeTemplateFields } from '@/domain/templates/templateFactory';
import { usePlannerData } from '@/hooks/usePlanner';
import type { CalendarEvent, SharedFields, Template } from '@/types/event.types';
import { sortByName } from '@/utils/text';

type TemplateValues = SharedFields & Pick<CalendarEvent, 'title' | 'templateId' | 'allDay'>;

interface TemplateFieldProps {
  /** Runs after the template's values are in the form. */
  onApply?: (template: Template) => void;
}

/** Edits `templateId` of the surrounding event or weekly rule form, and copies the template's values. */
export function TemplateField({ onApply }: TemplateFieldProps): ReactElement {
  const { getValues, reset } = useFormContext<TemplateValues>();
  const { field } = useController<TemplateValues, 'templateId'>({ name: 'templateId' });
  const templateId = field.value;
  const { showActions } = useDialogs();
  const templates = usePlannerData((plannerData) => plannerData.templates);

  function applyTemplate(template: Template | null): void {
    if (template) {
      const values = getValues();
      reset({ ...values, ...mergeTemplateFields(values, template) }, { keepDefaultValues: true });
      onApply?.(template);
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
