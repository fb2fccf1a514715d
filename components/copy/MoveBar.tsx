import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { findEvent } from '@/domain/events/eventQueries';
import { useCalendarState, useModeActions } from '@/hooks/useCalendar';
import { usePlannerData } from '@/hooks/usePlanner';

import { ModeBar } from './ModeBar';
import { TARGET_HINTS } from './targetHints';

interface MoveBarProps {
  eventId: string;
}

export function MoveBar({ eventId }: MoveBarProps): ReactElement {
  const { exitMode } = useModeActions();
  const view = useCalendarState((state) => state.view);
  const eventTitle = usePlannerData((plannerData) => findEvent(plannerData, eventId)?.title ?? '');
  return (
    <ModeBar
      title={`Move ${eventTitle}`}
      hint={TARGET_HINTS[view]}
      actions={
        <Button label="Cancel" size="compact" variant="gradientPrimary" onPress={exitMode} />
      }
    />
  );
}
