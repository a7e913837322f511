import { t } from '@lingui/core/macro';

import { isFilteredView, isSearchView } from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { CATEGORY_APPEARANCE } from '../../components/storage/categoryAppearance';
import { useAppSelector } from '../../store/hooks';

export function EmptyList({ list, isScanning }: { list: EntryList; isScanning: boolean }) {
  const { view, hiddenEntries } = list;
  const isMediaOnly = useAppSelector((state) => state.storageStatus.access === 'media');
  if (isScanning && isFilteredView(view)) {
    return <LoadingState label={t`Files appear here as the scan finds them.`} />;
  }
  if (hiddenEntries.length > 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t`Only hidden items`}
        description={t`Files and folders are hidden when their name starts with a dot.`}
      />
    );
  }
  if (isMediaOnly) {
    return (
      <EmptyState
        icon="folder-lock-outline"
        title={t`No media found`}
        description={t`Documents and other files need all-files access to show up here.`}
      />
    );
  }
  if (isSearchView(view)) {
    return (
      <EmptyState
        icon="magnify"
        title={t`No matches`}
        description={t`Try part of the name. If the file is new, choose Rescan in the menu.`}
      />
    );
  }
  if (view.growth) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t`No recent files left`}
        description={t`Older files in this folder are not shown here.`}
      />
    );
  }
  if (view.category) {
    return (
      <EmptyState
        {...CATEGORY_APPEARANCE[view.category]}
        title={t`No files of this type`}
        description={t`Choose another type above.`}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t`This folder is empty`}
      description={t`Files you save or move here will show up in this list.`}
    />
  );
}
