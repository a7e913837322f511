import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { compressBatch } from '../../domain/media/compressBatch';
import type { CompressionJob, PreparedBatch } from '../../domain/media/compressionJob';
import { type MediaSelection, prepareBatch } from '../../domain/media/prepareBatch';
import { MAX_COMPRESSION_ITEM_COUNT, type PresetName } from '../../domain/media/presets';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useIndexStore } from '../../hooks/useStorageIndex';
import { applyStorageChanges } from '../../store/applyStorageChanges';
import { useAppDispatch } from '../../store/hooks';
import { refreshDiskSpace } from '../../store/storageStatusSlice';
import { createErrorHandler } from '../../utils/errors';

export type SelectionError = 'tooManyItems' | 'pickerFailed';

type CompressorState =
  | { status: 'choosing'; error?: SelectionError }
  | { status: 'preparing' }
  | { status: 'ready'; batch: PreparedBatch }
  | { status: 'running'; jobs: CompressionJob[] }
  | { status: 'finished'; batch: PreparedBatch; jobs: CompressionJob[] };

function createInitialState(paths: string[]): CompressorState {
  if (paths.length > MAX_COMPRESSION_ITEM_COUNT) {
    return { status: 'choosing', error: 'tooManyItems' };
  }
  return { status: paths.length > 0 ? 'preparing' : 'choosing' };
}

/** `initialPaths` are files of shared storage. Without any, the user picks the media. */
export function useCompressor(initialPaths: string[]) {
  const services = useServices();
  const indexStore = useIndexStore();
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState(() => createInitialState(initialPaths));

  async function prepareSelection(selection: MediaSelection, signal: AbortSignal): Promise<void> {
    setState({ status: 'ready', batch: await prepareBatch(services, selection, signal) });
  }

  async function deletePickedCopies(): Promise<void> {
    await services.mediaFiles.deletePickedFiles([]).catch(createErrorHandler('deletePickedFiles'));
    await dispatch(refreshDiskSpace());
  }

  function pickMedia(): void {
    const previousState = state;
    runTask(async (signal) => {
      setState({ status: 'preparing' });
      // Only a fresh and complete index shows that a picked item has exactly one original.
      const indexing = indexStore
        .buildIndex({ signal })
        .then(
          ({ index, outcome }) => (outcome === 'complete' ? index : null),
          createErrorHandler('findOriginals', null),
        );
      const paths = await services.mediaLibrary
        .pickMedia(MAX_COMPRESSION_ITEM_COUNT)
        .catch(createErrorHandler('pickMedia', null));
      if (paths === null || signal.aborted) {
        await deletePickedCopies();
        setState({ status: 'choosing', error: 'pickerFailed' });
      } else if (paths.length === 0) {
        setState(previousState);
      } else {
        await prepareSelection({ origin: 'picker', paths, index: await indexing }, signal);
      }
    });
  }

  function startBatch(batch: PreparedBatch, presetName: PresetName): void {
    runTask(async (signal) => {
      const jobs = await compressBatch(services, batch.inputs, {
        presetName,
        signal,
        onProgress: (currentJobs) => setState({ status: 'running', jobs: currentJobs }),
      });
      const doneJobs = jobs.filter((job) => job.state === 'done');
      await dispatch(
        applyStorageChanges(doneJobs.map((job) => ({ type: 'added', entry: job.output }))),
      );
      setState({ status: 'finished', batch, jobs });
    });
  }

  function reopenBatch(batch: PreparedBatch): void {
    setState({ status: 'ready', batch });
  }

  const handleMount = useEffectEvent(() => {
    if (state.status === 'preparing') {
      runTask((signal) => prepareSelection({ origin: 'storage', paths: initialPaths }, signal));
    }
  });
  const handleUnmount = useEffectEvent(deletePickedCopies);

  useEffect(() => {
    handleMount();
    return () => {
      handleUnmount();
    };
  }, []);

  return { state, pickMedia, startBatch, cancelBatch: abortTask, reopenBatch };
}
