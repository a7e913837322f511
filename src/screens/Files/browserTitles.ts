import { type BrowserView, isSearchView } from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { sumEntryBytes } from './listing/entrySizes';
import { getOutermostEntries, type ListSelection } from './listing/listSelection';
import { CATEGORY_APPEARANCE } from '../../components/categoryAppearance';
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
    return CATEGORY_APPEARANCE[category].title;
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
  const totalBytes = sumEntryBytes(list.entries, indexState.index);
  return { title, subtitle: `${formatBytes(totalBytes)} · ${count}` };
}

export function describeSelection(
  listSelection: ListSelection,
  index: StorageIndex | null,
): Titles {
  return {
    title: `${formatInteger(listSelection.selectedEntries.length)} selected`,
    subtitle: formatBytes(sumEntryBytes(getOutermostEntries(listSelection), index)),
  };
}
