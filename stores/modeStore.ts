import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_COPY_COUNT } from '@/constants/limits';
import { addCopy, getCopySourceTitle, updateDefaultTime } from '@/domain/calendar/copySource';
import { findEvent } from '@/domain/events/eventQueries';
import type { CalendarMode, CalendarSlot, CopySource } from '@/types/calendar.types';
import type { PlannerData } from '@/types/planner.types';
import type { CoreServices } from '@/types/services.types';

import type { PlannerState } from './plannerStore';
import type { ToastState } from './toastStore';

export interface ModeActions {
  /** Enters copy mode, or changes its source and keeps the session's copies. */
  startCopyMode: (source: CopySource | null) => void;
  startMoveMode: (eventId: string) => void;
  exitMode: () => void;
  pasteCopy: (slot: CalendarSlot) => void;
  undoCopy: () => void;
}

export interface ModeState {
  mode: CalendarMode;
  /** The height that the mode's bar covers above the tab bar; 0 while none is visible. */
  barInset: number;
  actions: ModeActions;
}

const BROWSE_MODE: CalendarMode = { type: 'browse' };

/** True when a tap anywhere on the calendar, also on an event, chooses a target slot. */
export function isChoosingTarget(mode: CalendarMode): boolean {
  return mode.type === 'move' || (mode.type === 'copy' && mode.source !== null);
}

/** Drops what `mode` references that a deletion or a rollback has removed. */
function removeMissingReferences(mode: CalendarMode, plannerData: PlannerData): CalendarMode {
  if (mode.type === 'browse') return mode;
  if (mode.type === 'move') return findEvent(plannerData, mode.eventId) ? mode : BROWSE_MODE;
  return {
    type: 'copy',
    source: mode.source && getCopySourceTitle(plannerData, mode.source) ? mode.source : null,
    copyIds: mode.copyIds.filter((copyId) => plannerData.events.has(copyId)),
  };
}

export function createModeStore(
  { clock, createId, playHaptic }: CoreServices,
  plannerStore: StoreApi<PlannerState>,
  toastStore: StoreApi<ToastState>,
): StoreApi<ModeState> {
  const { commitChanges, getPlannerData } = plannerStore.getState().actions;
  const { showToast, hideToast } = toastStore.getState();

  return createStore<ModeState>((set, get) => {
    plannerStore.subscribe(({ data }) => {
      const mode = removeMissingReferences(get().mode, data);
      if (mode !== get().mode) set({ mode });
    });

    function startCopyMode(source: CopySource | null): void {
      const { mode } = get();
      hideToast();
      set({ mode: { type: 'copy', source, copyIds: mode.type === 'copy' ? mode.copyIds : [] } });
    }

    function pasteCopy(slot: CalendarSlot): void {
      const { mode } = get();
      if (mode.type !== 'copy' || !mode.source) return;
      if (mode.copyIds.length >= MAX_COPY_COUNT) {
        playHaptic('warning');
        showToast({
          message: `You can make up to ${MAX_COPY_COUNT} copies at a time`,
          tone: 'info',
        });
        return;
      }
      const copyId = createId();
      const changeSet = addCopy(getPlannerData(), mode.source, slot, copyId, clock.getNow());
      if (!changeSet) return;
      commitChanges(changeSet);
      playHaptic('impact');
      if (getPlannerData().events.has(copyId))
        set({
          mode: {
            ...mode,
            source: updateDefaultTime(getPlannerData(), mode.source, slot),
            copyIds: [...mode.copyIds, copyId],
          },
        });
    }

    function undoCopy(): void {
      const { mode } = get();
      if (mode.type === 'copy') commitChanges({ events: { remove: mode.copyIds.slice(-1) } });
    }

    return {
      mode: BROWSE_MODE,
      barInset: 0,
      actions: {
        startCopyMode,
        startMoveMode: (eventId) => set({ mode: { type: 'move', eventId } }),
        exitMode: () => set({ mode: BROWSE_MODE }),
        pasteCopy,
        undoCopy,
      },
    };
  });
}
