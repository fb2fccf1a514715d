import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { countSections } from '@/domain/backup/backupStatus';
import { toPlannerRecords } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';

import { CountTable } from './CountTable';

interface ExportOptionsProps {
  includeMedia: boolean;
  onIncludeMediaChange: (includeMedia: boolean) => void;
}

export function ExportOptions({
  includeMedia,
  onIncludeMediaChange,
}: ExportOptionsProps): ReactElement {
  const plannerData = usePlannerData((data) => data);
  const counts = countSections(toPlannerRecords(plannerData));

  return (
    <>
      {counts.media > 0 && (
        <CardGroup>
          <SwitchRow
            title="Photos and voice notes"
            subtitle={includeMedia ? 'Included in the file' : 'Left out, for a smaller file'}
            value={includeMedia}
            onChange={onIncludeMediaChange}
          />
        </CardGroup>
      )}
      <Section title="What's in it">
        <CountTable
          columns={[{ title: 'Backup', counts: includeMedia ? counts : { ...counts, media: 0 } }]}
        />
      </Section>
      <Notice
        icon="lock-open"
        message="Anyone who has the file can read it. Keep it somewhere private, away from this phone."
      />
    </>
  );
}
