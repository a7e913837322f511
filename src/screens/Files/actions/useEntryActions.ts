import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describeDeletion } from './actionMessages';
import {
  describeReservedEntry,
  describeUnavailability,
  type EntryAction,
  needsAllFilesAccess,
} from './actionRules';
import { useServices } from '../../../context/ServicesContext';
import type { DeletionResult } from '../../../domain/operations/deleteEntries';
import { type DeletionPlan, planDeletion } from '../../../domain/operations/planDeletion';
import type { StorageEntry } from '../../../ports/fileSystem';
import { applyStorageChanges } from '../../../store/applyStorageChanges';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { showMessage } from '../../../store/messageSlice';
import { useExclusiveTask } from '../../../utils/useExclusiveTask';

type ActionState =
  | { status: 'idle' | 'renaming' | 'moving' | 'planningDeletion' }
  | { status: 'deleting'; plan: DeletionPlan }
  | { status: 'reportingDeletion'; result: DeletionResult };

export type EntryActions = ReturnType<typeof useEntryActions>;

interface BrowserCallbacks {
  clearSelection: () => void;
  reloadListing: () => void;
}

/** Runs the actions on the selected `entries`. */
export function useEntryActions(
  entries: StorageEntry[],
  { clearSelection, reloadListing }: BrowserCallbacks,
) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { fileSystem, sharing } = useServices();
  const volumes = useAppSelector((state) => state.storageStatus.volumes);
  const hasAllFilesAccess = useAppSelector((state) => state.storageStatus.access === 'all');
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<ActionState>({ status: 'idle' });

  function cancelAction(): void {
    abortTask();
    setState({ status: 'idle' });
  }

  function finishAction(message?: string): void {
    setState({ status: 'idle' });
    clearSelection();
    reloadListing();
    if (message) {
      dispatch(showMessage(message));
    }
  }

  function finishDeletion(result: DeletionResult): void {
    if (result.failures.length > 0) {
      setState({ status: 'reportingDeletion', result });
      clearSelection();
      reloadListing();
    } else {
      finishAction(describeDeletion(result));
    }
  }

  async function shareFiles(): Promise<void> {
    await sharing
      .shareFiles(entries.map((entry) => entry.path))
      .catch(() => dispatch(showMessage("Couldn't share. Check that the files are still there.")));
  }

  async function prepareDeletion(signal: AbortSignal): Promise<void> {
    setState({ status: 'planningDeletion' });
    const plan = await planDeletion(fileSystem, entries, signal);
    if (signal.aborted) {
      return;
    }
    if (plan.missingPaths.length > 0) {
      dispatch(applyStorageChanges(plan.missingPaths.map((path) => ({ type: 'vanished', path }))));
    }
    if (plan.entries.length > 0) {
      setState({ status: 'deleting', plan });
    } else if (plan.unreadableCount > 0) {
      finishAction("Android doesn't let Sparebyte read or delete what you selected.");
    } else {
      finishAction('What you selected is no longer there.');
    }
  }

  function startChange(action: 'move' | 'rename' | 'delete'): void {
    const reservedMessage = describeReservedEntry(volumes, entries);
    if (reservedMessage) {
      dispatch(showMessage(reservedMessage));
    } else if (!hasAllFilesAccess && needsAllFilesAccess(action, entries)) {
      navigation.navigate('AllFilesAccess');
    } else if (action === 'delete') {
      runTask(prepareDeletion);
    } else {
      setState({ status: action === 'move' ? 'moving' : 'renaming' });
    }
  }

  function startAction(action: EntryAction): void {
    const unavailableMessage = describeUnavailability(action, entries);
    if (unavailableMessage) {
      dispatch(showMessage(unavailableMessage));
    } else if (action === 'share') {
      runTask(shareFiles);
    } else if (action === 'compress') {
      navigation.navigate('Compressor', { paths: entries.map((entry) => entry.path) });
      clearSelection();
    } else {
      startChange(action);
    }
  }

  return { state, startAction, cancelAction, finishAction, finishDeletion };
}
