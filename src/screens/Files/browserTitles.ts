import { type BrowserView, isSearchView } from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { sumEntryBytes } from './listing/entrySizes';
import { CATEGORY_APPEARANCE } from '../../components/categoryAppearance';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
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
  index: StorageIndex | null,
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
  return { title, subtitle: `${formatBytes(sumEntryBytes(list.entries, index))} · ${count}` };
}

export function describeSelection(entries: StorageEntry[], index: StorageIndex | null): Titles {
  return {
    title: `${formatInteger(entries.length)} selected`,
    subtitle: formatBytes(sumEntryBytes(entries, index)),
  };
}
