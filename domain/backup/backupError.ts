import type { CollectionName } from '@/types/planner.types';

/** Identifies an entry of a backup file. */
export interface EntryReference {
  section: CollectionName | 'media';
  index: number;
  /** The entry's title, name or text, when it has one. */
  label: string | null;
}

export type BackupProblem =
  | { type: 'emptyFile' | 'foreignFile' | 'newerFormat' | 'truncatedFile' | 'malformedJson' }
  | { type: 'calendarFile' | 'zipArchive' | 'utf16Text' }
  | { type: 'fileTooLarge' | 'tooManyRecords' | 'entryTooLarge' | 'mediaFileTooLarge' }
  | { type: 'insufficientSpace'; missingByteCount: number }
  | { type: 'missingSection'; section: EntryReference['section'] }
  | { type: 'duplicateId'; entry: EntryReference; id: string }
  /** `entry` is null for a top-level field. `value` is undefined for a missing field. */
  | { type: 'invalidField'; entry: EntryReference | null; field: string; value: unknown };

/** A refusal whose cause the user can be told; see `describeBackupProblem`. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup rejected with problem type ${problem.type}`);
    this.problem = problem;
  }
}
