import * as fc from 'fast-check';

import { scanJunk } from './scanJunk';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakeInstalledApps } from '../../../test/fakes/fakeInstalledApps';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { createStorageIndexStore } from '../storage/storageIndexStore';

async function findJunkPaths(fileSystem, options) {
  return (await findJunkItems(fileSystem, options)).map((item) => item.path);
}

async function findJunkItems(
  fileSystem,
  { packages = createFakeInstalledApps(), ...scanOptions } = {},
) {
  const result = await scanJunk(
    createStorageIndexStore(fileSystem, fileSystem.internalVolume),
    packages,
    scanOptions,
  );
  return Object.values(result.itemsByGroup).flat();
}

describe('scanJunk', () => {
  it('lists a tree of empty directories once, at its top', async () => {
    const fileSystem = createFakeFileSystem([
      createDirectoryEntry({ path: 'Old/a/b' }),
      createDirectoryEntry({ path: 'Old/c' }),
    ]);

    expect(await findJunkPaths(fileSystem)).toEqual([toAbsolutePath('Old')]);
  });

  it('lists neither an unreadable directory nor its parent as empty', async () => {
    const directory = createDirectoryEntry({ path: 'App/cache' });
    const fileSystem = createFakeFileSystem([directory]);
    fileSystem.denyRead(directory.path);

    expect(await findJunkPaths(fileSystem)).toEqual([]);
  });

  it('lists neither a symbolic link nor its parent', async () => {
    const link = createFileEntry({ path: 'App/cache/link.tmp', type: 'other' });

    expect(await findJunkPaths(createFakeFileSystem([link]))).toEqual([]);
  });

  it.each(['APP', 'app/Cache', 'App/cache/A.TMP'])('honors the excluded path %s', async (path) => {
    const fileSystem = createFakeFileSystem([createFileEntry({ path: 'App/cache/a.tmp' })]);

    expect(await findJunkPaths(fileSystem, { excludedPaths: [toAbsolutePath(path)] })).toEqual([]);
  });

  it('does not list the parent of an excluded empty directory', async () => {
    const directory = createDirectoryEntry({ path: 'Old/keep' });
    const options = { excludedPaths: [directory.path] };

    expect(await findJunkPaths(createFakeFileSystem([directory]), options)).toEqual([]);
  });

  it('leaves out an APK when the package manager fails', async () => {
    const fileSystem = createFakeFileSystem([createFileEntry({ path: 'Download/a.apk' })]);
    const packages = { getApkIdentity: () => Promise.reject(new Error('binder died')) };

    expect(await findJunkPaths(fileSystem, { packages })).toEqual([]);
  });

  it('keeps the junk found before a cancel, and takes no unlisted directory for empty', async () => {
    const earlyFile = createFileEntry({ path: 'temp/a.tmp' });
    const fileSystem = createFakeFileSystem([
      earlyFile,
      createFileEntry({ path: 'App/a/b/c.jpg' }),
    ]);
    const controller = new AbortController();
    const cancellingFileSystem = {
      ...fileSystem,
      async listDirectory(path) {
        const listing = await fileSystem.listDirectory(path);
        if (path === toAbsolutePath('App')) {
          controller.abort();
        }
        return listing;
      },
    };

    const paths = await findJunkPaths(cancellingFileSystem, { signal: controller.signal });

    expect(paths).toEqual([earlyFile.path]);
  });
});

describe('scanJunk on generated trees', () => {
  const junkDirectories = fc.array(
    fc.constantFrom('cache', 'TMP', '.cache', 'logs', '.thumbnails', 'apks', 'App'),
    { maxLength: 3 },
  );
  const junkName = fc.constantFrom('a.tmp', 'b.log', 'c.jpg', 'd.bin', '.thumbdata3');
  const protectedDirectory = fc.constantFrom(
    'My Backups',
    '.secret',
    'TRASH',
    'PhotoVault',
    'twrp',
  );
  const protectedRoot = fc.constantFrom('Documents', 'Android/data', 'Android/obb');
  const protectedName = fc.constantFrom(
    '.nomedia',
    '.trashed-1-a.tmp',
    'a.db',
    'a.db-wal',
    'a.jks',
    'a.PDF',
    'a.mp4',
    'a.opus',
    'a.zip',
  );
  const joinSegments = (segments) => segments.flat().join('/');
  const junkPath = fc.tuple(junkDirectories, junkName).map(joinSegments);
  const protectedPath = fc
    .oneof(
      fc.tuple(junkDirectories, protectedName),
      fc.tuple(junkDirectories, protectedDirectory, junkDirectories, junkName),
      fc.tuple(protectedRoot, junkDirectories, junkName),
    )
    .map(joinSegments);

  it('never lists a protected path or one of its ancestors', async () => {
    const property = fc.asyncProperty(
      fc.array(junkPath),
      protectedPath,
      async (junkPaths, path) => {
        const entries = [path, ...junkPaths].map((entryPath) =>
          createFileEntry({ path: entryPath }),
        );

        const listedPaths = await findJunkPaths(createFakeFileSystem(entries));

        expect(
          listedPaths.filter((listedPath) =>
            `${toAbsolutePath(path)}/`.startsWith(`${listedPath}/`),
          ),
        ).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
