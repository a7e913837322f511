import { useState } from 'react';

import { describeEntries, describeMove } from './actionMessages';
import { DestinationPicker } from './DestinationPicker';
import { MoveFailureReport } from './MoveFailureReport';
import { AppDialog } from '../../../components/AppDialog';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  type ConflictPolicy,
  findNameConflicts,
  type MoveResult,
} from '../../../domain/operations/moveEntries';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import type { DirectoryListing, StorageEntry } from '../../../ports/fileSystem';
import { useAppDispatch } from '../../../store/hooks';
import { runMove } from '../../../store/storageOperations';
import { formatInteger } from '../../../utils/formatNumber';

type MoveState =
  | { status: 'choosing' }
  | { status: 'resolvingConflicts'; directoryPath: string; conflicts: StorageEntry[] }
  | { status: 'moving'; processedCount: number }
  | { status: 'failed'; result: MoveResult };

interface Props {
  entries: StorageEntry[];
  showsHidden: boolean;
  /** Called if the user leaves before anything is moved. */
  onCancel: () => void;
  onFinished: (message?: string) => void;
}

/** Takes the place of the browser from the choice of a destination to the result. */
export function MoveFlow({ entries, showsHidden, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<MoveState>({ status: 'choosing' });

  function showProgress(processedCount: number): void {
    setState({ status: 'moving', processedCount });
  }

  function startMove(directoryPath: string, conflictPolicy: ConflictPolicy): void {
    runTask(async (signal) => {
      showProgress(0);
      const options = { conflictPolicy, signal, onProgress: showProgress };
      const result = await dispatch(runMove(entries, directoryPath, options));
      if (result.failures.length > 0) {
        setState({ status: 'failed', result });
      } else {
        onFinished(describeMove(result));
      }
    });
  }

  function chooseDestination(directoryPath: string, listing: DirectoryListing): void {
    const conflicts = findNameConflicts(entries, directoryPath, listing);
    if (conflicts.length > 0) {
      setState({ status: 'resolvingConflicts', directoryPath, conflicts });
    } else {
      startMove(directoryPath, 'skip');
    }
  }

  if (state.status === 'failed') {
    return <MoveFailureReport result={state.result} onDone={onFinished} />;
  }
  return (
    <>
      <DestinationPicker
        entries={entries}
        showsHidden={showsHidden}
        onChoose={chooseDestination}
        onCancel={onCancel}
      />
      {state.status === 'resolvingConflicts' && (
        <AppDialog
          title="Name already in use"
          message={`${describeEntries(state.conflicts)} would share a name with another item in this folder. Keep both adds a number to the name. Nothing is replaced.`}
          actions={[
            {
              label: 'Skip',
              variant: 'text',
              onPress: () => startMove(state.directoryPath, 'skip'),
            },
            { label: 'Keep both', onPress: () => startMove(state.directoryPath, 'keepBoth') },
          ]}
          onCancel={() => setState({ status: 'choosing' })}
        />
      )}
      {state.status === 'moving' && (
        <AppDialog
          title="Moving…"
          message={`${formatInteger(state.processedCount)} of ${formatInteger(entries.length)}`}
          onCancel={abortTask}
          isDismissable={false}
        >
          <ProgressBar label="Moving" fraction={state.processedCount / entries.length} />
        </AppDialog>
      )}
    </>
  );
}
