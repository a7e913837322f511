import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { type BrowserView, isFilteredView } from './listing/browserView';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { EntryRow } from '../../components/storage/EntryRow';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import { formatFileCount } from '../../i18n/formatText';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatDate } from '../../utils/formatDate';
import { formatBytes } from '../../utils/formatNumber';
import { getParentPath } from '../../utils/paths';

interface Props {
  entry: StorageEntry;
  view: BrowserView;
  index: StorageIndex | null;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onOpen: (entry: StorageEntry) => void;
  onToggle: (entry: StorageEntry) => void;
}

/** Null for a file, and for a directory that the walk has not listed. */
function getDirectoryTotals(index: StorageIndex | null, path: string) {
  const directory = index?.directoriesByPath.get(path);
  if (directory?.status !== 'listed') {
    return null;
  }
  const { totalBytes, totalFileCount, parent } = directory;
  const parentFraction = parent && totalBytes > 0 ? totalBytes / parent.totalBytes : 0;
  return { totalBytes, totalFileCount, parentFraction };
}

export const BrowserRow = memo(function BrowserRow({
  entry,
  view,
  index,
  isSelected,
  onOpen,
  onToggle,
}: Props) {
  const formatDirectory = useDirectoryFormatter();
  const totals = getDirectoryTotals(index, entry.path);
  const isFiltered = isFilteredView(view);
  return (
    <EntryRow
      entry={entry}
      sizeLabel={totals ? formatBytes(totals.totalBytes) : undefined}
      detail={
        totals && view.order.key !== 'date'
          ? formatFileCount(totals.totalFileCount)
          : formatDate(entry.modifiedMs)
      }
      isSelected={isSelected}
      onPress={() => (isSelected === undefined ? onOpen(entry) : onToggle(entry))}
      onLongPress={() => onToggle(entry)}
    >
      {isFiltered && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="head">
          {formatDirectory(getParentPath(entry.path))}
        </AppText>
      )}
      {!isFiltered && totals && (
        <View aria-hidden>
          <ProgressBar
            label={t`Share of this folder`}
            fraction={totals.parentFraction}
            height={4}
          />
        </View>
      )}
    </EntryRow>
  );
});
