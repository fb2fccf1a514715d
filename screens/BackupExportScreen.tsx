import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ExportOptions } from '@/components/backup/ExportOptions';
import { ExportResult } from '@/components/backup/ExportResult';
import { useBackupExport } from '@/components/backup/useBackupExport';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressCard } from '@/components/ui/ProgressCard';

export function BackupExportScreen(): ReactElement {
  const navigation = useNavigation();
  const [includeMedia, setIncludeMedia] = useState(true);
  const { progress, errorMessage, sharedBackup, exportBackup, shareAgain, cancelTask } =
    useBackupExport();

  function renderStep(): { content: ReactElement; footer: ReactElement } {
    if (sharedBackup) {
      return {
        content: <ExportResult backup={sharedBackup} />,
        footer: (
          <>
            <Button
              label="Share again"
              variant="outline"
              onPress={() => shareAgain(sharedBackup)}
            />
            <Button label="Done" onPress={() => navigation.goBack()} />
          </>
        ),
      };
    }
    if (progress !== null) {
      return {
        content: <ProgressCard title="Creating your backup" progress={progress} />,
        footer: <Button label="Cancel" variant="neutral" onPress={cancelTask} />,
      };
    }
    return {
      content: <ExportOptions includeMedia={includeMedia} onIncludeMediaChange={setIncludeMedia} />,
      footer: (
        <Button
          label="Create backup"
          icon="ios-share"
          onPress={() => exportBackup({ includeMedia })}
        />
      ),
    };
  }

  const { content, footer } = renderStep();
  return (
    <ScrollScreen title="Export backup" subtitle="Your whole planner in one file" footer={footer}>
      {errorMessage !== null && (
        <Notice tone="danger" icon="error-outline" message={errorMessage} />
      )}
      {content}
    </ScrollScreen>
  );
}
