import { NO_FILTER, type ReviewFilter, type ReviewList } from './reviewList';
import { createMonthSelection } from '../../../domain/storage/months';
import {
  createSelectedPathRule,
  createSelection,
  getSelectedEntries,
  SELECT_NONE,
  selectEntries,
  type Selection,
  toggleAllEntries,
  toggleEntry,
} from '../../../domain/storage/selection';
import { isKeptCopy, isSelectedByAll } from '../../../domain/suggestions/duplicatePolicy';
import type {
  SuggestedFile,
  Suggestion,
  SuggestionKind,
} from '../../../domain/suggestions/suggestion';
import type { StorageEntry } from '../../../ports/fileSystem';
import { appendToGroup } from '../../../utils/grouping';

export interface ReviewState {
  kind: SuggestionKind;
  files: SuggestedFile[];
  filter: ReviewFilter;
  /** Built from `files` and `filter` asynchronously, so it lags behind them until `setList`. */
  list: ReviewList | null;
  /** Within `list.selectableFiles`. */
  selection: Selection<SuggestedFile>;
}

export type ReviewAction =
  | { type: 'toggleFile' | 'keepCopy'; file: SuggestedFile }
  | { type: 'toggleMonth'; groupKey: string }
  | { type: 'removeFiles'; paths: string[] }
  | { type: 'selectAll' | 'clearSelection' }
  | { type: 'setFilter'; filter: ReviewFilter }
  | { type: 'setList'; list: ReviewList };

export function createReviewState({ kind, files }: Suggestion): ReviewState {
  return {
    kind,
    files,
    filter: NO_FILTER,
    list: null,
    selection: createSelection<SuggestedFile>([], SELECT_NONE),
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

/** Only junk starts out selected. A later list adds no file to the selection. */
function setList(state: ReviewState, list: ReviewList): ReviewState {
  const initialRule = state.kind === 'junk' ? isSelectedByAll : SELECT_NONE;
  const rule = state.list ? createSelectedPathRule(state.selection) : initialRule;
  return { ...state, list, selection: createMonthSelection(list.months, rule) };
}

export function reduceReview(state: ReviewState, action: ReviewAction): ReviewState {
  const { files, selection } = state;
  switch (action.type) {
    case 'toggleFile':
      return isKeptCopy(action.file)
        ? state
        : { ...state, selection: toggleEntry(selection, action.file) };
    case 'toggleMonth':
      return { ...state, selection: toggleAllEntries(selection, action.groupKey) };
    case 'selectAll':
      return { ...state, selection: selectEntries(selection, isSelectedByAll) };
    case 'clearSelection':
      return { ...state, selection: selectEntries(selection, SELECT_NONE) };
    case 'setFilter':
      return { ...state, filter: action.filter, selection: selectEntries(selection, SELECT_NONE) };
    case 'keepCopy':
      return { ...state, files: keepCopy(files, action.file) };
    case 'removeFiles':
      return { ...state, files: removeFiles(files, action.paths) };
    case 'setList':
      return setList(state, action.list);
  }
}

export interface DeletionRequest {
  entries: SuggestedFile[];
  keptCopies?: Map<string, StorageEntry>;
}

export function createDeletionRequest(selection: Selection<SuggestedFile>): DeletionRequest {
  const entries = getSelectedEntries(selection);
  const keptCopies = new Map<string, StorageEntry>();
  for (const { path, keptCopy } of entries) {
    if (keptCopy) {
      keptCopies.set(path, keptCopy);
    }
  }
  return keptCopies.size > 0 ? { entries, keptCopies } : { entries };
}
