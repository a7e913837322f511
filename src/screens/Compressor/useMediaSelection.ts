import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIndexStores } from '../../context/StorageIndexContext';
import { useVolumes } from '../../context/VolumeContext';
import type { ChosenFile, PreparedBatch } from '../../domain/compressionQueue/prepareBatch';
import { resolvePickedFile } from '../../domain/compressionQueue/resolvePickedFile';
import { MAX_PICKED_ITEM_COUNT } from '../../domain/media/presets';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { StorageEntry } from '../../ports/fileSystem';
import { deleteUnusedPickedCopies, prepareChosenFiles } from '../../store/compressionQueue';
import { useAppDispatch } from '../../store/hooks';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';

type MediaSelection =
  | { status: 'none' }
  | { status: 'pickerFailed' }
  | { status: 'preparing' }
  | { status: 'ready'; batch: PreparedBatch };

/** The files that are chosen but not yet queued. `initialFiles` are files of shared storage. */
export function useMediaSelection(initialFiles: readonly StorageEntry[]) {
  const services = useServices();
  const indexStores = useIndexStores();
  const volumes = useVolumes();
  const dispatch = useAppDispatch();
  const { runTask } = useExclusiveTask();
  const [selection, setSelection] = useState<MediaSelection>({
    status: initialFiles.length > 0 ? 'preparing' : 'none',
  });

  async function prepareFiles(files: ChosenFile[], signal: AbortSignal): Promise<void> {
    setSelection({ status: 'ready', batch: await dispatch(prepareChosenFiles(files, signal)) });
  }

  /** Only fresh and complete indexes show that a picked item has exactly one original. */
  async function buildIndexes(signal: AbortSignal): Promise<StorageIndex[]> {
    const walks = await Promise.all(
      volumes.map((volume) => indexStores.getStore(volume).buildIndex({ signal })),
    );
    return walks.every(({ outcome }) => outcome === 'complete')
      ? walks.map(({ index }) => index)
      : [];
  }

  function pickMedia(): void {
    const previousSelection = selection;
    runTask(async (signal) => {
      setSelection({ status: 'preparing' });
      const indexing = buildIndexes(signal).catch(createErrorHandler('findOriginals', []));
      const paths = await services.mediaLibrary
        .pickMedia(MAX_PICKED_ITEM_COUNT)
        .catch(createErrorHandler('pickMedia', null));
      if (paths === null || signal.aborted) {
        await dispatch(deleteUnusedPickedCopies());
        setSelection({ status: 'pickerFailed' });
      } else if (paths.length === 0) {
        setSelection(previousSelection);
      } else {
        const files: ChosenFile[] = [];
        await forEachConcurrently(paths, { concurrency: 1, signal }, async (path) => {
          files.push(await resolvePickedFile(services, await indexing, path));
        });
        await prepareFiles(files, signal);
      }
    });
  }

  function chooseFiles(files: ChosenFile[]): void {
    setSelection({ status: 'preparing' });
    runTask((signal) => prepareFiles(files, signal));
  }

  const prepareInitialFiles = useEffectEvent(() => {
    if (initialFiles.length > 0) {
      const files = initialFiles.map((entry) => ({
        path: entry.path,
        entry,
        keepOnlyReason: null,
      }));
      runTask((signal) => prepareFiles(files, signal));
    }
  });
  useEffect(() => prepareInitialFiles(), []);

  const clearSelection = () => setSelection({ status: 'none' });
  return { selection, pickMedia, chooseFiles, clearSelection };
}
