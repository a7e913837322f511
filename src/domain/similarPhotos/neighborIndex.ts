import { estimateSimilarity, isCopy } from './compareFingerprints';
import { getPhotoTimeMs, type Photo } from './photoRanking';
import { appendToGroup } from '../../utils/grouping';

const RETAKE_WINDOW_MS = 60_000;
/** Bounds the work for thousands of photos with one time or one picture. */
const MAX_BUCKET_LENGTH = 128;

/** Eight pixels that are spread over the coarse thumbnail. */
const KEY_PIXEL_INDEXES = [9, 12, 22, 26, 37, 41, 51, 54];
const KEY_STEP = 16;
/** How far such a pixel can differ in a copy. */
const KEY_TOLERANCE = 2;

/** Returns the bucket keys of all coarse thumbnails that are within `tolerance` of this one. */
function listPictureKeys({ fingerprint }: Photo, tolerance: number): number[] {
  let keys = [0];
  for (const pixelIndex of KEY_PIXEL_INDEXES) {
    const value = fingerprint.coarseThumbnail[pixelIndex];
    const lowDigit = Math.floor((value - tolerance) / KEY_STEP);
    const highDigit = Math.floor((value + tolerance) / KEY_STEP);
    const lowKeys = keys.map((key) => key * (256 / KEY_STEP) + lowDigit);
    keys = highDigit === lowDigit ? lowKeys : lowKeys.concat(lowKeys.map((key) => key + 1));
  }
  return keys;
}

function getTimeKey(photo: Photo): number {
  return Math.floor(getPhotoTimeMs(photo) / RETAKE_WINDOW_MS);
}

function readBuckets(buckets: Map<number, Photo[]>, keys: number[]): Photo[] {
  return keys.flatMap((key) => buckets.get(key)?.slice(-MAX_BUCKET_LENGTH) ?? []);
}

/** Finds the few photos that are worth a full comparison, at a cost that is bounded for each. */
export function createNeighborIndex() {
  const photosByPicture = new Map<number, Photo[]>();
  const photosByTime = new Map<number, Photo[]>();

  /** One is enough, because the earlier copies were grouped with it. */
  function findLatestCopy(photo: Photo): Photo | undefined {
    return readBuckets(photosByPicture, listPictureKeys(photo, KEY_TOLERANCE)).findLast(
      (neighbor) => isCopy(photo.fingerprint, neighbor.fingerprint),
    );
  }

  function findPossibleRetakes(photo: Photo): Photo[] {
    const timeKey = getTimeKey(photo);
    const timeMs = getPhotoTimeMs(photo);
    return readBuckets(photosByTime, [timeKey - 1, timeKey, timeKey + 1])
      .filter((neighbor) => Math.abs(getPhotoTimeMs(neighbor) - timeMs) <= RETAKE_WINDOW_MS)
      .map((neighbor) => ({
        neighbor,
        similarity: estimateSimilarity(photo.fingerprint, neighbor.fingerprint),
      }))
      .filter(({ similarity }) => similarity > 0)
      .sort((left, right) => right.similarity - left.similarity)
      .map(({ neighbor }) => neighbor);
  }

  return {
    /** The most alike are first. */
    findNeighbors: (photo: Photo) =>
      [findLatestCopy(photo) ?? [], findPossibleRetakes(photo)].flat(),
    addPhoto(photo: Photo): void {
      appendToGroup(photosByPicture, listPictureKeys(photo, 0)[0], photo);
      appendToGroup(photosByTime, getTimeKey(photo), photo);
    },
  };
}
