import type { StorageEntry } from '../../ports/fileSystem';
import type { MediaCodecPort } from '../../ports/mediaCodec';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';
import { getBaseName, getExtension } from '../../utils/paths';
import { MB } from '../../utils/units';
import { estimateVideoBytes } from '../media/estimateSize';
import { getVersionKey } from '../storage/storageIndex';

const MIN_VIDEO_BYTES = 100 * MB;
const MIN_SAVED_FRACTION = 0.3;
const PROBE_CONCURRENCY = 4;
/** The containers whose tracks can be validated after compression. */
const COMPRESSIBLE_EXTENSIONS = ['mp4', 'm4v', 'mov', '3gp', '3gpp', '3g2'];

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
    const properties = await mediaCodec.probeVideo(path).catch(createErrorHandler('probeVideo'));
    return properties ? sizeBytes - estimateVideoBytes({ ...properties, sizeBytes }, 'medium') : 0;
  }

  const savings = new Map<StorageEntry, number>();
  const candidates = files.filter(
    ({ path, sizeBytes }) =>
      sizeBytes >= MIN_VIDEO_BYTES &&
      COMPRESSIBLE_EXTENSIONS.includes(getExtension(getBaseName(path))),
  );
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
