import { createStorageIndex, type StorageIndex } from './storageIndex';
import { type WalkOptions, type WalkOutcome, type WalkProgress, walkStorage } from './walkStorage';
import type { FileSystemPort } from '../../ports/fileSystem';
import type { Unsubscribe } from '../../ports/lifecycle';

export interface WalkResult {
  index: StorageIndex;
  outcome: WalkOutcome;
}

/** `index` is a new object after every change, so it is a valid memoization key. */
export type StorageIndexState =
  | { status: 'absent' }
  | { status: 'scanning'; index: StorageIndex; progress: WalkProgress }
  | ({ status: 'ready' } & WalkResult)
  | { status: 'failed' };

/** Holds the one index that all tools share. It is too large for Redux. */
export interface StorageIndexStore {
  getState(): StorageIndexState;
  subscribe(listener: () => void): Unsubscribe;
  /** Walks afresh, in place of any walk in progress. Rejects if the root is unreadable. */
  buildIndex(options?: WalkOptions): Promise<WalkResult>;
  /** Starts `buildIndex` unless a walk is running. The result, or the failure, appears in the state. */
  startScan(): void;
  /** Calls `startScan` unless a walk has run to its end. */
  ensureIndex(): void;
  /** Applies a function of indexUpdates.ts to the index, if there is one. */
  updateIndex(update: (index: StorageIndex) => void): void;
  /** Stops any walk in progress and discards the index. */
  discardIndex(): void;
}

export function createStorageIndexStore(
  fileSystem: Pick<FileSystemPort, 'rootPath' | 'listDirectory'>,
): StorageIndexStore {
  const listeners = new Set<() => void>();
  let state: StorageIndexState = { status: 'absent' };
  let currentWalk: AbortController | null = null;

  function setState(nextState: StorageIndexState): void {
    state = 'index' in nextState ? { ...nextState, index: { ...nextState.index } } : nextState;
    listeners.forEach((listener) => listener());
  }

  async function buildIndex(options: WalkOptions = {}): Promise<WalkResult> {
    const walk = new AbortController();
    options.signal?.addEventListener('abort', () => walk.abort());
    currentWalk?.abort();
    currentWalk = walk;

    function publishState(nextState: StorageIndexState): void {
      if (currentWalk === walk) {
        setState(nextState);
      }
    }

    const index = createStorageIndex(fileSystem.rootPath);
    const initialProgress = { fraction: 0, currentPath: fileSystem.rootPath };
    publishState({ status: 'scanning', index, progress: initialProgress });
    try {
      const outcome = await walkStorage(fileSystem, index, {
        signal: walk.signal,
        onDirectory: options.onDirectory,
        onProgress(progress) {
          publishState({ status: 'scanning', index, progress });
          options.onProgress?.(progress);
        },
      });
      publishState({ status: 'ready', index, outcome });
      return { index, outcome };
    } catch (error) {
      publishState({ status: 'failed' });
      throw error;
    }
  }

  function startScan(): void {
    const isWalking = state.status === 'scanning' && !currentWalk?.signal.aborted;
    if (!isWalking) {
      buildIndex().catch(() => undefined);
    }
  }

  return {
    buildIndex,
    startScan,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    ensureIndex() {
      const isFinished = state.status === 'ready' && state.outcome !== 'cancelled';
      if (!isFinished) {
        startScan();
      }
    },
    updateIndex(update) {
      if ('index' in state) {
        update(state.index);
        setState(state);
      }
    },
    discardIndex() {
      currentWalk?.abort();
      currentWalk = null;
      setState({ status: 'absent' });
    },
  };
}
