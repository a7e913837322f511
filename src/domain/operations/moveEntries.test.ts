import { readFileSync } from 'node:fs';

import { findNameConflicts, moveEntries } from './moveEntries';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  createListing,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { createNodeFileSystem } from '../../../test/fakes/nodeFileSystem';
import { createOperationContext } from '../../../test/support/operationContext';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';

const TARGET_PATH = toAbsolutePath('Target');
const SKIP = { conflictPolicy: 'skip' };
const KEEP_BOTH = { conflictPolicy: 'keepBoth' };

const sourceDirectory = createDirectoryEntry({ path: 'Source' });
const photo = createFileEntry({ path: 'Source/a.jpg', sizeBytes: 1 });
const video = createFileEntry({ path: 'Source/Clips/b.mp4' });
const existingPhoto = createFileEntry({ path: 'Target/A.JPG', sizeBytes: 2 });

let fileSystem;

beforeEach(() => {
  fileSystem = createFakeFileSystem([photo, video, existingPhoto]);
});

describe('moveEntries', () => {
  it('leaves both files in place on Skip', async () => {
    const result = await moveEntries(
      createOperationContext(fileSystem),
      [photo],
      TARGET_PATH,
      SKIP,
    );

    expect(result.skippedCount).toBe(1);
    expect(await fileSystem.getEntryInfo(photo.path)).toMatchObject({ sizeBytes: 1 });
    expect(await fileSystem.getEntryInfo(existingPhoto.path)).toMatchObject({ sizeBytes: 2 });
  });

  it('keeps the content of each file of one name on Keep both', async () => {
    const rootPath = createTemporaryDirectory({ 'A/a.txt': 'A', 'B/a.txt': 'B', 'C/a.txt': 'C' });
    const entries = ['A', 'B'].map((name) => ({ ...photo, path: `${rootPath}/${name}/a.txt` }));

    await moveEntries(
      createOperationContext(createNodeFileSystem(rootPath)),
      entries,
      `${rootPath}/C`,
      KEEP_BOTH,
    );

    const contents = ['a.txt', 'a (1).txt', 'a (2).txt'].map((name) =>
      readFileSync(`${rootPath}/C/${name}`, 'utf8'),
    );
    expect(contents).toEqual(['C', 'A', 'B']);
  });

  it.each([SKIP, KEEP_BOTH])(
    'never replaces a populated directory with an empty one: $conflictPolicy',
    async (options) => {
      const rootPath = createTemporaryDirectory({ 'Trip/': null, 'Target/Trip/a.txt': 'content' });
      const entry = { ...sourceDirectory, path: `${rootPath}/Trip` };

      await moveEntries(
        createOperationContext(createNodeFileSystem(rootPath)),
        [entry],
        `${rootPath}/Target`,
        options,
      );

      expect(readFileSync(`${rootPath}/Target/Trip/a.txt`, 'utf8')).toBe('content');
    },
  );

  it('does not number a file that is in the target directory already', async () => {
    const result = await moveEntries(
      createOperationContext(fileSystem),
      [existingPhoto],
      TARGET_PATH,
      KEEP_BOTH,
    );

    expect(result).toMatchObject({ moves: [], skippedCount: 1 });
  });

  it.each(['Source', 'source/Clips'])('refuses to move Source into %s', async (path) => {
    const result = await moveEntries(
      createOperationContext(fileSystem),
      [sourceDirectory],
      toAbsolutePath(path),
      SKIP,
    );

    expect(result.failures).toEqual([{ path: sourceDirectory.path, reason: 'ownDescendant' }]);
  });

  it('moves a directory into a sibling whose name starts with its own', async () => {
    fileSystem.writeEntry(createDirectoryEntry({ path: 'Source 2' }));

    await moveEntries(
      createOperationContext(fileSystem),
      [sourceDirectory],
      toAbsolutePath('Source 2'),
      SKIP,
    );

    expect(fileSystem.hasEntry(toAbsolutePath('Source 2/Source/a.jpg'))).toBe(true);
  });

  it('refuses a standard directory', async () => {
    const directory = createDirectoryEntry({ path: 'Download' });
    fileSystem.writeEntry(directory);

    const result = await moveEntries(
      createOperationContext(fileSystem),
      [directory],
      TARGET_PATH,
      SKIP,
    );

    expect(result.failures).toEqual([{ path: directory.path, reason: 'reserved' }]);
  });

  it('continues after a failure', async () => {
    fileSystem.lockFile(photo.path);

    const result = await moveEntries(
      createOperationContext(fileSystem),
      [photo, video],
      TARGET_PATH,
      KEEP_BOTH,
    );

    expect(result).toMatchObject({
      failures: [{ path: photo.path, reason: 'locked' }],
      moves: [{ sourcePath: video.path }],
    });
  });

  it('leaves the remaining entries after an abort', async () => {
    const controller = new AbortController();
    const options = {
      ...KEEP_BOTH,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    const result = await moveEntries(
      createOperationContext(fileSystem),
      [photo, video],
      TARGET_PATH,
      options,
    );

    expect(result.cancelledCount).toBe(1);
    expect(fileSystem.hasEntry(video.path)).toBe(true);
  });
});

describe('findNameConflicts', () => {
  it('ignores letter case', async () => {
    const listing = await fileSystem.listDirectory(TARGET_PATH);

    expect(findNameConflicts([photo, video, existingPhoto], TARGET_PATH, listing)).toEqual([photo]);
  });

  it('finds a conflict between two moved entries', () => {
    const otherPhoto = createFileEntry({ path: 'Other/a.jpg' });

    expect(findNameConflicts([photo, otherPhoto], TARGET_PATH, createListing([]))).toEqual([
      otherPhoto,
    ]);
  });
});
