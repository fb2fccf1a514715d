import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { EventDrag } from '@/domain/calendar/eventDrag';
import { useServices } from '@/hooks/useAppContext';

/** The finger on the grid. `viewportY` is measured from the top of the scroll view. */
export interface DragPointer {
  status: 'down' | 'moving' | 'released' | 'cancelled';
  translationX: number;
  translationY: number;
  viewportY: number;
}

interface EventDragControls {
  drag: EventDrag | null;
  pointer: SharedValue<DragPointer>;
  gesture: PanGesture;
  startDrag: (drag: EventDrag) => void;
  endDrag: () => void;
}

/** The distance at which `Pressable` cancels a long press. */
const LONG_PRESS_SLOP = 10;
const RESTING_POINTER: DragPointer = {
  status: 'down',
  translationX: 0,
  translationY: 0,
  viewportY: 0,
};

function createDragGesture(
  origin: SharedValue<{ x: number; y: number }>,
  isDragging: SharedValue<boolean>,
  pointer: SharedValue<DragPointer>,
): PanGesture {
  return Gesture.Pan()
    .withTestId('event-drag')
    .manualActivation(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      origin.set({ x, y });
      pointer.set(RESTING_POINTER);
    })
    .onTouchesMove(({ allTouches }, stateManager) => {
      const { x, y } = origin.get();
      if (isDragging.get()) stateManager.activate();
      else if (allTouches.some((touch) => Math.hypot(touch.x - x, touch.y - y) > LONG_PRESS_SLOP))
        stateManager.fail();
    })
    .onUpdate(({ x, y }) =>
      pointer.set({
        status: 'moving',
        translationX: x - origin.get().x,
        translationY: y - origin.get().y,
        viewportY: y,
      }),
    )
    .onFinalize((_event, isSuccessful) =>
      pointer.set({ ...pointer.get(), status: isSuccessful ? 'released' : 'cancelled' }),
    );
}

/**
 * Tracks the finger during a drag. The pan activates only after a block's long press has called
 * `startDrag`, so until then scrolling and paging win.
 */
export function useEventDrag(): EventDragControls {
  const { playHaptic } = useServices();
  const [drag, setDrag] = useState<EventDrag | null>(null);
  // The gesture's own translation omits the movement before it activates.
  const origin = useSharedValue({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);
  const pointer = useSharedValue<DragPointer>({ ...RESTING_POINTER, status: 'cancelled' });
  // One instance, because the carousel rebuilds its own gesture whenever this one changes.
  const [gesture] = useState(() => createDragGesture(origin, isDragging, pointer));

  function startDrag(nextDrag: EventDrag): void {
    playHaptic('impact');
    isDragging.set(true);
    setDrag(nextDrag);
  }

  function endDrag(): void {
    isDragging.set(false);
    setDrag(null);
  }

  return { drag, pointer, gesture, startDrag, endDrag };
}
