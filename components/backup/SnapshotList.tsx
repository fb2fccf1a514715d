import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { EVENT_COLORS } from '@/constants/palette';
import { formatInstant } from '@/domain/backup/backupText';
import { getSnapshotFileName, type Snapshot, type SnapshotKind } from '@/domain/backup/snapshots';
import { useSetting } from '@/hooks/usePlanner';
import { formatCount, joinDetails } from '@/utils/text';

import { useSnapshots } from './useSnapshots';

const KIND_STYLES: Record<SnapshotKind, { label: string; icon: IconName; color: string }> = {
  daily: { label: 'Daily', icon: 'history', color: EVENT_COLORS.blue },
  beforeImport: { label: 'Before an import', icon: 'file-download', color: EVENT_COLORS.violet },
  beforeRestore: { label: 'Before a restore', icon: 'undo', color: EVENT_COLORS.violet },
  retained: { label: 'Before a recovery', icon: 'healing', color: EVENT_COLORS.amber },
};

interface SnapshotListProps {
  emptyState?: ReactElement;
  onSelect: (snapshot: Snapshot) => void;
}

export function SnapshotList({ emptyState, onSelect }: SnapshotListProps): ReactElement | null {
  const { status, snapshots } = useSnapshots();
  const clock = useSetting('clock');

  function renderSnapshot(snapshot: Snapshot): ReactElement {
    const { kind, createdAt, eventCount, otherRecordCount } = snapshot;
    const { label, icon, color } = KIND_STYLES[kind];
    const countText = joinDetails(
      formatCount(eventCount, 'event'),
      otherRecordCount > 0 && formatCount(otherRecordCount, 'other item'),
    );
    return (
      <Row
        key={getSnapshotFileName(snapshot)}
        title={formatInstant(createdAt, clock)}
        subtitle={`${label}\n${countText}`}
        leading={<IconTile icon={icon} color={color} />}
        onPress={() => onSelect(snapshot)}
      />
    );
  }

  if (status === 'loading') return null;
  if (status === 'failed') {
    return (
      <Notice
        tone="danger"
        icon="error-outline"
        message="Couldn't look for snapshots. Restart Dittoday and try again."
      />
    );
  }
  if (snapshots.length === 0) return emptyState ?? null;
  return (
    <Section title="Restore a snapshot">
      <CardGroup>{snapshots.map(renderSnapshot)}</CardGroup>
    </Section>
  );
}
