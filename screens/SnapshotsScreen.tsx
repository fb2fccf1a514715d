import type { ReactElement } from 'react';

import { ReplacementScreen } from '@/components/backup/ReplacementScreen';
import { SnapshotList } from '@/components/backup/SnapshotList';
import { useReplacementFlow } from '@/components/backup/useReplacementFlow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';

export function SnapshotsScreen(): ReactElement {
  const flow = useReplacementFlow();
  return (
    <ReplacementScreen title="Snapshots" subtitle="Automatic copies of your planner" flow={flow}>
      <SnapshotList
        onSelect={flow.chooseSnapshot}
        emptyState={
          <EmptyState
            icon="history"
            title="No snapshots yet"
            message="Dittoday saves one when you leave the app after a change."
          />
        }
      />
      <Notice message="Snapshots stay on this phone. Export a backup too, in case you lose it." />
    </ReplacementScreen>
  );
}
