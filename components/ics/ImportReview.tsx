import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackBar } from '@/components/layout/BackBar';
import { RecordList } from '@/components/layout/RecordList';
import { Screen } from '@/components/layout/Screen';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { addImportItems } from '@/domain/ics/importChanges';
import type { ImportError } from '@/domain/ics/importErrors';
import type { ImportItem, ImportPreview } from '@/domain/ics/importPreview';
import { useInitialPlannerData } from '@/hooks/useInitialPlannerData';
import { formatCount } from '@/utils/text';

import { ImportButton } from './ImportButton';
import { ImportErrorRow } from './ImportErrorRow';
import { ImportItemRow } from './ImportItemRow';
import { ImportSummary } from './ImportSummary';

type ListName = 'items' | 'errors';
type ListEntry = ImportItem | { id: string; importError: ImportError };

interface ImportReviewProps {
  title: string;
  fileName: string;
  preview: ImportPreview;
  onChooseFile: () => void;
}

/** Lists what a file adds and what is wrong with it. The user can leave out single items. */
export function ImportReview({
  title,
  fileName,
  preview,
  onChooseFile,
}: ImportReviewProps): ReactElement {
  const { items, importErrors, locations } = preview;
  const hasItems = items.length > 0;
  const insets = useSafeAreaInsets();
  const plannerData = useInitialPlannerData((data) => data);
  const [listName, setListName] = useState<ListName>(hasItems ? 'items' : 'errors');
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedItems = items.filter(({ id }) => !excludedIds.includes(id));
  const changeSet = addImportItems(plannerData, selectedItems, locations);
  const errorEntries = importErrors.map((importError, index) => ({
    id: `error-${index}`,
    importError,
  }));

  function renderEntry(entry: ListEntry): ReactElement {
    if ('importError' in entry) return <ImportErrorRow importError={entry.importError} />;
    return (
      <ImportItemRow
        item={entry}
        isSelected={!excludedIds.includes(entry.id)}
        onToggle={() => setExcludedIds((ids) => xor(ids, [entry.id]))}
      />
    );
  }

  return (
    <Screen>
      <BackBar
        action={
          hasItems && (
            <Button
              label="Change file"
              variant="plain"
              size="compact"
              className="shrink"
              onPress={onChooseFile}
            />
          )
        }
      />
      <RecordList<ListEntry>
        items={listName === 'items' ? items : errorEntries}
        renderItem={renderEntry}
        header={
          <View className="gap-3 pb-3">
            <ScreenTitle title={title} subtitle={fileName} />
            <ImportSummary
              preview={preview}
              selectedItems={selectedItems}
              newLocationCount={changeSet.locations?.put?.length ?? 0}
            />
            {hasItems && importErrors.length > 0 && (
              <SegmentedControl<ListName>
                label="List"
                value={listName}
                onChange={setListName}
                options={[
                  { value: 'items', label: 'To add' },
                  {
                    value: 'errors',
                    label: formatCount(importErrors.length, 'to check', 'to check'),
                  },
                ]}
              />
            )}
          </View>
        }
      />
      <View className="px-4 pt-2 pb-3" style={{ marginBottom: insets.bottom }}>
        {hasItems ? (
          <ImportButton items={selectedItems} changeSet={changeSet} />
        ) : (
          <Button label="Choose another file" icon="folder-open" onPress={onChooseFile} />
        )}
      </View>
    </Screen>
  );
}
