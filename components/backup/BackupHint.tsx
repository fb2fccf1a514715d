import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { formatLastBackupDate, isBackupDue } from '@/domain/backup/backupStatus';
import { useToday } from '@/hooks/useClock';
import { usePlannerData, useSetting } from '@/hooks/usePlanner';

interface BackupHintProps {
  onNavigate: () => void;
}

/** The main menu row that suggests an export; calls `onNavigate` before it navigates. */
export function BackupHint({ onNavigate }: BackupHintProps): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const lastBackupAt = useSetting('lastBackupAt');
  const isDue = usePlannerData((plannerData) => isBackupDue(plannerData, today));

  function openExport(): void {
    onNavigate();
    navigation.navigate('BackupExport');
  }

  if (!isDue) return null;
  return (
    <Row
      role="link"
      title="Back up your planner"
      subtitle={
        lastBackupAt ? `Last backup ${formatLastBackupDate(lastBackupAt, today)}` : 'No backup yet'
      }
      icon="ios-share"
      trailing={<View className="size-2.5 rounded-full bg-warning" />}
      onPress={openExport}
    />
  );
}
