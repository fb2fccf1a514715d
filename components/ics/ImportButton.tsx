import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { getNearestDate, type ImportItem } from '@/domain/ics/importPreview';
import { useServices } from '@/hooks/useAppContext';
import { useCalendarNavigation } from '@/hooks/useCalendarNavigation';
import { useToday } from '@/hooks/useClock';
import { usePlannerActions } from '@/hooks/usePlanner';
import type { ChangeSet } from '@/types/planner.types';

import { formatRecordCounts } from './importText';

interface ImportButtonProps {
  items: readonly ImportItem[];
  changeSet: ChangeSet;
}

/** Commits the import and opens the calendar at its first item. After a failed write, the screen stays. */
export function ImportButton({ items, changeSet }: ImportButtonProps): ReactElement {
  const { playHaptic } = useServices();
  const { commitChanges } = usePlannerActions();
  const openCalendar = useCalendarNavigation();
  const today = useToday();
  const [isSaving, setIsSaving] = useState(false);
  // A second press can arrive before the render that disables the button.
  const isSavingRef = useRef(false);
  const [firstItem] = items;

  async function commitImport(): Promise<void> {
    if (isSavingRef.current || !firstItem) return;
    isSavingRef.current = true;
    setIsSaving(true);
    const isStored = await commitChanges(changeSet, `${formatRecordCounts(items)} added`);
    isSavingRef.current = isStored;
    setIsSaving(isStored);
    if (!isStored) return;
    playHaptic('success');
    openCalendar(getNearestDate(firstItem, today));
  }

  return (
    <Button
      label={isSaving ? 'Adding…' : 'Add to calendar'}
      disabled={isSaving || !firstItem}
      onPress={commitImport}
    />
  );
}
