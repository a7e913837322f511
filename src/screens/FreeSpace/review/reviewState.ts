import { hasSets, NO_FILTER, type ReviewFilter, type ReviewList } from './reviewList';
import { createMonthSelection } from '../../../domain/storage/months';
import {
  createPathRule,
  createSelectedPathRule,
  createSelection,
  getSelectedEntries,
  getSelectionTotals,
  SELECT_NONE,
  selectEntries,
  type Selection,
  toggleAllEntries,
  toggleEntry,
} from '../../../domain/storage/selection';
import { isKeptCopy, isSelectedByAll } from '../../../domain/suggestions/duplicatePolicy';
import type { KeepReason, SuggestedFile } from '../../../domain/suggestions/suggestion';
import type { StorageEntry } from '../../../ports/fileSystem';
import { appendToGroup } from '../../../utils/grouping';

interface ReviewState {
  files: SuggestedFile[];
  filter: ReviewFilter;
  /** Built from `files` and `filter` asynchronously, so it lags behind them until `setList`. */
  list: ReviewList | null;
  /** Within `list.selectableFiles`. */
  selection: Selection<SuggestedFile>;
  /** The selected files that are not in `list`. */
  hiddenFiles: SuggestedFile[];
}

export type ReviewAction =
  | { type: 'toggleFile' | 'keepCopy'; file: SuggestedFile }
  | { type: 'toggleMonth'; groupKey: string }
  | { type: 'removeFiles'; paths: string[] }
  | { type: 'selectAll' | 'clearSelection' | 'deselectHidden' }
  | { type: 'setFiles'; files: SuggestedFile[] }
  | { type: 'setFilter'; filter: ReviewFilter }
  | { type: 'setList'; list: ReviewList };

export function createReviewState(
  files: SuggestedFile[],
  selectedFiles: SuggestedFile[] = [],
): ReviewState {
  return {
    files,
    filter: NO_FILTER,
    list: null,
    selection: createSelection<SuggestedFile>([], SELECT_NONE),
    hiddenFiles: selectedFiles,
  };
}

function keepCopy(
  files: SuggestedFile[],
  { keptCopy: previousCopy, ...keptCopy }: SuggestedFile,
  keepReason?: KeepReason,
): SuggestedFile[] {
  return files.map((file) =>
    file.keptCopy && file.keptCopy === previousCopy ? { ...file, keptCopy, keepReason } : file,
  );
}

/** A set that loses its kept copy gets another, and disappears with its last extra. */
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

/** Every selected file, whether the filter shows it or not. */
export function listSelectedFiles({ selection, hiddenFiles }: ReviewState): SuggestedFile[] {
  return getSelectedEntries(selection).concat(hiddenFiles);
}

/** The same files stay selected: `list` only decides which of them are hidden. */
function setList(state: ReviewState, list: ReviewList): ReviewState {
  const selectedFiles = listSelectedFiles(state);
  const wasSelected = createPathRule(selectedFiles);
  const selection = createMonthSelection(list.months, wasSelected);
  if (getSelectionTotals(selection).count === selectedFiles.length) {
    return { ...state, list, selection, hiddenFiles: [] };
  }
  const isShown = createSelectedPathRule(selection);
  // A selected file may have left its set since, or become its kept copy.
  const remainingFiles = hasSets(selectedFiles)
    ? state.files.filter((file) => wasSelected(file) && !isKeptCopy(file))
    : selectedFiles;
  return {
    ...state,
    list,
    selection,
    hiddenFiles: remainingFiles.filter((file) => !isShown(file)),
  };
}

function deselectPaths(selection: Selection<SuggestedFile>, paths: string[]) {
  return getSelectedEntries(selection)
    .filter((file) => paths.includes(file.path))
    .reduce(toggleEntry, selection);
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
    case 'deselectHidden':
      return { ...state, hiddenFiles: [] };
    case 'setFiles':
      return { ...state, files: action.files };
    case 'setFilter':
      return { ...state, filter: action.filter };
    case 'keepCopy':
      return {
        ...state,
        files: keepCopy(files, action.file, 'choice'),
        selection: deselectPaths(selection, [action.file.path]),
      };
    case 'removeFiles':
      return {
        ...state,
        files: removeFiles(files, action.paths),
        selection: deselectPaths(selection, action.paths),
      };
    case 'setList':
      return setList(state, action.list);
  }
}
