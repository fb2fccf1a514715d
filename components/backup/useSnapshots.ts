import { useEffect, useState } from 'react';

import type { Snapshot } from '@/domain/backup/snapshots';
import { useServices } from '@/hooks/useAppContext';

import { listSnapshots } from './operations/snapshotStorage';

interface SnapshotListing {
  status: 'loading' | 'failed' | 'loaded';
  snapshots: Snapshot[];
}

/** Lists the snapshots once, when the calling component mounts. */
export function useSnapshots(): SnapshotListing {
  const services = useServices();
  const [listing, setListing] = useState<SnapshotListing>({ status: 'loading', snapshots: [] });

  useEffect(() => {
    listSnapshots(services).then(
      (snapshots) => setListing({ status: 'loaded', snapshots }),
      () => setListing({ status: 'failed', snapshots: [] }),
    );
  }, [services]);

  return listing;
}
