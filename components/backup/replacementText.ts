import { listMediaUris } from '@/domain/backup/recordReferences';
import { formatCount } from '@/utils/text';

import type { Replacement } from './operations/operation.types';

export const SOURCE_TEXT = {
  backup: {
    name: 'Backup',
    actionLabel: 'Import this backup',
    successMessage: 'Backup imported',
  },
  snapshot: {
    name: 'Snapshot',
    actionLabel: 'Restore this snapshot',
    successMessage: 'Snapshot restored',
  },
};

/** Returns null when the replacement has media and none is missing. */
export function describeMissingMedia(replacement: Replacement): string | null {
  const { source, records, missingMediaCount } = replacement;
  if (listMediaUris(records).length === 0) return `This ${source} has no photos or voice notes.`;
  if (missingMediaCount === 0) return null;
  const subject = formatCount(
    missingMediaCount,
    'photo or voice note is',
    'photos or voice notes are',
  );
  return `${subject} missing from this ${source}.`;
}

export function describeDetachedRecords({ source, detachedRecordCount }: Replacement): string {
  const subject = formatCount(detachedRecordCount, 'item links', 'items link');
  return `${subject} to a client, location, template or weekly event that isn't in this ${source}. Only those links will be removed.`;
}
