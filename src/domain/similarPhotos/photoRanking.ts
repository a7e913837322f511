import { isCopy } from './compareFingerprints';
import type { Fingerprint } from './fingerprint';
import type { StorageEntry } from '../../ports/fileSystem';
import type { FileLocation } from '../suggestions/locations';

/** Recompression alone changes the sharpness by less than this factor. */
const SIGNIFICANT_RATIO = 1.2;

export interface Photo {
  file: StorageEntry;
  location: FileLocation;
  fingerprint: Fingerprint;
}

export type Advantage = 'original' | 'resolution' | 'sharpness' | 'fileSize';

interface Criterion {
  advantage: Advantage;
  /** Positive if `left` is better, and 0 if the criterion does not decide. */
  compare(left: Photo, right: Photo): number;
}

/** Returns 0 unless one value exceeds the other by `SIGNIFICANT_RATIO`. */
function compareRoughly(left: number, right: number): number {
  return Math.max(left, right) > SIGNIFICANT_RATIO * Math.min(left, right) ? left - right : 0;
}

function getOriginRank({ fingerprint, location }: Photo): number {
  if (fingerprint.captureMs !== null) {
    return 2;
  }
  return location === 'appInbox' ? 0 : 1;
}

/** The first criterion that tells two photos apart decides. */
const CRITERIA: Criterion[] = [
  { advantage: 'original', compare: (left, right) => getOriginRank(left) - getOriginRank(right) },
  {
    advantage: 'resolution',
    compare: ({ fingerprint: left }, { fingerprint: right }) =>
      compareRoughly(left.width * left.height, right.width * right.height),
  },
  {
    advantage: 'original',
    compare: (left, right) =>
      Number(left.location === 'camera') - Number(right.location === 'camera'),
  },
  {
    advantage: 'sharpness',
    compare: ({ fingerprint: left }, { fingerprint: right }) =>
      left.captureMs === right.captureMs && isCopy(left, right)
        ? compareRoughly(left.sharpness, right.sharpness)
        : left.sharpness - right.sharpness,
  },
  { advantage: 'fileSize', compare: (left, right) => left.file.sizeBytes - right.file.sizeBytes },
  { advantage: 'original', compare: (left, right) => right.file.modifiedMs - left.file.modifiedMs },
];

/** Returns what makes `photo` better than `otherPhoto`, if it is. */
export function findAdvantage(photo: Photo, otherPhoto: Photo): Advantage | undefined {
  const criterion = CRITERIA.find(({ compare }) => compare(photo, otherPhoto) !== 0);
  return criterion && criterion.compare(photo, otherPhoto) > 0 ? criterion.advantage : undefined;
}

export function findBestPhoto(photos: readonly Photo[]): Photo {
  return photos.reduce((best, photo) => (findAdvantage(photo, best) ? photo : best));
}

export function getPhotoTimeMs({ fingerprint, file }: Photo): number {
  return fingerprint.captureMs ?? file.modifiedMs;
}
