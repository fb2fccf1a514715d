import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { getCopySourceTitle } from '@/domain/calendar/copySource';
import { useCalendarState, useModeActions } from '@/hooks/useCalendar';
import { usePlannerData } from '@/hooks/usePlanner';
import type { CopySource } from '@/types/calendar.types';
import { formatCount } from '@/utils/text';

import { ModeBar } from './ModeBar';
import { TARGET_HINTS } from './targetHints';

interface CopyBarProps {
  source: CopySource | null;
  copyCount: number;
}

export function CopyBar({ source, copyCount }: CopyBarProps): ReactElement {
  const { exitMode, undoCopy } = useModeActions();
  const view = useCalendarState((state) => state.view);
  const sourceTitle = usePlannerData(
    (plannerData) => source && getCopySourceTitle(plannerData, source),
  );
  const actions = (
    <>
      {copyCount > 0 && (
        <Button label="Undo" size="compact" variant="gradientSecondary" onPress={undoCopy} />
      )}
      <Button label="Done" size="compact" variant="gradientPrimary" onPress={exitMode} />
    </>
  );

  if (!sourceTitle)
    return <ModeBar title="Copy mode" hint="Tap an event to copy it" actions={actions} />;
  const title =
    copyCount === 0
      ? `Copying ${sourceTitle}`
      : `${formatCount(copyCount, 'copy', 'copies')} of ${sourceTitle}`;
  return <ModeBar title={title} hint={TARGET_HINTS[view]} actions={actions} />;
}
