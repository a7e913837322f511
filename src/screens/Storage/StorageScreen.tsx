import { t } from '@lingui/core/macro';

import { StorageOverview } from './StorageOverview';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { StorageUnreadable } from '../../components/storage/StorageUnreadable';
import { VolumeSwitch } from '../../components/storage/VolumeSwitch';
import { useDiskSpace, useVolume } from '../../context/VolumeContext';
import { isWalking } from '../../domain/storage/storageIndexStore';
import { useIndexStore, useStorageIndex } from '../../hooks/useStorageIndex';
import { getVolumeName } from '../../i18n/getVolumeName';
import { useAppDispatch } from '../../store/hooks';
import { refreshDiskSpace } from '../../store/storageStatusSlice';

export function StorageScreen() {
  return (
    <StorageAccessGate
      title={t`Storage`}
      requiredAccess="media"
      explanation={t`Sparebyte needs all-files access to show what fills your storage.`}
    >
      <StorageContent />
    </StorageAccessGate>
  );
}

function StorageContent() {
  const dispatch = useAppDispatch();
  const indexStore = useIndexStore();
  const indexState = useStorageIndex();
  const volume = useVolume();
  const diskSpace = useDiskSpace();

  function rescanStorage(): void {
    dispatch(refreshDiskSpace());
    indexStore.startScan();
  }

  function renderBody() {
    if (indexState.status === 'absent') {
      return <LoadingState label={t`Reading your storage…`} />;
    }
    if (indexState.status === 'failed' || !diskSpace) {
      return (
        <ScrollContent>
          <StorageUnreadable onRetry={rescanStorage} />
        </ScrollContent>
      );
    }
    return <StorageOverview indexState={indexState} diskSpace={diskSpace} />;
  }

  return (
    <Screen
      title={t`Storage`}
      subtitle={getVolumeName(volume)}
      headerActions={
        <IconButton
          icon="refresh"
          label={t`Rescan`}
          disabled={isWalking(indexState)}
          onPress={rescanStorage}
        />
      }
    >
      <VolumeSwitch />
      {renderBody()}
    </Screen>
  );
}
