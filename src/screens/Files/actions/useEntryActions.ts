import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  describeReservedEntry,
  describeUnavailability,
  type EntryAction,
  needsAllFilesAccess,
} from './actionRules';
import { useServices } from '../../../context/ServicesContext';
import type { DeletionResult } from '../../../domain/operations/deleteEntries';
import { type DeletionPlan, planDeletion } from '../../../domain/operations/planDeletion';
import { removeNestedEntries } from '../../../domain/storage/entryTree';
import { getSelectedEntries, type Selection } from '../../../domain/storage/selection';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import type { StorageEntry } from '../../../ports/fileSystem';
import { applyStorageChanges } from '../../../store/applyStorageChanges';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { showDeletionResult, showError, showMessage } from '../../../store/messageSlice';

type ActionState =
  | { status: 'idle' | 'planningDeletion' }
  | { status: 'renaming' | 'moving'; entries: StorageEntry[] }
  | { status: 'deleting'; entries: StorageEntry[]; plan: DeletionPlan }
  | { status: 'reportingDeletion'; result: DeletionResult };

export type EntryActions = ReturnType<typeof useEntryActions>;

interface BrowserCallbacks {
  clearSelection: () => void;
  reloadListing: () => void;
}

/** Runs the actions of the selection bar. */
export function useEntryActions({ clearSelection, reloadListing }: BrowserCallbacks) {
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
      finishAction();
      dispatch(showDeletionResult(result));
    }
  }

  async function shareFiles(entries: StorageEntry[]): Promise<void> {
    await sharing
      .shareFiles(entries.map((entry) => entry.path))
      .catch((error) =>
        dispatch(
          showError('shareFiles', error, "Couldn't share. Check that the files are still there."),
        ),
      );
  }

  async function prepareDeletion(entries: StorageEntry[], signal: AbortSignal): Promise<void> {
    setState({ status: 'planningDeletion' });
    const plan = await planDeletion(fileSystem, entries, signal);
    if (signal.aborted) {
      return;
    }
    if (plan.missingPaths.length > 0) {
      dispatch(applyStorageChanges(plan.missingPaths.map((path) => ({ type: 'vanished', path }))));
    }
    if (plan.entries.length > 0) {
      setState({ status: 'deleting', entries, plan });
    } else if (plan.unreadableCount > 0) {
      finishAction("Android doesn't let Sparebyte read or delete what you selected.");
    } else {
      finishAction('What you selected is no longer there.');
    }
  }

  function startChange(action: 'move' | 'rename' | 'delete', entries: StorageEntry[]): void {
    const reservedMessage = describeReservedEntry(volumes, entries);
    if (reservedMessage) {
      dispatch(showMessage(reservedMessage));
    } else if (!hasAllFilesAccess && needsAllFilesAccess(action, entries)) {
      navigation.navigate('AllFilesAccess');
    } else if (action === 'delete') {
      runTask((signal) => prepareDeletion(entries, signal));
    } else {
      setState({ status: action === 'move' ? 'moving' : 'renaming', entries });
    }
  }

  function startAction(action: EntryAction, selection: Selection): void {
    const entries = removeNestedEntries(getSelectedEntries(selection));
    const unavailableMessage = describeUnavailability(action, selection);
    if (unavailableMessage) {
      dispatch(showMessage(unavailableMessage));
    } else if (action === 'share') {
      runTask(() => shareFiles(entries));
    } else if (action === 'compress') {
      navigation.navigate('Compressor', { paths: entries.map((entry) => entry.path) });
      clearSelection();
    } else {
      startChange(action, entries);
    }
  }

  return { state, startAction, cancelAction, finishAction, finishDeletion };
}
