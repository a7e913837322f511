import { plural, t } from '@lingui/core/macro';

import { type BrowserView, isFilesOnlyView, isSearchView } from './listing/browserView';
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
import { formatFileCount, formatItemCount } from '../../i18n/formatText';
import { formatBytes } from '../../utils/formatNumber';
import { getBaseName } from '../../utils/paths';

interface Titles {
  title: string;
  subtitle?: string;
}

function getViewTitle({ category, growth, directoryPath }: BrowserView, rootPath: string): string {
  if (growth) {
    const { dayCount } = growth;
    return plural(dayCount, { one: 'Last # day', other: 'Last # days' });
  }
  if (category) {
    return getCategoryTitle(category);
  }
  return directoryPath === rootPath ? t`Files` : getBaseName(directoryPath);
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
    const { matchCount } = list;
    return { title, subtitle: plural(matchCount, { one: '# match', other: '# matches' }) };
  }
  const count = list.entries.length;
  const countText = isFilesOnlyView(view) ? formatFileCount(count) : formatItemCount(count);
  if (indexState.status !== 'ready') {
    return {
      title,
      subtitle: isWalking(indexState) ? `${countText} · ${t`Scanning…`}` : countText,
    };
  }
  // The hidden entries count, as they do in the row of this directory in its parent.
  const totalBytes = sumEntryBytes(list.entries.concat(list.hiddenEntries), indexState.index);
  return { title, subtitle: `${formatBytes(totalBytes)} · ${countText}` };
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
  return getSelectionTotals(selection).sizeBytes + directoryBytes;
}

export function describeSelection(
  view: BrowserView,
  selection: Selection,
  index: StorageIndex | null,
): Titles {
  const { count } = getSelectionTotals(selection);
  return {
    title: plural(count, { one: '# selected', other: '# selected' }),
    subtitle: formatBytes(sumSelectedBytes(view, selection, index)),
  };
}
