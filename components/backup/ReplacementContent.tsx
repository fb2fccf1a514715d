import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { EVENT_COLORS } from '@/constants/palette';
import { countRecords } from '@/domain/backup/backupStatus';
import { formatCount } from '@/utils/text';

import { ReplacementReview } from './ReplacementReview';
import { SOURCE_TEXT } from './replacementText';
import type { ReplacementFlow } from './useReplacementFlow';

interface ReplacementContentProps {
  flow: ReplacementFlow;
  /** Shown while the user chooses a backup or a snapshot. */
  children: ReactNode;
}

export function ReplacementContent({ flow, children }: ReplacementContentProps): ReactElement {
  const { step, errorMessage } = flow;
  switch (step.name) {
    case 'choosing':
      return (
        <>
          {errorMessage !== null && (
            <Notice
              tone="danger"
              icon="error-outline"
              message={`${errorMessage} Nothing was changed.`}
            />
          )}
          {children}
        </>
      );
    case 'reading':
      return <ProgressCard title="Checking the file" progress={step.progress} />;
    case 'reviewing':
      return <ReplacementReview replacement={step.replacement} />;
    case 'replacing':
      return <ProgressCard title="Replacing your data" />;
    case 'finished':
      return (
        <EmptyState
          icon="check-circle"
          color={EVENT_COLORS.green}
          title={SOURCE_TEXT[step.replacement.source].successMessage}
          message={`Your planner now has ${formatCount(countRecords(step.replacement.records), 'item')}.`}
        />
      );
  }
}
