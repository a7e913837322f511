import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describeOmissions } from './actionMessages';
import {
  type ChangeAction,
  describeCardRule,
  describeReservedEntry,
  describeUnavailability,
  type EntryAction,
  needsAllFilesAccess,
} from './actionRules';
import { hasTransferWarnings } from '../../../components/storage/TransferResultDialog';
import { useServices } from '../../../context/ServicesContext';
import { useTargetCard, useVolume, useVolumes } from '../../../context/VolumeContext';
import type { DeletionResult } from '../../../domain/operations/deleteEntries';
import { filterMovableEntries } from '../../../domain/operations/moveToCard';
import { type DeletionPlan, planDeletion } from '../../../domain/operations/planDeletion';
import type { TransferResult } from '../../../domain/operations/transferEntries';
import type { TransferMode } from '../../../domain/operations/transferFile';
import { removeNestedEntries } from '../../../domain/storage/entryTree';
import { getSelectedEntries, type Selection } from '../../../domain/storage/selection';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import { describeTransfer } from '../../../i18n/describeTransfer';
import type { StorageEntry, Volume } from '../../../ports/fileSystem';
import { applyStorageChanges } from '../../../store/applyStorageChanges';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { showDeletionResult, showError, showMessage } from '../../../store/messageSlice';

type ActionState =
  | { status: 'idle' | 'counting' }
  | { status: 'renaming'; entries: StorageEntry[] }
  | { status: 'creatingDirectory'; parentPath: string }
  | { status: 'moving'; mode: TransferMode; entries: StorageEntry[] }
  | { status: 'movingToCard'; card: Volume; entries: StorageEntry[]; note: string }
  | { status: 'reportingTransfer'; mode: TransferMode; result: TransferResult }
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
  const volumes = useVolumes();
  const { rootPath } = useVolume();
  const targetCard = useTargetCard();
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

  function finishTransfer(mode: TransferMode, result: TransferResult): void {
    if (hasTransferWarnings(result)) {
      finishAction();
      setState({ status: 'reportingTransfer', mode, result });
    } else {
      finishAction(describeTransfer(mode, result));
    }
  }

  async function shareFiles(entries: StorageEntry[]): Promise<void> {
    await sharing
      .shareFiles(entries.map((entry) => entry.path))
      .catch((error) =>
        dispatch(
          showError('shareFiles', error, t`Couldn't share. Check that the files are still there.`),
        ),
      );
  }

  async function prepareDeletion(entries: StorageEntry[], signal: AbortSignal): Promise<void> {
    setState({ status: 'counting' });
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
      finishAction(t`Android doesn't let Sparebyte read or delete what you selected.`);
    } else {
      finishAction(t`What you selected is no longer there.`);
    }
  }

  async function prepareCardMove(
    selectedEntries: StorageEntry[],
    card: Volume,
    signal: AbortSignal,
  ): Promise<void> {
    setState({ status: 'counting' });
    const plan = await planDeletion(fileSystem, selectedEntries, signal);
    const entries = await filterMovableEntries(rootPath, plan.entries);
    if (signal.aborted) {
      return;
    }
    if (entries.length > 0) {
      setState({ status: 'movingToCard', card, entries, note: describeOmissions(plan, entries) });
    } else {
      finishAction(
        plan.entries.some(({ type }) => type === 'file')
          ? describeCardRule()
          : t`There are no files to move.`,
      );
    }
  }

  function startChange(action: ChangeAction, entries: StorageEntry[]): void {
    const keepsReservedDirectories = action === 'copy' || action === 'moveToCard';
    const reservedMessage = keepsReservedDirectories
      ? null
      : describeReservedEntry(volumes, entries);
    if (reservedMessage) {
      dispatch(showMessage(reservedMessage));
    } else if (!hasAllFilesAccess && needsAllFilesAccess(action, entries)) {
      navigation.navigate('AllFilesAccess');
    } else if (action === 'delete') {
      runTask((signal) => prepareDeletion(entries, signal));
    } else if (action === 'rename') {
      setState({ status: 'renaming', entries });
    } else if (action !== 'moveToCard') {
      setState({ status: 'moving', mode: action, entries });
    } else if (targetCard) {
      runTask((signal) => prepareCardMove(entries, targetCard, signal));
    }
  }

  function startDirectoryCreation(parentPath: string): void {
    if (hasAllFilesAccess) {
      setState({ status: 'creatingDirectory', parentPath });
    } else {
      navigation.navigate('AllFilesAccess');
    }
  }

  function startAction(action: EntryAction, selection: Selection): void {
    const entries = removeNestedEntries(getSelectedEntries(selection));
    const unavailableMessage = describeUnavailability(action, selection, rootPath);
    if (unavailableMessage) {
      dispatch(showMessage(unavailableMessage));
    } else if (action === 'share') {
      runTask(() => shareFiles(entries));
    } else if (action === 'compress') {
      navigation.navigate('Compressor', { files: entries });
      clearSelection();
    } else {
      startChange(action, entries);
    }
  }

  return {
    state,
    startAction,
    startDirectoryCreation,
    cancelAction,
    finishAction,
    finishDeletion,
    finishTransfer,
  };
}
