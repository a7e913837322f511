import type { StorageEntry } from '../../ports/fileSystem';
import type { MediaCodecPort } from '../../ports/mediaCodec';
import { forEachConcurrently } from '../../utils/concurrency';
import { MB } from '../../utils/units';
import { estimateVideoBytes } from '../media/estimateSize';
import { readVideoProperties } from '../media/readVideoProperties';
import { getVersionKey } from '../storage/storageIndex';

const MIN_VIDEO_BYTES = 100 * MB;
const MIN_SAVED_FRACTION = 0.3;
const PROBE_CONCURRENCY = 4;

export interface VideoSavingsOptions {
  mediaCodec: Pick<MediaCodecPort, 'probeVideo'>;
  /** Keeps each video's estimated saving between calls. */
  savingsCache: Map<string, number>;
  signal?: AbortSignal;
}

/** Maps the videos among `files` that are worth compressing to their estimated saving in bytes. */
export async function estimateVideoSavings(
  files: StorageEntry[],
  { mediaCodec, savingsCache, signal }: VideoSavingsOptions,
): Promise<Map<StorageEntry, number>> {
  async function estimateSavedBytes({ path, sizeBytes }: StorageEntry): Promise<number> {
    const properties = await readVideoProperties(mediaCodec, path);
    return properties ? sizeBytes - estimateVideoBytes({ ...properties, sizeBytes }, 'medium') : 0;
  }

  const savings = new Map<StorageEntry, number>();
  const candidates = files.filter((file) => file.sizeBytes >= MIN_VIDEO_BYTES);
  await forEachConcurrently(
    candidates,
    { concurrency: PROBE_CONCURRENCY, signal },
    async (file) => {
      const cacheKey = getVersionKey(file);
      const savedBytes = savingsCache.get(cacheKey) ?? (await estimateSavedBytes(file));
      savingsCache.set(cacheKey, savedBytes);
      if (savedBytes >= file.sizeBytes * MIN_SAVED_FRACTION) {
        savings.set(file, savedBytes);
      }
    },
  );
  return savings;
}
