import type { StorageChange } from './storageChange';
import { createStorageIndex, type StorageIndex } from './storageIndex';
import { createNextVersion, updateIndex } from './updateIndex';
import { type WalkOptions, type WalkOutcome, type WalkProgress, walkStorage } from './walkStorage';
import type { FileSystemPort, Volume } from '../../ports/fileSystem';
import type { Unsubscribe } from '../../ports/lifecycle';
import { createErrorHandler } from '../../utils/errors';
import { MB } from '../../utils/units';

/** Apps' private caches make the free space drift by less than this between two visits. */
const MAX_UNEXPLAINED_BYTES = 20 * MB;
/** Bounds how long a change that leaves the free space as it was, such as a move, stays unseen. */
const MAX_INDEX_AGE_MS = 10 * 60 * 1000;

export interface WalkResult {
  index: StorageIndex;
  outcome: WalkOutcome;
}

interface FinishedWalk extends WalkResult {
  finishedMs: number;
  /** The result of `measureAccountedBytes` at `finishedMs`. */
  accountedBytes: number;
}

/**
 * `index` is a new object after every change, so it is a valid memoization key. While `scanning` it
 * is the index that is filling; while `updating` it is the result of the previous walk.
 */
export type StorageIndexState =
  | { status: 'absent' }
  | { status: 'scanning' | 'updating'; index: StorageIndex; progress: WalkProgress }
  | ({ status: 'ready' } & WalkResult)
  | { status: 'failed' };

/** Holds the index of one volume, which all tools share. It is too large for Redux. */
export interface StorageIndexStore {
  getState(): StorageIndexState;
  subscribe(listener: () => void): Unsubscribe;
  /** Walks afresh, in place of any walk in progress. Rejects if the root is unreadable. */
  buildIndex(options?: WalkOptions): Promise<WalkResult>;
  /** Starts `buildIndex` unless a walk is running. The result, or the failure, appears in the state. */
  startScan(): void;
  /** Calls `startScan` unless a walk has run to its end and its result is still current. */
  ensureIndex(): Promise<void>;
  /** Only `applyStorageChanges` calls this. It is also correct while a walk is running. */
  applyChanges(changes: readonly StorageChange[]): Promise<void>;
  /** Stops any walk in progress and discards the index. */
  discardIndex(): void;
}

export function isWalking(state: StorageIndexState): boolean {
  return state.status === 'scanning' || state.status === 'updating';
}

/** The result of the latest walk that has ended, also while another one runs. */
export function getFinishedIndex(state: StorageIndexState): StorageIndex | null {
  return state.status === 'ready' || state.status === 'updating' ? state.index : null;
}

export function createStorageIndexStore(
  fileSystem: Pick<FileSystemPort, 'getDiskSpace' | 'listDirectory'>,
  volume: Volume,
): StorageIndexStore {
  const listeners = new Set<() => void>();
  let state: StorageIndexState = { status: 'absent' };
  let runningWalk: { controller: AbortController; index: StorageIndex } | null = null;
  let finishedWalk: FinishedWalk | null = null;

  function setState(nextState: StorageIndexState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  /** The app's own operations keep this sum constant, so it changes only through other apps. */
  async function measureAccountedBytes(index: StorageIndex): Promise<number> {
    const diskSpace = await fileSystem
      .getDiskSpace(volume)
      .catch(createErrorHandler('getDiskSpace'));
    return (diskSpace?.freeBytes ?? 0) + index.root.totalBytes + index.trashedBytes;
  }

  async function buildIndex({ signal, ...options }: WalkOptions = {}): Promise<WalkResult> {
    const index = createStorageIndex(volume.rootPath);
    const walk = { controller: new AbortController(), index };
    signal?.addEventListener('abort', () => walk.controller.abort());
    runningWalk?.controller.abort();
    runningWalk = walk;
    if (finishedWalk?.outcome === 'cancelled') {
      finishedWalk = null;
    }

    function publishProgress(progress: WalkProgress): void {
      if (runningWalk === walk) {
        setState(
          finishedWalk && 'index' in state
            ? { status: 'updating', index: state.index, progress }
            : { status: 'scanning', index: { ...index }, progress },
        );
      }
    }

    function endWalk(finalState: StorageIndexState, result: FinishedWalk | null): void {
      if (runningWalk === walk) {
        runningWalk = null;
        finishedWalk = result;
        setState(finalState);
      }
    }

    publishProgress({ fraction: 0, currentPath: volume.rootPath });
    try {
      const outcome = await walkStorage(fileSystem, index, [index.root], {
        ...options,
        signal: walk.controller.signal,
        onProgress(progress) {
          publishProgress(progress);
          options.onProgress?.(progress);
        },
      });
      const accountedBytes = await measureAccountedBytes(index);
      const result = { index, outcome, finishedMs: Date.now(), accountedBytes };
      endWalk({ status: 'ready', index, outcome }, result);
      return { index, outcome };
    } catch (error) {
      endWalk({ status: 'failed' }, null);
      throw error;
    }
  }

  function startScan(): void {
    if (!runningWalk || runningWalk.controller.signal.aborted) {
      buildIndex().catch(createErrorHandler('buildIndex'));
    }
  }

  async function checkIsCurrent(walk: FinishedWalk): Promise<boolean> {
    const unexplainedBytes = (await measureAccountedBytes(walk.index)) - walk.accountedBytes;
    // The wall clock, because the monotonic one stops while the phone sleeps.
    const ageMs = Date.now() - walk.finishedMs;
    return Math.abs(unexplainedBytes) < MAX_UNEXPLAINED_BYTES && Math.abs(ageMs) < MAX_INDEX_AGE_MS;
  }

  return {
    buildIndex,
    startScan,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async ensureIndex() {
      const isCancelled =
        runningWalk?.controller.signal.aborted || finishedWalk?.outcome === 'cancelled';
      if (!finishedWalk || isCancelled || !(await checkIsCurrent(finishedWalk))) {
        startScan();
      }
    },
    async applyChanges(changes) {
      const updates = [finishedWalk, runningWalk].map(
        (walk) => walk && updateIndex(fileSystem, walk.index, changes),
      );
      const hasChanged = (await Promise.all(updates)).includes(true);
      if (hasChanged && 'index' in state) {
        setState({ ...state, index: createNextVersion(state.index, changes) });
      }
    },
    discardIndex() {
      runningWalk?.controller.abort();
      runningWalk = null;
      finishedWalk = null;
      setState({ status: 'absent' });
    },
  };
}

/** The index store of each volume, created on first use. */
export interface IndexStores {
  getStore(volume: Volume): StorageIndexStore;
  listStores(): StorageIndexStore[];
}

export function createIndexStores(fileSystem: FileSystemPort): IndexStores {
  const storesByRootPath = new Map<string, StorageIndexStore>();
  return {
    getStore(volume) {
      const store =
        storesByRootPath.get(volume.rootPath) ?? createStorageIndexStore(fileSystem, volume);
      storesByRootPath.set(volume.rootPath, store);
      return store;
    },
    listStores: () => [...storesByRootPath.values()],
  };
}
