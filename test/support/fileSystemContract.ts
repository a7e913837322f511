import { symlinkSync } from 'node:fs';

import { createTemporaryDirectory } from './temporaryDirectory';

export const FILE_NAME = 'clip #1 100% [旅行😀].tmp';

/** Returns the path of a real directory with the entries that the contract expects. */
export function createContractDirectory() {
  const rootPath = createTemporaryDirectory({
    [`a/${FILE_NAME}`]: 'abc',
    'b.txt': 'xyz',
    'empty/': null,
  });
  symlinkSync(`${rootPath}/a`, `${rootPath}/link`);
  return rootPath;
}

/** Declares the tests of a `FileSystemPort`, which `createImplementation` returns with a `mountCard`. */
export function testFileSystemContract(createImplementation) {
  let fileSystem;
  let root;

  beforeEach(() => {
    fileSystem = createImplementation();
    root = fileSystem.internalVolume.rootPath;
  });

  it('lists the names and sizes of files', async () => {
    expect(await fileSystem.listDirectory(`${root}/a`)).toMatchObject({
      fileNames: [FILE_NAME],
      fileSizes: [3],
    });
  });

  it('counts a symbolic link as skipped', async () => {
    const listing = await fileSystem.listDirectory(root);

    expect(listing.directoryNames.toSorted()).toEqual(['a', 'empty']);
    expect(listing.skippedEntryCount).toBe(1);
  });

  it('rejects a listing of a missing directory', async () => {
    await expect(fileSystem.listDirectory(`${root}/missing`)).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  it('has no entry info for a deleted file', async () => {
    await fileSystem.deleteEntry(`${root}/b.txt`);

    expect(await fileSystem.getEntryInfo(`${root}/b.txt`)).toBeNull();
  });

  it('refuses to delete a directory with entries', async () => {
    await expect(fileSystem.deleteEntry(`${root}/a`)).rejects.toMatchObject({ code: 'ENOTEMPTY' });
  });

  it('moves a directory with its content', async () => {
    await fileSystem.moveEntry(`${root}/a`, `${root}/empty/c`);

    expect((await fileSystem.listDirectory(`${root}/empty/c`)).fileNames).toEqual([FILE_NAME]);
  });

  it('refuses to move onto an existing entry', async () => {
    await expect(fileSystem.moveEntry(`${root}/a`, `${root}/empty`)).rejects.toMatchObject({
      code: 'EEXIST',
    });
  });

  it('creates a directory with its missing ancestors', async () => {
    await fileSystem.createDirectory(`${root}/empty/c/d`);

    expect((await fileSystem.getEntryInfo(`${root}/empty/c/d`)).type).toBe('directory');
  });

  it('keeps the entries of a directory that is created again', async () => {
    await fileSystem.createDirectory(`${root}/a`);

    expect((await fileSystem.listDirectory(`${root}/a`)).fileNames).toEqual([FILE_NAME]);
  });

  it('refuses to create a directory over a file', async () => {
    await expect(fileSystem.createDirectory(`${root}/b.txt`)).rejects.toMatchObject({
      code: 'EEXIST',
    });
  });

  it('creates an empty file', async () => {
    await fileSystem.createEmptyFile(`${root}/empty/.nomedia`);

    expect((await fileSystem.listDirectory(`${root}/empty`)).fileSizes).toEqual([0]);
  });

  it('does not truncate a file that is created again', async () => {
    await fileSystem.createEmptyFile(`${root}/b.txt`);

    expect((await fileSystem.getEntryInfo(`${root}/b.txt`)).sizeBytes).toBe(3);
  });

  it('rejects a name of over 255 bytes', async () => {
    const targetPath = `${root}/${'é'.repeat(128)}`;

    await expect(fileSystem.moveEntry(`${root}/b.txt`, targetPath)).rejects.toMatchObject({
      code: 'ENAMETOOLONG',
    });
  });

  it('refuses to rename across volumes', async () => {
    fileSystem.mountCard();
    const [card] = await fileSystem.listRemovableVolumes();

    await expect(
      fileSystem.moveEntry(`${root}/b.txt`, `${card.rootPath}/b.txt`),
    ).rejects.toMatchObject({ code: 'EXDEV' });
  });

  it('copies a file in consecutive ranges', async () => {
    const expectedHash = await fileSystem.hashFileRange(`${root}/b.txt`, 0, 3);

    await fileSystem.copyFileRange(`${root}/b.txt`, `${root}/c.txt`, 0, 2);
    await fileSystem.copyFileRange(`${root}/b.txt`, `${root}/c.txt`, 2, 1);

    expect(await fileSystem.hashFileRange(`${root}/c.txt`, 0, 3)).toBe(expectedHash);
  });

  it('refuses to copy onto an existing file', async () => {
    await expect(
      fileSystem.copyFileRange(`${root}/b.txt`, `${root}/a/${FILE_NAME}`, 0, 3),
    ).rejects.toMatchObject({ code: 'EEXIST' });
  });

  it('sets the modification time', async () => {
    await fileSystem.setModifiedTime(`${root}/b.txt`, 1_559_347_200_123);

    expect((await fileSystem.getEntryInfo(`${root}/b.txt`)).modifiedMs).toBe(1_559_347_200_123);
  });

  it('gives different content different hashes', async () => {
    const firstHash = await fileSystem.hashFileRange(`${root}/b.txt`, 0, 3);

    expect(await fileSystem.hashFileRange(`${root}/a/${FILE_NAME}`, 0, 3)).not.toBe(firstHash);
  });

  it('rejects a hash range that passes the end of the file', async () => {
    await expect(fileSystem.hashFileRange(`${root}/b.txt`, 1, 3)).rejects.toMatchObject({
      code: 'EIO',
    });
  });
}
