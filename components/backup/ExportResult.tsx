import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { EVENT_COLORS } from '@/constants/palette';
import { formatByteCount } from '@/domain/backup/backupText';
import { formatCount, joinDetails } from '@/utils/text';

import type { WrittenBackup } from './operations/writeBackup';

interface ExportResultProps {
  backup: WrittenBackup;
}

export function ExportResult({ backup }: ExportResultProps): ReactElement {
  const { fileName, byteCount, missingMediaCount } = backup;
  return (
    <View className="gap-2">
      <EmptyState
        icon="check-circle"
        color={EVENT_COLORS.green}
        title="Backup created"
        message="It protects you once it's saved somewhere else. If you didn't save it, share it again."
      />
      <CardGroup>
        <Row
          title={joinDetails('Backup file', formatByteCount(byteCount))}
          subtitle={fileName}
          leading={<IconTile icon="description" color={EVENT_COLORS.blue} />}
        />
      </CardGroup>
      {missingMediaCount > 0 && (
        <Notice
          tone="warning"
          icon="hide-image"
          message={`The backup is without ${formatCount(missingMediaCount, 'photo or voice note', 'photos or voice notes')} that this phone no longer has.`}
        />
      )}
    </View>
  );
}
