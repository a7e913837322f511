import { NO_FILTER, type ReviewFilter } from './reviewList';
import {
  EMPTY_SELECTION,
  FULL_SELECTION,
  getSelectedEntries,
  type Selection,
  toggleEntry,
} from '../../../domain/storage/selection';
import type { SuggestedFile, Suggestion } from '../../../domain/suggestions/suggestion';
import type { StorageEntry } from '../../../ports/fileSystem';

export interface ReviewState {
  files: SuggestedFile[];
  filter: ReviewFilter;
  selection: Selection;
}

export type ReviewAction =
  | { type: 'toggleFile' | 'keepCopy' | 'removeFile'; file: SuggestedFile }
  | { type: 'selectAll' | 'clearSelection' }
  | { type: 'setFilter'; filter: ReviewFilter };

/** Only junk starts out selected. */
export function createReviewState({ kind, files }: Suggestion): ReviewState {
  return {
    files,
    filter: NO_FILTER,
    selection: kind === 'junk' ? FULL_SELECTION : EMPTY_SELECTION,
  };
}

function keepCopy(
  files: SuggestedFile[],
  { keptCopy: previousCopy, ...keptCopy }: SuggestedFile,
): SuggestedFile[] {
  return files.map((file) =>
    file.keptCopy && file.keptCopy === previousCopy ? { ...file, keptCopy } : file,
  );
}

/** A duplicate group that loses its kept copy gets another, and disappears with its last extra. */
function removeFile(files: SuggestedFile[], { path, keptCopy }: SuggestedFile): SuggestedFile[] {
  const remainingFiles = files.filter((file) => file.path !== path);
  if (!keptCopy) {
    return remainingFiles;
  }
  const otherCopies = remainingFiles.filter((file) => file.keptCopy === keptCopy);
  if (otherCopies.length < 2) {
    return remainingFiles.filter((file) => file.keptCopy !== keptCopy);
  }
  return keptCopy.path === path ? keepCopy(remainingFiles, otherCopies[0]) : remainingFiles;
}

export function reduceReview(state: ReviewState, action: ReviewAction): ReviewState {
  switch (action.type) {
    case 'toggleFile':
      return { ...state, selection: toggleEntry(state.selection, action.file) };
    case 'selectAll':
      return { ...state, selection: FULL_SELECTION };
    case 'clearSelection':
      return { ...state, selection: EMPTY_SELECTION };
    case 'setFilter':
      // Otherwise a wider filter would add files to "all" without the user choosing them.
      return { ...state, filter: action.filter, selection: EMPTY_SELECTION };
    case 'keepCopy':
      return { ...state, files: keepCopy(state.files, action.file) };
    case 'removeFile':
      return { ...state, files: removeFile(state.files, action.file) };
  }
}

export interface DeletionRequest {
  entries: SuggestedFile[];
  keptCopies?: Map<string, StorageEntry>;
}

export function createDeletionRequest(
  selection: Selection,
  selectableFiles: SuggestedFile[],
): DeletionRequest {
  const entries = getSelectedEntries<SuggestedFile>(selection, selectableFiles);
  const keptCopies = new Map<string, StorageEntry>();
  for (const { path, keptCopy } of entries) {
    if (keptCopy) {
      keptCopies.set(path, keptCopy);
    }
  }
  return keptCopies.size > 0 ? { entries, keptCopies } : { entries };
}
