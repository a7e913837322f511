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
    return <LoadingState label="Files appear here as the scan finds them." />;
  }
  if (hiddenEntries.length > 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="Only hidden items"
        description="Files and folders are hidden when their name starts with a dot."
      />
    );
  }
  if (isMediaOnly) {
    return (
      <EmptyState
        icon="folder-lock-outline"
        title="No media found"
        description="Documents and other files need all-files access to show up here."
      />
    );
  }
  if (isSearchView(view)) {
    return (
      <EmptyState
        icon="magnify"
        title="No matches"
        description="Try part of the name. If the file is new, choose Rescan in the menu."
      />
    );
  }
  if (view.category) {
    return (
      <EmptyState
        {...CATEGORY_APPEARANCE[view.category]}
        title="No files of this type"
        description="Choose another type above."
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title="This folder is empty"
      description="Files you save or move here will show up in this list."
    />
  );
}
