import { areSimilar } from './compareFingerprints';
import { createNeighborIndex } from './neighborIndex';
import { findBestPhoto, type Photo } from './photoRanking';
import type { TimeSlicer } from '../../utils/timeSlicer';

export const MAX_GROUP_LENGTH = 100;
/** How many groups one new photo is compared with. */
const MAX_COMPARISON_COUNT = 3;

/** The best photo, then photos that are each similar to it. */
export type PhotoGroup = readonly Photo[];

interface GroupRecord {
  photos: PhotoGroup;
  /** The position of its earliest photo in the order of addition. */
  sequenceIndex: number;
}

/** Groups photos one at a time, so that the groups are valid at any point of a search. */
export function createPhotoGrouper(slicer: TimeSlicer) {
  const neighborIndex = createNeighborIndex();
  const recordsByPhoto = new Map<Photo, GroupRecord>();
  const multiPhotoRecords = new Set<GroupRecord>();
  let cachedGroups: PhotoGroup[] | null = null;

  async function checkSimilarity(bestPhoto: Photo, photo: Photo): Promise<boolean> {
    await slicer.yieldIfExpired();
    return areSimilar(bestPhoto.fingerprint, photo.fingerprint);
  }

  async function findMatchingRecords(photo: Photo): Promise<GroupRecord[]> {
    const neighbors = neighborIndex.findNeighbors(photo);
    const records = [...new Set(neighbors.flatMap((other) => recordsByPhoto.get(other) ?? []))]
      .filter(({ photos }) => photos.length < MAX_GROUP_LENGTH)
      .slice(0, MAX_COMPARISON_COUNT);
    const matches: GroupRecord[] = [];
    let photoCount = 1;
    for (const record of records) {
      const hasCapacity = photoCount + record.photos.length <= MAX_GROUP_LENGTH;
      if (hasCapacity && (await checkSimilarity(record.photos[0], photo))) {
        matches.push(record);
        photoCount += record.photos.length;
      }
    }
    return matches;
  }

  function saveRecord(record: GroupRecord): void {
    record.photos.forEach((photo) => recordsByPhoto.set(photo, record));
    if (record.photos.length > 1) {
      multiPhotoRecords.add(record);
    }
  }

  /** Merges `newPhoto` with the groups that it matches. Those unlike the new best form new groups. */
  async function addPhoto(newPhoto: Photo): Promise<void> {
    const matches = await findMatchingRecords(newPhoto);
    const sequenceIndexes = matches.map((record) => record.sequenceIndex);
    const sequenceIndex = Math.min(recordsByPhoto.size, ...sequenceIndexes);
    const isKnownMatch = (bestPhoto: Photo, photo: Photo) =>
      matches.some(
        ({ photos }) => photos[0] === bestPhoto && (photo === newPhoto || photos.includes(photo)),
      );

    let remainingPhotos = matches.flatMap(({ photos }) => photos).concat(newPhoto);
    let bestCandidates = matches.map(({ photos }) => photos[0]).concat(newPhoto);
    while (remainingPhotos.length > 0) {
      const bestPhoto = findBestPhoto(bestCandidates);
      const otherPhotos = remainingPhotos.filter((photo) => photo !== bestPhoto);
      const photos = [bestPhoto];
      remainingPhotos = [];
      for (const photo of otherPhotos) {
        const isMember =
          isKnownMatch(bestPhoto, photo) ||
          isKnownMatch(photo, bestPhoto) ||
          (await checkSimilarity(bestPhoto, photo));
        (isMember ? photos : remainingPhotos).push(photo);
      }
      saveRecord({ photos, sequenceIndex });
      bestCandidates = remainingPhotos;
    }
    matches.forEach((record) => multiPhotoRecords.delete(record));
    if (matches.length > 0) {
      cachedGroups = null;
    }
    neighborIndex.addPhoto(newPhoto);
    await slicer.yieldIfExpired();
  }

  /** Returns the groups of two or more, in the order of addition: one array until they change. */
  function listGroups(): PhotoGroup[] {
    cachedGroups ??= [...multiPhotoRecords]
      .sort((left, right) => left.sequenceIndex - right.sequenceIndex)
      .map(({ photos }) => photos);
    return cachedGroups;
  }

  return { addPhoto, listGroups };
}
