import { useEffect, useRef } from 'react';

import { hasRecords } from '@/domain/backup/backupStatus';
import { useServices } from '@/hooks/useAppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { usePlannerActions } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';

import { deleteOrphanedMedia } from './operations/mediaCleanup';
import { rotateSnapshots, writeSnapshot } from './operations/snapshotStorage';

/** Mounted after a successful load: daily snapshots and media cleanup. */
export function StorageMaintenance(): null {
  const services = useServices();
  const { waitForWrites } = usePlannerActions();
  const { showToast } = useToast();
  const launchData = useInitialPlannerData((plannerData) => plannerData);
  const snapshotDataRef = useRef(launchData);
  const hasUnreportedFailureRef = useRef(false);

  async function updateDailySnapshot(): Promise<void> {
    const plannerData = await waitForWrites();
    if (plannerData === snapshotDataRef.current || !hasRecords(plannerData)) return;
    const snapshot = await writeSnapshot(services, 'daily', plannerData);
    snapshotDataRef.current = plannerData;
    await rotateSnapshots(services, snapshot);
  }

  useAppStateListener('background', () => {
    updateDailySnapshot().catch(() => {
      hasUnreportedFailureRef.current = true;
    });
  });

  useAppStateListener('active', () => {
    if (!hasUnreportedFailureRef.current) return;
    hasUnreportedFailureRef.current = false;
    showToast({ message: "Couldn't save today's snapshot", tone: 'error' });
  });

  useEffect(() => {
    // A failed cleanup loses nothing, and the next launch repeats it.
    services.disk.deleteTemporaryFiles('expired').catch(() => undefined);
    // An empty planner may have lost its database, and then the media are all that is left.
    if (hasRecords(launchData)) deleteOrphanedMedia(services, launchData).catch(() => undefined);
  }, [services, launchData]);

  return null;
}
