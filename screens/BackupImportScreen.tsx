import type { ReactElement } from 'react';

import { ReplacementScreen } from '@/components/backup/ReplacementScreen';
import { useReplacementFlow } from '@/components/backup/useReplacementFlow';
import { Button } from '@/components/ui/Button';
import { type Explanation, ExplanationList } from '@/components/ui/ExplanationList';
import { Section } from '@/components/ui/Section';
import { EVENT_COLORS } from '@/constants/palette';

const IMPORT_STEPS: Explanation[] = [
  {
    icon: 'folder-open',
    color: EVENT_COLORS.blue,
    title: 'Choose the file',
    text: 'Its name starts with "dittoday-backup". It can come from any iPhone or Android phone.',
  },
  {
    icon: 'fact-check',
    color: EVENT_COLORS.green,
    title: "See what's in it",
    text: 'Nothing changes until you have compared it with your planner and confirmed.',
  },
  {
    icon: 'swap-horiz',
    color: EVENT_COLORS.violet,
    title: 'Replace your data',
    text: 'The backup replaces your planner and settings. What you have now is kept as a snapshot.',
  },
];

export function BackupImportScreen(): ReactElement {
  const flow = useReplacementFlow();
  return (
    <ReplacementScreen
      title="Import backup"
      subtitle="Bring your planner back from a file"
      flow={flow}
      chooseButton={<Button label="Choose a file" icon="folder-open" onPress={flow.chooseBackup} />}
    >
      <Section title="How it works">
        <ExplanationList explanations={IMPORT_STEPS} />
      </Section>
    </ReplacementScreen>
  );
}
