import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { TemplateGrid } from '@/components/templates/TemplateGrid';
import { findRecord } from '@/domain/planner/plannerData';
import { getTemplateTime } from '@/domain/templates/templateTime';
import { useCalendarState, useModeActions } from '@/hooks/useCalendar';
import { useCalendarNavigation } from '@/hooks/useCalendarNavigation';
import { usePlannerActions, usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { Template } from '@/types/event.types';

interface TemplateSourceSheetProps {
  clientId: string | null;
}

/** Makes the chosen template the source of copy mode. */
export function TemplateSourceSheet({ clientId }: TemplateSourceSheetProps): ReactElement {
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { startCopyMode } = useModeActions();
  const { closeSheet } = useSheet();
  const openCalendar = useCalendarNavigation();
  const focusedDate = useCalendarState((state) => state.focusedDate);
  const client = usePlannerData(({ clients }) => findRecord(clients, clientId));

  function copyTemplate(template: Template): void {
    const { templates, events } = getPlannerData();
    if (!templates.has(template.id)) commitChanges({ templates: { put: [template] } });
    openCalendar(focusedDate);
    startCopyMode({
      type: 'template',
      templateId: template.id,
      clientId,
      defaultTime: getTemplateTime(template, events),
    });
  }

  return (
    <Sheet
      title={client ? `Book ${client.name}` : 'Use a template'}
      subtitle="Choose one, then tap each slot or day"
    >
      <TemplateGrid onSelect={(template) => closeSheet(() => copyTemplate(template))} />
    </Sheet>
  );
}
