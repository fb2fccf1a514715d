import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardGroup } from '@/components/ui/Card';
import type { BackupSection } from '@/domain/backup/backupFormat';
import type { SectionCounts } from '@/domain/backup/backupStatus';
import { SECTION_LABELS } from '@/domain/backup/backupText';

const SECTIONS = Object.keys(SECTION_LABELS) as BackupSection[];
/** Several columns align by a fixed width, so their text scales less than the row labels. */
const MAX_COLUMN_FONT_SCALE = 1.15;
const countFormat = new Intl.NumberFormat('en-US');

interface CountTableProps {
  /** The last column is emphasized. */
  columns: { title: string; counts: SectionCounts }[];
}

/** Shows the events, and each other section that has an entry in any column. */
export function CountTable({ columns }: CountTableProps): ReactElement {
  const sections = SECTIONS.filter(
    (section) => section === 'events' || columns.some(({ counts }) => counts[section] > 0),
  );

  const cellProps =
    columns.length > 1
      ? { className: 'w-19 text-right', maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE }
      : { className: 'pl-3' };

  function renderRow(section: BackupSection): ReactElement {
    const label = SECTION_LABELS[section].plural;
    const cellLabels = columns.map(({ title, counts }) => `${title}: ${counts[section]}`);
    return (
      <View
        key={section}
        accessible
        role="group"
        aria-label={[label, ...cellLabels].join(', ')}
        className="min-h-10 flex-row items-center py-1.5"
      >
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        {columns.map((column) => (
          <AppText
            key={column.title}
            variant={column === columns.at(-1) ? 'rowTitle' : 'body'}
            tone={column === columns.at(-1) ? 'foreground' : 'foregroundMuted'}
            {...cellProps}
          >
            {countFormat.format(column.counts[section])}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <CardGroup>
      {columns.length > 1 && (
        <View aria-hidden className="flex-row justify-end py-2.5">
          {columns.map(({ title }) => (
            <AppText key={title} variant="chip" tone="foregroundMuted" {...cellProps}>
              {title}
            </AppText>
          ))}
        </View>
      )}
      {sections.map(renderRow)}
    </CardGroup>
  );
}
