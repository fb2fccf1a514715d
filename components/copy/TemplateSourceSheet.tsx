import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { TemplateGrid } from '@/components/templates/TemplateGrid';
import { Button } from '@/components/ui/Button';
import { createTemplateSource } from '@/domain/calendar/copySource';
import { findRecord } from '@/domain/planner/plannerData';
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
  const navigation = useNavigation();
  const { commitChanges, getPlannerData } = usePlannerActions();
  const { startCopyMode } = useModeActions();
  const { closeSheet } = useSheet();
  const openCalendar = useCalendarNavigation();
  const focusedDate = useCalendarState((state) => state.focusedDate);
  const client = usePlannerData(({ clients }) => findRecord(clients, clientId));

  function copyTemplate(template: Template): void {
    if (!getPlannerData().templates.has(template.id))
      commitChanges({ templates: { put: [template] } });
    openCalendar(focusedDate);
    startCopyMode(createTemplateSource(getPlannerData(), template, clientId));
  }

  function openTemplateEditor(): void {
    // The editor returns to the screen under it.
    openCalendar(focusedDate);
    navigation.navigate('TemplateEditor', { copySource: { clientId } });
  }

  return (
    <Sheet
      title={client ? `Book ${client.name}` : 'Use a template'}
      subtitle="Choose one, then tap each slot or day"
    >
      <TemplateGrid onSelect={(template) => closeSheet(() => copyTemplate(template))} />
      <Button
        label="New template"
        icon="add"
        variant="dashed"
        size="compact"
        onPress={() => closeSheet(openTemplateEditor)}
      />
    </Sheet>
  );
}
