import type { Database } from '../../src/domain/database/database';
import { findSimilarPhotos } from '../../src/domain/similarPhotos/findSimilarPhotos';
import type { StorageIndex } from '../../src/domain/storage/storageIndex';

export async function createSimilarReport(database: Database, index: StorageIndex) {
  // Loading sharp would slow down every other use of the command.
  const { nodePhotoPixels } = await import('../../test/fakes/nodePhotoPixels');
  const result = await findSimilarPhotos({ photoPixels: nodePhotoPixels, database }, index);
  return {
    similarGroups: result.groups.map((photos) => photos.map(({ file }) => file.path)),
    decodedPhotoCount: result.decodedCount,
    skippedPhotoCount: result.skippedCount,
  };
}
