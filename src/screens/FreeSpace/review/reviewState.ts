import { NO_FILTER, type ReviewFilter } from './reviewList';
import {
  createSelection,
  EMPTY_SELECTION,
  getSelectedEntries,
  type Selection,
  toggleEntry,
} from '../../../domain/storage/selection';
import { isKeptCopy, isSelectedByAll } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile, Suggestion } from '../../../domain/suggestions/suggestion';
import type { StorageEntry } from '../../../ports/fileSystem';
import { appendToGroup } from '../../../utils/grouping';

const ALL_SELECTION = createSelection(isSelectedByAll);

export interface ReviewState {
  files: SuggestedFile[];
  filter: ReviewFilter;
  selection: Selection<SuggestedFile>;
}

export type ReviewAction =
  | { type: 'toggleFile' | 'keepCopy'; file: SuggestedFile }
  | { type: 'removeFiles'; paths: string[] }
  | { type: 'selectAll' | 'clearSelection' }
  | { type: 'setFilter'; filter: ReviewFilter };

/** Only junk starts out selected. */
export function createReviewState({ kind, files }: Suggestion): ReviewState {
  return {
    files,
    filter: NO_FILTER,
    selection: kind === 'junk' ? ALL_SELECTION : EMPTY_SELECTION,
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
function removeFiles(files: SuggestedFile[], paths: string[]): SuggestedFile[] {
  const removedPaths = new Set(paths);
  const filesByKeptCopy = new Map<StorageEntry | undefined, SuggestedFile[]>();
  for (const file of files) {
    if (!removedPaths.has(file.path)) {
      appendToGroup(filesByKeptCopy, file.keptCopy, file);
    }
  }
  return [...filesByKeptCopy].flatMap(([keptCopy, group]) => {
    if (!keptCopy) {
      return group;
    }
    if (group.length < 2) {
      return [];
    }
    return removedPaths.has(keptCopy.path) ? keepCopy(group, group[0]) : group;
  });
}

/** What "All" selects depends on the kept copies, so this pins the selection to its current files. */
function replaceFiles(state: ReviewState, files: SuggestedFile[]): ReviewState {
  const selectedFiles = getSelectedEntries(state.selection, state.files);
  const selectedPaths = new Set(selectedFiles.map((file) => file.path));
  files.filter(isKeptCopy).forEach((file) => selectedPaths.delete(file.path));
  return { ...state, files, selection: createSelection((file) => selectedPaths.has(file.path)) };
}

export function reduceReview(state: ReviewState, action: ReviewAction): ReviewState {
  switch (action.type) {
    case 'toggleFile':
      return { ...state, selection: toggleEntry(state.selection, action.file) };
    case 'selectAll':
      return { ...state, selection: ALL_SELECTION };
    case 'clearSelection':
      return { ...state, selection: EMPTY_SELECTION };
    case 'setFilter':
      // Otherwise a wider filter would add files to "all" without the user choosing them.
      return { ...state, filter: action.filter, selection: EMPTY_SELECTION };
    case 'keepCopy':
      return replaceFiles(state, keepCopy(state.files, action.file));
    case 'removeFiles':
      return replaceFiles(state, removeFiles(state.files, action.paths));
  }
}

export interface DeletionRequest {
  entries: SuggestedFile[];
  keptCopies?: Map<string, StorageEntry>;
}

export function createDeletionRequest(
  selection: Selection<SuggestedFile>,
  selectableFiles: SuggestedFile[],
): DeletionRequest {
  const entries = getSelectedEntries(selection, selectableFiles);
  const keptCopies = new Map<string, StorageEntry>();
  for (const { path, keptCopy } of entries) {
    if (keptCopy) {
      keptCopies.set(path, keptCopy);
    }
  }
  return keptCopies.size > 0 ? { entries, keptCopies } : { entries };
}
