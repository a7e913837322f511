import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { describeConflicts } from './actionMessages';
import { DestinationPicker } from './DestinationPicker';
import { AppDialog } from '../../../components/AppDialog';
import type { PillButtonProps } from '../../../components/PillButton';
import { ProgressDialog } from '../../../components/storage/ProgressDialog';
import { TransferProgressDialog } from '../../../components/storage/TransferProgressDialog';
import { useVolume } from '../../../context/VolumeContext';
import { findNameConflicts } from '../../../domain/operations/moveEntries';
import type { TransferResult } from '../../../domain/operations/transferEntries';
import type { TransferMode } from '../../../domain/operations/transferFile';
import type { TransferProgress } from '../../../domain/operations/transferProgress';
import type { TransferConflictPolicy } from '../../../domain/operations/transferToDirectory';
import { findVolume } from '../../../domain/storage/volumes';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import type { DirectoryListing, StorageEntry } from '../../../ports/fileSystem';
import { useAppDispatch } from '../../../store/hooks';
import { runMove } from '../../../store/storageOperations';
import { runTransfer } from '../../../store/transferOperations';

type MoveState =
  | { status: 'choosing' }
  | { status: 'resolvingConflicts'; directoryPath: string; conflicts: StorageEntry[] }
  | { status: 'renaming'; processedCount: number }
  | { status: 'transferring'; progress: TransferProgress | null };

interface Props {
  mode: TransferMode;
  entries: StorageEntry[];
  showsHidden: boolean;
  /** Called if the user leaves before anything is moved or copied. */
  onCancel: () => void;
  onFinished: (mode: TransferMode, result: TransferResult) => void;
}

interface ConflictDialogProps {
  conflicts: StorageEntry[];
  canMerge: boolean;
  onResolve: (policy: TransferConflictPolicy) => void;
  onCancel: () => void;
}

function ConflictDialog({ conflicts, canMerge, onResolve, onCancel }: ConflictDialogProps) {
  const actions: PillButtonProps[] = [
    { label: t`Skip`, variant: 'text', onPress: () => onResolve('skip') },
    {
      label: t`Keep both`,
      variant: canMerge ? 'text' : 'primary',
      onPress: () => onResolve('keepBoth'),
    },
    ...(canMerge ? [{ label: t`Merge`, onPress: () => onResolve('merge') }] : []),
  ];
  return (
    <AppDialog
      title={t`Name already in use`}
      message={describeConflicts(conflicts, canMerge)}
      actions={actions}
      onCancel={onCancel}
    />
  );
}

/** Takes the place of the browser from the choice of a destination until a move or copy ends. */
export function MoveFlow({ mode, entries, showsHidden, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const volume = useVolume();
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<MoveState>({ status: 'choosing' });

  /** A move within one volume copies no bytes. */
  function isRename(directoryPath: string): boolean {
    return mode === 'move' && findVolume([volume], directoryPath) !== undefined;
  }

  function runMoveOrCopy(
    directoryPath: string,
    conflictPolicy: TransferConflictPolicy,
    signal: AbortSignal,
  ): Promise<TransferResult> {
    if (isRename(directoryPath) && conflictPolicy !== 'merge') {
      const onProgress = (processedCount: number) =>
        setState({ status: 'renaming', processedCount });
      onProgress(0);
      return dispatch(runMove(entries, directoryPath, { conflictPolicy, signal, onProgress }));
    }
    const onProgress = (progress: TransferProgress | null) =>
      setState({ status: 'transferring', progress });
    onProgress(null);
    return dispatch(
      runTransfer(entries, directoryPath, { mode, conflictPolicy, signal, onProgress }),
    );
  }

  function startOperation(directoryPath: string, conflictPolicy: TransferConflictPolicy): void {
    runTask(async (signal) =>
      onFinished(mode, await runMoveOrCopy(directoryPath, conflictPolicy, signal)),
    );
  }

  function chooseDestination(directoryPath: string, listing: DirectoryListing): void {
    const conflicts = findNameConflicts(entries, directoryPath, listing);
    if (conflicts.length > 0) {
      setState({ status: 'resolvingConflicts', directoryPath, conflicts });
    } else {
      startOperation(directoryPath, 'skip');
    }
  }

  return (
    <>
      <DestinationPicker
        mode={mode}
        entries={entries}
        showsHidden={showsHidden}
        onChoose={chooseDestination}
        onCancel={onCancel}
      />
      {state.status === 'resolvingConflicts' && (
        <ConflictDialog
          conflicts={state.conflicts}
          canMerge={
            !isRename(state.directoryPath) &&
            state.conflicts.some(({ type }) => type === 'directory')
          }
          onResolve={(policy) => startOperation(state.directoryPath, policy)}
          onCancel={() => setState({ status: 'choosing' })}
        />
      )}
      {state.status === 'renaming' && (
        <ProgressDialog
          title={t`Moving…`}
          processedCount={state.processedCount}
          totalCount={entries.length}
          onCancel={abortTask}
        />
      )}
      {state.status === 'transferring' && (
        <TransferProgressDialog
          title={mode === 'copy' ? t`Copying…` : t`Moving…`}
          progress={state.progress}
          onCancel={abortTask}
        />
      )}
    </>
  );
}
