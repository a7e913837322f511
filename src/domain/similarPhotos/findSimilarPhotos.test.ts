import { findSimilarPhotos, MAX_PHOTO_BYTES } from './findSimilarPhotos';
import { createFingerprint, PIXEL_REQUEST } from './fingerprint';
import { createPhotoGrouper, MAX_GROUP_LENGTH } from './photoGrouper';
import { createCodedError } from '../../../test/fakes/codedError';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { renderFakePhoto } from '../../../test/fakes/fakePhotoPixels';
import { ROOT_PATH, toAbsolutePath } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';
import { createPhotoLibrary } from '../../../test/support/photoLibrary';
import { getRelativePath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { createDatabase } from '../database/database';
import { clearFileCaches, moveCachedFiles } from '../database/fileCache';

const NOON = '2026:03:01 12:00:00';
const SECONDS_LATER = '2026:03:01 12:00:04';
const BURST = {
  'DCIM/Camera/1.jpg': { sceneSeed: 1, captureTime: NOON, isBlurred: true },
  'DCIM/Camera/2.jpg': { sceneSeed: 1, captureTime: SECONDS_LATER, shiftX: 0.05, gain: 0.8 },
};
const BURST_GROUP = ['DCIM/Camera/2.jpg', 'DCIM/Camera/1.jpg'];

function createSearch(photosByPath) {
  const { fileSystem, photoPixels } = createPhotoLibrary(photosByPath);
  const databasePort = createFakeDatabase();
  const database = createDatabase(databasePort);
  const readPixels = jest.spyOn(photoPixels, 'readPixels');

  async function runSearch(options) {
    const index = await buildIndex(fileSystem);
    const result = await findSimilarPhotos({ photoPixels, database }, index, options);
    const groups = result.groups.map((photos) =>
      photos.map(({ file }) => getRelativePath(ROOT_PATH, file.path)),
    );
    return { ...result, groups };
  }
  return { runSearch, fileSystem, database, databasePort, readPixels };
}

async function findGroups(photosByPath) {
  return (await createSearch(photosByPath).runSearch()).groups;
}

describe('grouping', () => {
  it('groups a burst with its sharpest frame first', async () => {
    expect(await findGroups(BURST)).toEqual([BURST_GROUP]);
  });

  it('groups a sharper copy from a year later behind its original', async () => {
    const groups = await findGroups({
      'Trip/original.jpg': { sceneSeed: 1, captureTime: NOON, isBlurred: true, ageDays: 400 },
      'Download/copy.jpg': { sceneSeed: 1, width: 1600, ageDays: 1 },
    });

    expect(groups).toEqual([['Trip/original.jpg', 'Download/copy.jpg']]);
  });

  it('prefers the higher resolution if no copy has a capture time', async () => {
    const groups = await findGroups({
      'small.jpg': { sceneSeed: 1, width: 800 },
      'large.jpg': { sceneSeed: 1, width: 1600, isBlurred: true },
    });

    expect(groups).toEqual([['large.jpg', 'small.jpg']]);
  });

  it('adds the copy of a blurred frame to its burst', async () => {
    const groups = await findGroups({ ...BURST, 'copy.jpg': { sceneSeed: 1, ageDays: 1 } });

    expect(groups.map((paths) => [...paths].sort())).toEqual([[...Object.keys(BURST), 'copy.jpg']]);
  });

  it.each([
    ['no capture time', null],
    ['an unset clock', '0000:00:00 00:00:00'],
  ])('uses the modification time for photos with %s', async (_, captureTime) => {
    const groups = await findGroups({
      'a.jpg': { sceneSeed: 1, captureTime },
      'b.jpg': { sceneSeed: 1, captureTime, shiftX: 0.04, isBlurred: true },
      'later.jpg': { sceneSeed: 1, captureTime, shiftX: -0.04, ageDays: 1 },
    });

    expect(groups).toEqual([['a.jpg', 'b.jpg']]);
  });

  it.each([
    ['another scene seconds later', { sceneSeed: 2, captureTime: SECONDS_LATER }],
    ['the scene an hour later', { sceneSeed: 1, shiftX: 0.05, captureTime: '2026:03:01 13:00:00' }],
    ['the next part of a panorama', { sceneSeed: 1, shiftX: 0.4, captureTime: SECONDS_LATER }],
  ])('does not group %s', async (_, photo) => {
    const groups = await findGroups({
      'a.jpg': { sceneSeed: 1, captureTime: NOON },
      'b.jpg': photo,
    });

    expect(groups).toEqual([]);
  });

  it('does not chain the frames of a slow pan', async () => {
    const frames = Array.from({ length: 12 }, (_, index) => [
      `${index}.jpg`,
      { sceneSeed: 1, captureTime: NOON, shiftX: 0.05 * index },
    ]);

    const groups = await findGroups(Object.fromEntries(frames));

    const frameDistances = groups.flatMap((paths) =>
      paths.map((path) => Math.abs(parseInt(path, 10) - parseInt(paths[0], 10))),
    );
    expect(groups.length).toBeGreaterThan(1);
    expect(Math.max(...frameDistances)).toBeLessThanOrEqual(3);
  });

  it('splits a group at its maximum length', async () => {
    const fingerprint = createFingerprint(renderFakePhoto({ sceneSeed: 1 }, PIXEL_REQUEST));
    const grouper = createPhotoGrouper(createTimeSlicer());

    for (let index = 0; index < MAX_GROUP_LENGTH + 2; index += 1) {
      await grouper.addPhoto({ file: { sizeBytes: 1000 - index, modifiedMs: 0 }, fingerprint });
    }

    expect(grouper.listGroups().map((photos) => photos.length)).toEqual([MAX_GROUP_LENGTH, 2]);
  });

  it('returns the same array while no group changes', async () => {
    const grouper = createPhotoGrouper(createTimeSlicer());
    const groups = grouper.listGroups();
    const fingerprint = createFingerprint(renderFakePhoto({ sceneSeed: 1 }, PIXEL_REQUEST));

    await grouper.addPhoto({ file: { sizeBytes: 2, modifiedMs: 0 }, fingerprint });
    expect(grouper.listGroups()).toBe(groups);

    await grouper.addPhoto({ file: { sizeBytes: 1, modifiedMs: 0 }, fingerprint });
    expect(grouper.listGroups()).toHaveLength(1);
  });

  it('lists the newest group first', async () => {
    const groups = await findGroups({
      ...BURST,
      'new.jpg': { sceneSeed: 2, ageDays: 1 },
      'new copy.jpg': { sceneSeed: 2, ageDays: 1, width: 800 },
    });

    expect(groups).toEqual([['new.jpg', 'new copy.jpg'], BURST_GROUP]);
  });
});

describe('the files that are read', () => {
  it.each([
    ['a hidden directory', ['Pictures/.private/a.jpg']],
    ['a vault', ['Vault/a.jpg']],
    ['an excluded directory', ['Excluded/a.jpg']],
    ['a cache', ['App/cache/a.jpg']],
    ['screenshots', ['DCIM/Screenshots/a.png', 'Download/Screenshot_1.jpg']],
    ['a RAW and JPEG pair', ['DCIM/Camera/IMG_1.JPG', 'Pictures/Raw/img_1.dng']],
    ["a Pixel's RAW pair", ['DCIM/PXL_1.RAW-01.COVER.jpg', 'DCIM/PXL_1.RAW-02.ORIGINAL.dng']],
    ['an animation', ['a.gif']],
  ])('exclude %s', async (_, paths) => {
    const { runSearch, readPixels } = createSearch(
      Object.fromEntries(paths.map((path) => [path, { sceneSeed: 1 }])),
    );

    await runSearch({ excludedPaths: [toAbsolutePath('excluded')] });

    expect(readPixels).not.toHaveBeenCalled();
  });

  it('exclude an oversized file, which counts as skipped', async () => {
    const { runSearch } = createSearch({
      'a.jpg': { sceneSeed: 1, sizeBytes: MAX_PHOTO_BYTES + 1 },
    });

    expect(await runSearch()).toMatchObject({ decodedCount: 0, skippedCount: 1 });
  });

  it.each([
    ['damaged', async () => null],
    ['vanished', async () => Promise.reject(createCodedError('ENOENT', 'a.jpg'))],
  ])('count a %s photo as skipped', async (_, readNewestPhoto) => {
    const { runSearch, readPixels } = createSearch({ ...BURST, 'a.jpg': { ageDays: 1 } });
    readPixels.mockImplementationOnce(readNewestPhoto);

    expect(await runSearch()).toMatchObject({ skippedCount: 1, groups: [BURST_GROUP] });
  });
});

describe('a second search', () => {
  it('decodes nothing, not even a damaged photo', async () => {
    const { runSearch, readPixels } = createSearch({ ...BURST, 'a.jpg': { ageDays: 1 } });
    readPixels.mockResolvedValueOnce(null);
    await runSearch();

    const expectedResult = { decodedCount: 0, skippedCount: 1, groups: [BURST_GROUP] };
    expect(await runSearch()).toMatchObject(expectedResult);
  });

  it('retries a photo that was unreadable', async () => {
    const { runSearch, readPixels } = createSearch(BURST);
    readPixels.mockRejectedValueOnce(createCodedError('EACCES', 'a.jpg'));
    await runSearch();

    expect(await runSearch()).toMatchObject({ decodedCount: 1, groups: [BURST_GROUP] });
  });

  it('decodes an edited photo again', async () => {
    const { runSearch, fileSystem } = createSearch(BURST);
    await runSearch();
    const path = toAbsolutePath(BURST_GROUP[0]);

    fileSystem.writeEntry({ path, type: 'file', sizeBytes: 5, modifiedMs: 5 });

    expect(await runSearch()).toMatchObject({ decodedCount: 1 });
  });

  it('does not decode a moved photo again', async () => {
    const { runSearch, fileSystem, database } = createSearch(BURST);
    await runSearch();
    const [sourcePath, path] = ['DCIM/Camera', 'DCIM/Trip'].map(toAbsolutePath);

    await fileSystem.moveEntry(sourcePath, path);
    await moveCachedFiles(database, [{ sourcePath, target: { path } }]);

    expect(await runSearch()).toMatchObject({ decodedCount: 0, examinedCount: 2 });
  });

  it('decodes every photo once the caches are cleared', async () => {
    const { runSearch, database } = createSearch(BURST);
    await runSearch();

    await clearFileCaches(database);

    expect(await runSearch()).toMatchObject({ decodedCount: 2 });
  });

  it('reports no progress once it is stopped', async () => {
    const onProgress = jest.fn();

    await createSearch(BURST).runSearch({ stopSignal: AbortSignal.abort(), onProgress });

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('continues where the first one was stopped', async () => {
    const photos = Array.from({ length: 8 }, (_, index) => [`${index}.jpg`, { sceneSeed: index }]);
    const { runSearch, readPixels } = createSearch(Object.fromEntries(photos));
    const controller = new AbortController();
    readPixels.mockImplementationOnce(async () => controller.abort() ?? null);
    await runSearch({ stopSignal: controller.signal });

    expect(await runSearch()).toMatchObject({ decodedCount: 7, examinedCount: 8 });
  });
});

it('finds groups although the database fails', async () => {
  const { runSearch, databasePort } = createSearch(BURST);
  databasePort.setFailure('database or disk is full');

  expect(await runSearch()).toMatchObject({ groups: [BURST_GROUP] });
});
