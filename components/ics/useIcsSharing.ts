import { useState } from 'react';

import { useServices } from '@/hooks/useAppContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';
import type { CalendarEvent } from '@/types/event.types';
import { toLocalDate } from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';

import { runInSlices } from './runInSlices';

type Serializer = typeof import('@/domain/ics/serializeIcs');

interface IcsSharing {
  /** 0..1 while the planner is being exported; otherwise null. */
  exportProgress: number | null;
  exportPlanner: () => Promise<void>;
  shareEvent: (event: CalendarEvent) => Promise<void>;
}

/** The event detail imports this module at launch, and ical.js must not be evaluated then. */
function loadSerializer(): Serializer {
  return require('@/domain/ics/serializeIcs');
}

export function useIcsSharing(): IcsSharing {
  const { clock, device, fileSharing } = useServices();
  const { getPlannerData } = usePlannerActions();
  const { showToast } = useToast();
  const [exportProgress, setExportProgress] = useState<number | null>(null);
  const { runExclusively } = useExclusiveTask();

  function shareFile(baseName: string, text: string): Promise<void> {
    return fileSharing.shareTextFile({
      fileName: `${baseName}.ics`,
      mimeType: 'text/calendar',
      text,
    });
  }

  async function sharePlannerFiles(signal: AbortSignal): Promise<void> {
    const now = clock.getNow();
    const task = loadSerializer().serializePlanner(getPlannerData(), {
      now,
      timeZone: device.getTimeZone(),
    });
    const texts = await runInSlices(task, setExportProgress, signal);
    setExportProgress(null);
    if (texts.length === 0) showToast({ message: 'No events to export yet', tone: 'info' });
    for (const [index, text] of texts.entries()) {
      const partSuffix = texts.length > 1 ? `-part-${index + 1}-of-${texts.length}` : '';
      await shareFile(`dittoday-calendar-${toLocalDate(now)}${partSuffix}`, text);
    }
  }

  function showExportError(): void {
    setExportProgress(null);
    showToast({ message: "Couldn't export the calendar. Try again.", tone: 'error' });
  }

  async function shareEvent(event: CalendarEvent): Promise<void> {
    try {
      const text = loadSerializer().serializeSharedEvent(event, getPlannerData(), {
        now: clock.getNow(),
        timeZone: device.getTimeZone(),
      });
      await shareFile(`${event.title} ${getDatePart(event.start)}`, text);
    } catch {
      showToast({ message: "Couldn't share the event. Try again.", tone: 'error' });
    }
  }

  return {
    exportProgress,
    exportPlanner: () => runExclusively(sharePlannerFiles, showExportError),
    shareEvent,
  };
}
