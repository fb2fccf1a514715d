import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { EVENT_COLORS } from '@/constants/palette';
import { countSections, hasRecords } from '@/domain/backup/backupStatus';
import { formatInstant } from '@/domain/backup/backupText';
import { toPlannerRecords } from '@/domain/planner/plannerData';
import { usePlannerData } from '@/hooks/usePlanner';

import { CountTable } from './CountTable';
import type { Replacement } from './operations/operation.types';
import { describeDetachedRecords, describeMissingMedia, SOURCE_TEXT } from './replacementText';

interface ReplacementReviewProps {
  replacement: Replacement;
}

export function ReplacementReview({ replacement }: ReplacementReviewProps): ReactElement {
  const plannerData = usePlannerData((data) => data);
  const sourceName = SOURCE_TEXT[replacement.source].name;
  const mediaMessage = describeMissingMedia(replacement);
  const currentColumn = { title: 'Now', counts: countSections(toPlannerRecords(plannerData)) };
  const newColumn = { title: sourceName, counts: countSections(replacement.records) };
  const isMediaLost = replacement.missingMediaCount > 0 || currentColumn.counts.media > 0;

  return (
    <>
      <View className="gap-2">
        <CardGroup>
          <Row
            title={`${sourceName} checked`}
            subtitle={`From ${formatInstant(replacement.createdAt, plannerData.settings.clock)}`}
            leading={<IconTile icon="task-alt" color={EVENT_COLORS.green} />}
          />
        </CardGroup>
        {mediaMessage !== null && (
          <Notice
            tone={isMediaLost ? 'warning' : 'action'}
            icon="hide-image"
            message={mediaMessage}
          />
        )}
        {replacement.detachedRecordCount > 0 && (
          <Notice tone="warning" icon="link-off" message={describeDetachedRecords(replacement)} />
        )}
      </View>
      <Section title={hasRecords(plannerData) ? 'What gets replaced' : "What's in it"}>
        <CountTable columns={hasRecords(plannerData) ? [currentColumn, newColumn] : [newColumn]} />
      </Section>
    </>
  );
}
