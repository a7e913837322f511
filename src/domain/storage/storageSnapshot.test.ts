import { createStorageSnapshot } from './storageSnapshot';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';

async function createSnapshot(sizesByPath, largeFileBytes = 1, trashBytes = 0) {
  const files = Object.entries(sizesByPath).map(([path, sizeBytes]) =>
    createFileEntry({ path, sizeBytes }),
  );
  const index = await buildIndex(createFakeFileSystem(files));
  return createStorageSnapshot(
    index,
    { totalBytes: 1000, freeBytes: 900 },
    largeFileBytes,
    trashBytes,
  );
}

describe('createStorageSnapshot', () => {
  it('does not count the trash as System/apps', async () => {
    const snapshot = await createSnapshot({ 'a.jpg': 10, 'Sparebyte Trash/b.jpg': 30 }, 1, 30);

    expect(snapshot.byCategory).toMatchObject({ images: 10, system: 60 });
  });

  it('splits the used space into the eight categories', async () => {
    const snapshot = await createSnapshot({
      'a.JPG': 1,
      'a.mp4': 2,
      'a.opus': 3,
      'a.pdf': 4,
      'a.apk': 5,
      'a.tar.gz': 6,
      jpg: 7,
    });

    expect(snapshot.byCategory).toEqual({
      images: 1,
      videos: 2,
      audio: 3,
      documents: 4,
      apks: 5,
      archives: 6,
      other: 7,
      system: 72,
    });
  });

  it('gives system 0 bytes when the files exceed the used space', async () => {
    expect((await createSnapshot({ 'sparse.bin': 5000 })).byCategory.system).toBe(0);
  });

  it('includes a file whose size equals the threshold', async () => {
    const snapshot = await createSnapshot({ small: 9, exact: 10 }, 10);

    expect(snapshot.largest).toMatchObject([{ sizeBytes: 10 }]);
  });

  it('keeps the 50 largest files in descending order', async () => {
    const shuffledSizes = Array.from({ length: 300 }, (_, index) => ((index * 7) % 300) + 1);

    const snapshot = await createSnapshot({ ...shuffledSizes });

    const expectedSizes = Array.from({ length: 50 }, (_, index) => 300 - index);
    expect(snapshot.largest.map((file) => file.sizeBytes)).toEqual(expectedSizes);
  });
});
