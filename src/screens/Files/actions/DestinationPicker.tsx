import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NewDirectoryDialog } from './NewDirectoryDialog';
import { ClampedText } from '../../../components/ClampedText';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { EntryRow } from '../../../components/storage/EntryRow';
import { describeMoveFailure } from '../../../components/storage/failureMessages';
import { VolumeSwitch } from '../../../components/storage/VolumeSwitch';
import { VirtualList } from '../../../components/VirtualList';
import { useVolume, useVolumes, VolumeProvider } from '../../../context/VolumeContext';
import { isMoveIntoItself } from '../../../domain/operations/moveEntries';
import type { TransferMode } from '../../../domain/operations/transferFile';
import { findVolume } from '../../../domain/storage/volumes';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useBackAction } from '../../../hooks/useBackAction';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatItemCount } from '../../../i18n/formatText';
import { getVolumeName } from '../../../i18n/getVolumeName';
import type { DirectoryListing, StorageEntry, Volume } from '../../../ports/fileSystem';
import type { Theme } from '../../../theme/themes';
import { formatDate } from '../../../utils/formatDate';
import { getParentPath, joinPath } from '../../../utils/paths';
import { Breadcrumbs } from '../Breadcrumbs';
import { DirectoryUnreadable } from '../DirectoryUnreadable';
import { NAME_ORDER } from '../listing/browserView';
import { listDirectoryEntries } from '../listing/entryList';
import { useDirectoryListing } from '../listing/useDirectoryListing';

interface Props {
  mode: TransferMode;
  entries: StorageEntry[];
  showsHidden: boolean;
  onChoose: (directoryPath: string, listing: DirectoryListing) => void;
  onCancel: () => void;
}

function describeInvalidDestination(
  mode: TransferMode,
  entries: StorageEntry[],
  volume: Volume,
  directoryPath: string,
): string | null {
  if (volume.isReadOnly) {
    return describeMoveFailure('readOnly');
  }
  if (entries.some((entry) => isMoveIntoItself(entry, directoryPath))) {
    return describeMoveFailure('ownDescendant');
  }
  const isSourceDirectory = entries.every((entry) => getParentPath(entry.path) === directoryPath);
  return mode === 'move' && isSourceDirectory
    ? t`Already in this folder. Choose another one.`
    : null;
}

export function DestinationPicker({ mode, entries, showsHidden, onChoose, onCancel }: Props) {
  const styles = useThemedStyles(createStyles);
  const sourceVolume = useVolume();
  const volumes = useVolumes();
  const [isCreating, setIsCreating] = useState(false);
  // "Move here" appears where Move was, so with a default a double tap would start the move.
  const [chosenPath, setChosenPath] = useState<string | null>(null);
  // Undefined again once the chosen card has been removed.
  const chosenVolume = chosenPath === null ? undefined : findVolume(volumes, chosenPath);
  const volume = chosenVolume ?? sourceVolume;
  const { rootPath } = volume;
  const directoryPath = chosenVolume && chosenPath ? chosenPath : rootPath;
  const { listing, hasFailed, reloadListing } = useDirectoryListing(directoryPath);
  const { value: list } = useAsyncResult(
    'listDestinations',
    useCallback(async () => {
      const view = { directoryPath, query: '', order: NAME_ORDER, showsHidden };
      return listing && listDirectoryEntries(view, { ...listing, fileNames: [] }, null);
    }, [directoryPath, listing, showsHidden]),
  );
  const volumeName = getVolumeName(volume);
  const invalidMessage = chosenVolume
    ? describeInvalidDestination(mode, entries, volume, directoryPath)
    : t`Choose a folder, or tap ${volumeName}.`;

  useBackAction(true, () =>
    directoryPath === rootPath ? onCancel() : setChosenPath(getParentPath(directoryPath)),
  );

  function enterNewDirectory(name: string): void {
    setIsCreating(false);
    setChosenPath(joinPath(directoryPath, name));
  }

  function renderBody() {
    if (hasFailed) {
      return <DirectoryUnreadable onRetry={reloadListing} />;
    }
    if (list?.view.directoryPath !== directoryPath) {
      return <LoadingState label={t`Loading folders…`} />;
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
            title={t`No folders inside`}
            description={t`Choose this folder, or go back to pick another.`}
          />
        }
      />
    );
  }

  const count = entries.length;
  const footer = (
    <>
      {invalidMessage ? (
        <ClampedText variant="detail" color="secondaryText" align="center" aria-live="polite">
          {invalidMessage}
        </ClampedText>
      ) : null}
      <PillButton
        label={mode === 'copy' ? t`Copy here` : t`Move here`}
        disabled={!listing || invalidMessage !== null}
        onPress={() => listing && onChoose(directoryPath, listing)}
      />
    </>
  );

  return (
    <Screen
      title={mode === 'copy' ? t`Copy to…` : t`Move to…`}
      subtitle={formatItemCount(count)}
      headerActions={
        <>
          <IconButton
            icon="folder-plus-outline"
            label={t`New folder`}
            onPress={() => setIsCreating(true)}
          />
          <IconButton
            icon="close"
            label={mode === 'copy' ? t`Cancel copy` : t`Cancel move`}
            onPress={onCancel}
          />
        </>
      }
      footer={footer}
    >
      <VolumeProvider value={volume}>
        <VolumeSwitch onSelect={(nextVolume) => setChosenPath(nextVolume.rootPath)} />
        <View style={styles.breadcrumbs}>
          <Breadcrumbs directoryPath={directoryPath} onSelect={setChosenPath} />
        </View>
      </VolumeProvider>
      {renderBody()}
      {isCreating && (
        <NewDirectoryDialog
          parentPath={directoryPath}
          onCancel={() => setIsCreating(false)}
          onCreated={enterNewDirectory}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    breadcrumbs: { paddingHorizontal: spacing.lg },
  });
