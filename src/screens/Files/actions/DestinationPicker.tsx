import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeEntries } from './actionMessages';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { EntryRow } from '../../../components/storage/EntryRow';
import { describeMoveFailure } from '../../../components/storage/failureMessages';
import { VirtualList } from '../../../components/VirtualList';
import { useVolume } from '../../../context/VolumeContext';
import { isMoveIntoItself } from '../../../domain/operations/moveEntries';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useBackAction } from '../../../hooks/useBackAction';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { DirectoryListing, StorageEntry } from '../../../ports/fileSystem';
import type { Theme } from '../../../theme/themes';
import { formatDate } from '../../../utils/formatDate';
import { getParentPath } from '../../../utils/paths';
import { Breadcrumbs } from '../Breadcrumbs';
import { DirectoryUnreadable } from '../DirectoryUnreadable';
import { NAME_ORDER } from '../listing/browserView';
import { listDirectoryEntries } from '../listing/entryList';
import { useDirectoryListing } from '../listing/useDirectoryListing';

interface Props {
  entries: StorageEntry[];
  showsHidden: boolean;
  onChoose: (directoryPath: string, listing: DirectoryListing) => void;
  onCancel: () => void;
}

function describeInvalidDestination(
  entries: StorageEntry[],
  directoryPath: string | null,
): string | null {
  if (directoryPath === null) {
    return 'Choose a folder, or tap Internal storage.';
  }
  if (entries.some((entry) => isMoveIntoItself(entry, directoryPath))) {
    return describeMoveFailure('ownDescendant');
  }
  const isSourceDirectory = entries.every((entry) => getParentPath(entry.path) === directoryPath);
  return isSourceDirectory ? 'Already in this folder. Choose another one.' : null;
}

export function DestinationPicker({ entries, showsHidden, onChoose, onCancel }: Props) {
  const styles = useThemedStyles(createStyles);
  const { rootPath } = useVolume();
  // "Move here" appears where Move was, so with a default a double tap would start the move.
  const [chosenPath, setChosenPath] = useState<string | null>(null);
  const directoryPath = chosenPath ?? rootPath;
  const { listing, hasFailed, reloadListing } = useDirectoryListing(directoryPath);
  const { value: list } = useAsyncResult(
    'listDestinations',
    useCallback(async () => {
      const view = { directoryPath, query: '', order: NAME_ORDER, showsHidden };
      return listing && listDirectoryEntries(view, { ...listing, fileNames: [] }, null);
    }, [directoryPath, listing, showsHidden]),
  );
  const invalidMessage = describeInvalidDestination(entries, chosenPath);

  useBackAction(true, () =>
    directoryPath === rootPath ? onCancel() : setChosenPath(getParentPath(directoryPath)),
  );

  function renderBody() {
    if (hasFailed) {
      return <DirectoryUnreadable onRetry={reloadListing} />;
    }
    if (list?.view.directoryPath !== directoryPath) {
      return <LoadingState label="Loading folders…" />;
    }
    return (
      <VirtualList
        data={list.entries}
        keyExtractor={(entry) => entry.path}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            detail={formatDate(item.modifiedMs)}
            onPress={() => setChosenPath(item.path)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="folder-open-outline"
            title="No folders inside"
            description="Choose this folder, or go back to pick another."
          />
        }
      />
    );
  }

  const footer = (
    <>
      {invalidMessage ? (
        <AppText variant="detail" color="secondaryText" align="center" aria-live="polite">
          {invalidMessage}
        </AppText>
      ) : null}
      <PillButton
        label="Move here"
        disabled={!listing || invalidMessage !== null}
        onPress={() => listing && onChoose(directoryPath, listing)}
      />
    </>
  );

  return (
    <Screen
      title="Move to…"
      subtitle={describeEntries(entries)}
      headerActions={<IconButton icon="close" label="Cancel move" onPress={onCancel} />}
      footer={footer}
    >
      <View style={styles.breadcrumbs}>
        <Breadcrumbs directoryPath={directoryPath} onSelect={setChosenPath} />
      </View>
      {renderBody()}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    breadcrumbs: { paddingHorizontal: spacing.lg },
  });
