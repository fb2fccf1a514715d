import type { ReactElement } from 'react';

import { ImportReview } from '@/components/ics/ImportReview';
import { formatPreviewHeadline } from '@/components/ics/importText';
import { useIcsFile } from '@/components/ics/useIcsFile';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { type Explanation, ExplanationList } from '@/components/ui/ExplanationList';
import { Notice } from '@/components/ui/Notice';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Section } from '@/components/ui/Section';
import { EVENT_COLORS } from '@/constants/palette';

const TITLE = 'Import calendar';

const FILE_SOURCES: Explanation[] = [
  {
    icon: 'calendar-month',
    color: EVENT_COLORS.blue,
    title: 'Google Calendar',
    text: 'On the website, open Settings, then Import & export. Unzip the download.',
  },
  {
    icon: 'laptop-mac',
    color: EVENT_COLORS.red,
    title: 'Apple Calendar',
    text: 'On a Mac, select a calendar, then choose File and Export.',
  },
  {
    icon: 'mail-outline',
    color: EVENT_COLORS.cyan,
    title: 'Outlook',
    text: 'In Settings, open Shared calendars, publish one and download its ICS link.',
  },
  {
    icon: 'school',
    color: EVENT_COLORS.violet,
    title: 'A timetable',
    text: 'Look for an "iCal" or ".ics" download on the website of your school or club.',
  },
];

export function IcsImportScreen(): ReactElement {
  const { state, chooseFile, cancelReading } = useIcsFile();

  if (state.status === 'choosing') {
    return (
      <ScrollScreen
        title={TITLE}
        subtitle="Preview an .ics file, then add its events"
        footer={<Button label="Choose a file" icon="folder-open" onPress={chooseFile} />}
      >
        {!!state.errorMessage && (
          <Notice tone="danger" icon="error-outline" message={state.errorMessage} />
        )}
        <Section title="Where to get the file">
          <ExplanationList explanations={FILE_SOURCES} />
        </Section>
      </ScrollScreen>
    );
  }

  if (state.status === 'reading') {
    return (
      <ScrollScreen
        title={TITLE}
        subtitle={state.fileName}
        footer={<Button label="Cancel" variant="neutral" onPress={cancelReading} />}
      >
        <ProgressCard title="Reading events" progress={state.progress} />
      </ScrollScreen>
    );
  }

  const { fileName, preview } = state;
  if (preview.items.length > 0 || preview.importErrors.length > 0) {
    return (
      <ImportReview title={TITLE} fileName={fileName} preview={preview} onChooseFile={chooseFile} />
    );
  }
  const hasDuplicates = preview.duplicateCount > 0;
  return (
    <ScrollScreen
      title={TITLE}
      subtitle={fileName}
      footer={<Button label="Choose another file" icon="folder-open" onPress={chooseFile} />}
    >
      <EmptyState
        icon={hasDuplicates ? 'done-all' : 'event-busy'}
        color={hasDuplicates ? EVENT_COLORS.green : EVENT_COLORS.slate}
        title={formatPreviewHeadline(preview)}
        message={
          hasDuplicates
            ? 'Every event in this file is already in your planner.'
            : 'Check that you exported the right calendar.'
        }
      />
    </ScrollScreen>
  );
}
