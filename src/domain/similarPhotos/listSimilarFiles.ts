import { areSimilar } from './compareFingerprints';
import type { PhotoGroup } from './photoGrouper';
import { findAdvantage, findBestPhoto, type Photo } from './photoRanking';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { createProtection } from '../junk/protection';
import type { KeptCopies } from '../keptCopies/findKeptCopies';
import { findFilesWithSizes } from '../storage/indexQueries';
import type { StorageIndex } from '../storage/storageIndex';
import type { KeepReason, SuggestedFile } from '../suggestions/suggestion';

export interface SimilarPhotoCandidates {
  /** They may come from an earlier index. */
  groups: readonly PhotoGroup[];
  /** The photos that the user keeps instead of the best of their groups. */
  chosenPaths: readonly string[];
  excludedPaths: readonly string[];
}

function hasEqualSizedPhoto(photo: Photo, photos: PhotoGroup): boolean {
  return photos.some((other) => other !== photo && other.file.sizeBytes === photo.file.sizeBytes);
}

/** Lists, for each group with a photo to offer, the photo that stays and then those that may go. */
export async function listSimilarFiles(
  index: StorageIndex,
  { groups, chosenPaths, excludedPaths }: SimilarPhotoCandidates,
  keptCopies: KeptCopies,
  signal?: AbortSignal,
): Promise<SuggestedFile[]> {
  const slicer = createTimeSlicer(signal);
  const sizes = new Set<number>();
  await slicer.forEach(groups, (photos) => photos.forEach(({ file }) => sizes.add(file.sizeBytes)));
  const indexedPaths = new Set<string>();
  await slicer.forEach(await findFilesWithSizes(index, sizes, signal), ({ path }) =>
    indexedPaths.add(path),
  );
  const { isExcludedPath } = createProtection(excludedPaths);
  const chosenPathSet = new Set(chosenPaths);

  /** Without its best photo, a group holds only those that resemble the next best. */
  async function updateGroup(group: PhotoGroup): Promise<PhotoGroup> {
    const photos = group.filter(
      ({ file }) => indexedPaths.has(file.path) && !isExcludedPath(file.path),
    );
    if (photos.length === 0 || photos[0] === group[0]) {
      return photos;
    }
    const bestPhoto = findBestPhoto(photos);
    const members = [bestPhoto];
    for (const photo of photos) {
      await slicer.yieldIfExpired();
      if (photo !== bestPhoto && areSimilar(bestPhoto.fingerprint, photo.fingerprint)) {
        members.push(photo);
      }
    }
    return members;
  }

  function listFiles(photos: PhotoGroup): SuggestedFile[] {
    const keptPhoto = photos.find(({ file }) => chosenPathSet.has(file.path)) ?? photos[0];
    // Photos of equal size are probably identical, and only Duplicates may offer those.
    const extraPhotos = photos.filter(
      (photo) =>
        photo !== keptPhoto &&
        !keptCopies.paths.has(photo.file.path) &&
        !hasEqualSizedPhoto(photo, photos),
    );
    if (extraPhotos.length === 0) {
      return [];
    }
    const keepReason: KeepReason | undefined =
      keptPhoto === photos[0] ? findAdvantage(keptPhoto, findBestPhoto(extraPhotos)) : 'choice';
    return [keptPhoto, ...extraPhotos].map(({ file }) => ({
      ...file,
      keptCopy: keptPhoto.file,
      keepReason,
      isSimilar: true,
    }));
  }

  const files: SuggestedFile[] = [];
  for (const group of groups) {
    files.push(...listFiles(await updateGroup(group)));
    await slicer.yieldIfExpired();
  }
  return files;
}
