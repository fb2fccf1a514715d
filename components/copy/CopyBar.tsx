import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { getCopySourceTitle } from '@/domain/calendar/copySource';
import { findRecord } from '@/domain/planner/plannerData';
import { useCalendarState, useModeActions } from '@/hooks/useCalendar';
import { usePlannerData } from '@/hooks/usePlanner';
import { useSheet } from '@/hooks/useSheet';
import type { CopySource } from '@/types/calendar.types';
import { formatCount } from '@/utils/text';

import { CopyShortcuts } from './CopyShortcuts';
import { ModeBar } from './ModeBar';
import { TARGET_HINTS } from './targetHints';
import { TemplateSourceSheet } from './TemplateSourceSheet';

interface CopyBarProps {
  source: CopySource | null;
  copyIds: readonly string[];
}

export function CopyBar({ source, copyIds }: CopyBarProps): ReactElement {
  const { exitMode, undoCopy } = useModeActions();
  const { openSheet } = useSheet();
  const view = useCalendarState((state) => state.view);
  const sourceTitle = usePlannerData(
    (plannerData) => source && getCopySourceTitle(plannerData, source),
  );
  const client = usePlannerData(({ clients }) =>
    source?.type === 'template' ? findRecord(clients, source.clientId) : undefined,
  );
  const hasSingleSource = usePlannerData(({ events }) =>
    copyIds.every((copyId) => events.get(copyId)?.title === sourceTitle),
  );
  const actions = (
    <>
      {copyIds.length > 0 && (
        <Button label="Undo" size="compact" variant="gradientSecondary" onPress={undoCopy} />
      )}
      <Button label="Done" size="compact" variant="gradientPrimary" onPress={exitMode} />
    </>
  );

  if (!source) {
    return (
      <ModeBar
        title="Copy mode"
        hint={
          view === 'day' || view === 'week'
            ? 'Tap an event to copy it'
            : 'Open a day to pick an event'
        }
        actions={actions}
      >
        <CopyShortcuts />
      </ModeBar>
    );
  }

  const counter = formatCount(copyIds.length, 'copy', 'copies');
  const counterTitle = hasSingleSource
    ? `${counter} of ${sourceTitle}`
    : `${sourceTitle} · ${counter}`;
  const switchTemplate = (): void =>
    openSheet(<TemplateSourceSheet clientId={client?.id ?? null} />);
  return (
    <ModeBar
      title={copyIds.length === 0 ? `Copying ${sourceTitle}` : counterTitle}
      hint={`${TARGET_HINTS[view]} ${client ? `for ${client.name}` : 'to paste'}`}
      titleAction={
        source.type === 'template'
          ? { label: 'Switch template', onPress: switchTemplate }
          : undefined
      }
      actions={actions}
    />
  );
}
