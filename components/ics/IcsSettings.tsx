import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

import { useIcsSharing } from './useIcsSharing';

/** The "Calendar files" section of Settings: import and export. */
export function IcsSettings(): ReactElement {
  const navigation = useNavigation();
  const { exportProgress, exportPlanner } = useIcsSharing();
  const isExporting = exportProgress !== null;

  return (
    <Section title="Calendar files">
      <CardGroup>
        <Row
          title="Import calendar"
          subtitle="From Google, Apple or Outlook"
          icon="event-available"
          onPress={() => navigation.navigate('IcsImport')}
        />
        <Row
          title="Export calendar"
          subtitle={
            isExporting
              ? `Preparing the file · ${Math.round(exportProgress * 100)}%`
              : 'All events, as an .ics file'
          }
          icon="ios-share"
          aria-busy={isExporting}
          trailing={null}
          onPress={exportPlanner}
        />
      </CardGroup>
    </Section>
  );
}
