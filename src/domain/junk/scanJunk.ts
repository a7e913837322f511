import { createScopeResolver } from './directoryScope';
import { findEmptyDirectories } from './emptyDirectories';
import { createJunkCollector, type PackageSource } from './junkFiles';
import type { JunkGroup, JunkItem } from './junkItem';
import { createProtection } from './protection';
import type { StorageIndexStore, WalkResult } from '../storage/storageIndexStore';
import type { WalkProgress } from '../storage/walkStorage';

export interface JunkScanProgress extends WalkProgress {
  junkBytes: number;
}

export interface JunkScanResult extends WalkResult {
  itemsByGroup: Record<JunkGroup, JunkItem[]>;
}

interface JunkScanOptions {
  excludedPaths?: readonly string[];
  signal?: AbortSignal;
  onProgress?: (progress: JunkScanProgress) => void;
}

/**
 * Rebuilds the storage index and collects junk as each directory is listed. A walk that is
 * cancelled or reaches a limit resolves with the junk found so far.
 */
export async function scanJunk(
  indexStore: StorageIndexStore,
  packages: PackageSource,
  { excludedPaths = [], signal, onProgress }: JunkScanOptions = {},
): Promise<JunkScanResult> {
  const getScope = createScopeResolver();
  const protection = createProtection(excludedPaths);
  const collector = createJunkCollector(getScope, protection);
  const { index, outcome } = await indexStore.buildIndex({
    signal,
    onProgress: (progress) => onProgress?.({ ...progress, junkBytes: collector.getTotalBytes() }),
    onDirectory: collector.addDirectory,
  });
  const itemsByGroup = await collector.finishCollection(packages, signal);
  itemsByGroup.emptyDir = await findEmptyDirectories(index, getScope, protection);
  return { index, outcome, itemsByGroup };
}
