import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useCallback } from 'react';

import { RecordRow } from './RecordRow';
import type { IconName } from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import type { JournalEntry } from '../../domain/journal/journal';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import { useOpenTrash } from '../../hooks/useVolumeNavigation';
import { useAppSelector } from '../../store/hooks';
import type { AccentName } from '../../theme/themes';
import { formatBytes } from '../../utils/formatNumber';
import { getBaseName, getParentPath } from '../../utils/paths';

/** A journal entry, or a path that the cleanup failed to delete. */
export interface CleanupFile extends Partial<Omit<JournalEntry, 'action'>> {
  action: JournalEntry['action'] | 'failed';
  path: string;
}

type FileStatus = CleanupFile['action'] | 'leftTrash';

const STATUS_APPEARANCE: Record<
  FileStatus,
  { label: MessageDescriptor; icon: IconName; accent: AccentName }
> = {
  failed: { label: msg`Not deleted`, icon: 'alert-outline', accent: 'orange' },
  deleted: { label: msg`Deleted`, icon: 'delete-forever-outline', accent: 'gray' },
  replaced: { label: msg`Replaced`, icon: 'swap-horizontal', accent: 'purple' },
  moved: { label: msg`Moved`, icon: 'micro-sd', accent: 'blue' },
  trashed: { label: msg`In Trash`, icon: 'trash-can-outline', accent: 'red' },
  leftTrash: { label: msg`No longer in Trash`, icon: 'help', accent: 'gray' },
  restored: { label: msg`Restored`, icon: 'restore', accent: 'green' },
  purged: { label: msg`Deleted from Trash`, icon: 'delete-forever-outline', accent: 'gray' },
};

/** Another app can take a file out of the trash, which only storage can tell. */
function useFileStatus({ action, trashPath }: CleanupFile): FileStatus {
  const { fileSystem } = useServices();
  const canReadTrash = useAppSelector((state) => state.storageStatus.access === 'all');
  const { status, value } = useAsyncResult(
    'getEntryInfo',
    useCallback(
      async () => trashPath && fileSystem.getEntryInfo(trashPath),
      [fileSystem, trashPath],
    ),
    { isPaused: !trashPath || !canReadTrash },
  );
  return status === 'loaded' && !value ? 'leftTrash' : action;
}

export function CleanupFileRow({ file }: { file: CleanupFile }) {
  const openTrash = useOpenTrash();
  const formatDirectory = useDirectoryFormatter();
  const status = useFileStatus(file);
  const { label, ...appearance } = STATUS_APPEARANCE[status];

  const lines = [
    file.sizeBytes ? `${t(label)} · ${formatBytes(file.sizeBytes)}` : t(label),
    formatDirectory(getParentPath(file.path)),
  ];
  if (file.keptCopyPath && status !== 'restored') {
    const name = getBaseName(file.keptCopyPath);
    const directory = formatDirectory(getParentPath(file.keptCopyPath));
    lines.push(
      status === 'moved' ? t`Now in ${directory}` : t`Kept instead: “${name}” in ${directory}`,
    );
  }
  return (
    <RecordRow
      {...appearance}
      title={getBaseName(file.path)}
      description={lines.join('\n')}
      onPress={status === 'trashed' ? () => openTrash(file.path) : undefined}
    />
  );
}
