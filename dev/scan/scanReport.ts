import { randomUUID } from 'node:crypto';

import { JUNK_REASONS } from './junkReasons';
import type { JunkScanResult } from '../../src/domain/junk/scanJunk';
import { sumSizes } from '../../src/domain/storage/storageIndex';
import {
  createStorageSnapshot,
  DEFAULT_LARGE_FILE_MB,
} from '../../src/domain/storage/storageSnapshot';
import type { DiskSpace, StorageEntry } from '../../src/ports/fileSystem';
import { MB } from '../../src/utils/units';

function formatEntry({ path, sizeBytes, modifiedMs }: StorageEntry) {
  return { path, sizeBytes, modifiedAt: new Date(modifiedMs).toISOString() };
}

/** Converts a scan to the JSON format that docs/scan-command.md describes. */
export function createScanReport(
  scan: JunkScanResult,
  diskSpace: DiskSpace,
  trashBytes: number,
  startedAt: string,
) {
  const finishedAt = new Date().toISOString();
  const items = Object.values(scan.itemsByGroup)
    .flat()
    .sort((left, right) => (left.path < right.path ? -1 : 1));
  const snapshot = createStorageSnapshot(
    scan.index,
    diskSpace,
    DEFAULT_LARGE_FILE_MB * MB,
    trashBytes,
  );
  return {
    scanResult: {
      id: randomUUID(),
      startedAt,
      finishedAt,
      state: scan.outcome === 'complete' ? 'done' : 'cancelled',
      items: items.map((item) => ({
        ...formatEntry(item),
        group: item.group,
        selected: item.selected,
        reason: JUNK_REASONS[item.reason],
      })),
      totalBytes: sumSizes(items),
    },
    snapshot: {
      at: finishedAt,
      ...diskSpace,
      byCategory: snapshot.byCategory,
      trashBytes,
      largest: snapshot.largest.map(formatEntry),
    },
  };
}
