import { waitUntil } from './waitUntil';
import { createMediaFixture } from '../../dev/fixture/media';
import { enqueueJobs } from '../../src/domain/compressionQueue/queueCommands';
import { findReadyJobs } from '../../src/domain/compressionQueue/readyJobs';
import { listDescendants } from '../../src/domain/storage/entryTree';
import {
  prepareChosenFiles,
  recoverReplacements,
  runCompressionQueue,
  runReplacement,
} from '../../src/store/compressionQueue';
import { createAppStore } from '../../src/store/createAppStore';
import { refreshStorageAccess, refreshVolumes } from '../../src/store/storageStatusSlice';
import { getRelativePath } from '../../src/utils/paths';
import { MB } from '../../src/utils/units';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFakePermissions } from '../fakes/fakePermissions';
import { createFileEntry } from '../fakes/fileTree';

export const VIDEO_BYTES = 210 * MB;
/** What the Medium preset makes of `VIDEO_BYTES`. */
export const COPY_BYTES = 31_104_000;

export function createVideoEntry(path, sizeBytes = VIDEO_BYTES) {
  return createFileEntry({ path, sizeBytes, ageDays: 400 });
}

/** The services of an in-memory phone whose encoders take no time. */
export function createMediaPhone(entries, { freeBytes = 64_000 * MB, access = 'all' } = {}) {
  const fileSystem = createFakeFileSystem(entries, {
    diskSpace: { totalBytes: 128_000 * MB, freeBytes },
    getAccess: () => access,
  });
  return {
    ...createFakeServices(),
    ...createMediaFixture(fileSystem, 0),
    fileSystem,
    permissions: createFakePermissions(access),
  };
}

/** Makes the encoder stay at 40% of the video `name`. Resolves once it has reached it. */
export function stallEncoder({ mediaCodec }, name) {
  const { encodeVideo } = mediaCodec;
  return new Promise((onStalled) => {
    mediaCodec.encodeVideo = (path, options) => {
      if (!path.endsWith(name)) {
        return encodeVideo(path, options);
      }
      mediaCodec.encodeVideo = encodeVideo;
      options.onProgress(0.4);
      onStalled();
      return new Promise((_resolve, reject) => options.signal.addEventListener('abort', reject));
    };
  });
}

/** Maps the relative path of each file under `rootPath` to its size. A deletion id becomes `*`. */
export async function listFileSizes({ fileSystem }, rootPath = fileSystem.internalVolume.rootPath) {
  const { entries } = await listDescendants(fileSystem, [rootPath]);
  const files = entries.filter(({ type, path }) => type === 'file' && !path.endsWith('.nomedia'));
  const toKey = (path) => getRelativePath(rootPath, path).replace(/(?<=Trash\/)[^/]+/, '*');
  return Object.fromEntries(files.map((file) => [toKey(file.path), file.sizeBytes]));
}

/** Runs the queue's launch sequence without rendering. A second call with `services` is a restart. */
export async function launchQueue(services) {
  const { store, persistor, database, indexStores, jobStore } = createAppStore(services);
  const { dispatch, getState } = store;
  await waitUntil(() => persistor.getState().bootstrapped);
  await dispatch(refreshStorageAccess());
  await dispatch(refreshVolumes());
  await dispatch(recoverReplacements());

  const getJobs = () => jobStore.getState().jobs;
  const listReadyJobs = () => findReadyJobs(services.fileSystem, getJobs());
  const runJobs = (options) =>
    dispatch(runCompressionQueue({ signal: new AbortController().signal, ...options }));

  async function enqueueFiles(files, presetName = 'medium') {
    const chosenFiles = files.map(({ path }) => ({ path, keepOnlyReason: null }));
    const batch = await dispatch(prepareChosenFiles(chosenFiles));
    await enqueueJobs(jobStore, batch.items, presetName);
    return batch;
  }

  return {
    dispatch,
    getState,
    database,
    indexStores,
    jobStore,
    getJobs,
    listStates: () => getJobs().map((job) => job.state),
    listReadyJobs,
    enqueueFiles,
    runJobs,
    async compressFiles(files, presetName) {
      await enqueueFiles(files, presetName);
      await runJobs();
    },
    replaceAll: async (options) => dispatch(runReplacement(await listReadyJobs(), options)),
  };
}
