import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDialogs } from '@/components/sheets/useDialogs';
import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { formatLastBackupDate } from '@/domain/backup/backupStatus';
import { useServices } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { usePlannerActions, useSetting } from '@/hooks/usePlanner';
import { useToast } from '@/hooks/useToast';

import { eraseAllData } from './operations/replaceData';

/** The "Your data" section of Settings: export, import, snapshots, erase. */
export function BackupSettings(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const actions = usePlannerActions();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();
  const today = useToday();
  const lastBackupAt = useSetting('lastBackupAt');

  async function handleErase(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Erase all data?',
      message:
        "Your whole planner, with its settings, photos, voice notes and snapshots, is deleted from this phone. This can't be undone.",
      confirmLabel: 'Erase everything',
    });
    if (!isConfirmed) return;
    await eraseAllData(services, actions).then(
      () => showToast({ message: 'All data erased', tone: 'success' }),
      () => showToast({ message: "Couldn't erase everything. Try again.", tone: 'error' }),
    );
  }

  return (
    <Section title="Your data">
      <CardGroup>
        <Row
          title="Export backup"
          icon="ios-share"
          value={formatLastBackupDate(lastBackupAt, today)}
          onPress={() => navigation.navigate('BackupExport')}
        />
        <Row
          title="Import backup"
          icon="file-download"
          onPress={() => navigation.navigate('BackupImport')}
        />
        <Row title="Snapshots" icon="history" onPress={() => navigation.navigate('Snapshots')} />
        <Row
          title="Erase all data"
          icon="delete-outline"
          isDestructive
          trailing={null}
          onPress={handleErase}
        />
      </CardGroup>
    </Section>
  );
}
