import { type BrowserView, isSearchView } from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { sumEntryBytes } from './listing/entrySizes';
import { getCategoryTitle } from '../../components/storage/categoryAppearance';
import { removeNestedEntries } from '../../domain/storage/entryTree';
import {
  getSelectedEntries,
  getSelectionTotals,
  type Selection,
} from '../../domain/storage/selection';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { isWalking, type StorageIndexState } from '../../domain/storage/storageIndexStore';
import { formatBytes, formatCount, formatInteger } from '../../utils/formatNumber';
import { getBaseName } from '../../utils/paths';

interface Titles {
  title: string;
  subtitle?: string;
}

function getViewTitle({ category, directoryPath }: BrowserView, rootPath: string): string {
  if (category) {
    return getCategoryTitle(category);
  }
  return directoryPath === rootPath ? 'Files' : getBaseName(directoryPath);
}

export function describeList(
  view: BrowserView,
  list: EntryList | null,
  indexState: StorageIndexState,
  rootPath: string,
): Titles {
  const title = getViewTitle(view, rootPath);
  if (!list) {
    return { title };
  }
  if (isSearchView(view)) {
    return { title, subtitle: formatCount(list.matchCount, 'match', 'matches') };
  }
  const count = formatCount(list.entries.length, view.category ? 'file' : 'item');
  if (indexState.status !== 'ready') {
    return { title, subtitle: isWalking(indexState) ? `${count} · Scanning…` : count };
  }
  // The hidden entries count, as they do in the row of this directory in its parent.
  const totalBytes = sumEntryBytes(list.entries.concat(list.hiddenEntries), indexState.index);
  return { title, subtitle: `${formatBytes(totalBytes)} · ${count}` };
}

function sumSelectedBytes(
  view: BrowserView,
  selection: Selection,
  index: StorageIndex | null,
): number {
  if (isSearchView(view)) {
    // A search can list a directory together with its content, which must count once.
    return sumEntryBytes(removeNestedEntries(getSelectedEntries(selection)), index);
  }
  const directoryBytes = sumEntryBytes(getSelectedEntries(selection, 'directory'), index);
  return getSelectionTotals(selection, 'file').sizeBytes + directoryBytes;
}

export function describeSelection(
  view: BrowserView,
  selection: Selection,
  index: StorageIndex | null,
): Titles {
  return {
    title: `${formatInteger(getSelectionTotals(selection).count)} selected`,
    subtitle: formatBytes(sumSelectedBytes(view, selection, index)),
  };
}
