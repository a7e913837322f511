import { readdirSync, readFileSync } from 'node:fs';

import { renameEntry } from './renameEntry';
import { createCodedError } from '../../../test/fakes/codedError';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  ROOT_PATH,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { createNodeFileSystem } from '../../../test/fakes/nodeFileSystem';
import { createOperationContext } from '../../../test/support/operationContext';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';

const notes = createFileEntry({ path: 'Notes.md' });

async function listNames(fileSystem) {
  const { fileNames, directoryNames } = await fileSystem.listDirectory(ROOT_PATH);
  return [...fileNames, ...directoryNames].sort();
}

/** Makes the calls of `moveEntry` with these one-based `callNumbers` fail. */
function failMoveCalls(fileSystem, callNumbers) {
  const { moveEntry } = fileSystem;
  let callCount = 0;
  fileSystem.moveEntry = (sourcePath, targetPath) => {
    callCount += 1;
    return callNumbers.includes(callCount)
      ? Promise.reject(createCodedError('EIO', sourcePath))
      : moveEntry(sourcePath, targetPath);
  };
}

describe('renameEntry', () => {
  it.each([
    ['an empty name', '', 'invalidName'],
    ['a forbidden character', 'why?.md', 'invalidName'],
    ['278 characters', 'a'.repeat(278), 'invalidName'],
    ['86 three-byte characters', '字'.repeat(86), 'invalidName'],
    ['a name in use', 'todo.md', 'nameInUse'],
    ['a name in use in another letter case', 'TODO.md', 'nameInUse'],
  ])('names the cause and keeps the source for %s', async (_description, name, expectedReason) => {
    const fileSystem = createFakeFileSystem([notes, createFileEntry({ path: 'todo.md' })]);

    const result = await renameEntry(createOperationContext(fileSystem), notes, name);

    expect(result.failureReason).toBe(expectedReason);
    expect(await listNames(fileSystem)).toEqual(['Notes.md', 'todo.md']);
  });

  it('refuses a standard directory', async () => {
    const directory = createDirectoryEntry({ path: 'DCIM' });
    const fileSystem = createFakeFileSystem([directory]);

    await renameEntry(createOperationContext(fileSystem), directory, 'Photos');

    expect(await listNames(fileSystem)).toEqual(['DCIM']);
  });

  const similarNames = ['Test File.mp3', 'Test#File.mp3', 'Test%20File.mp3'];

  it.each(similarNames)('distinguishes %s from its URI variants', async (name) => {
    const rootPath = createTemporaryDirectory(
      Object.fromEntries(similarNames.map((fileName) => [fileName, fileName])),
    );

    await renameEntry(
      createOperationContext(createNodeFileSystem(rootPath)),
      { ...notes, path: `${rootPath}/${name}` },
      'a%23.mp3',
    );

    expect(readFileSync(`${rootPath}/a%23.mp3`, 'utf8')).toBe(name);
    expect(readdirSync(rootPath)).toHaveLength(3);
  });
});

describe('renameEntry of letter case alone', () => {
  it.each([
    ['notes.md', notes],
    ['Test.txt', createFileEntry({ path: 'test.txt' })],
    ['A', createDirectoryEntry({ path: 'a' })],
    [`${'A'.repeat(247)} (1).txt`, createFileEntry({ path: `${'a'.repeat(247)} (1).txt` })],
  ])('leaves only the new name, case %#', async (name, entry) => {
    const fileSystem = createFakeFileSystem([entry]);

    const result = await renameEntry(createOperationContext(fileSystem), entry, name);

    expect(result).toEqual({ path: toAbsolutePath(name), failureReason: null });
    expect(await listNames(fileSystem)).toEqual([name]);
  });

  it('keeps a file that has the first temporary name', async () => {
    const fileSystem = createFakeFileSystem([notes, createFileEntry({ path: 'notes (1).md' })]);

    await renameEntry(createOperationContext(fileSystem), notes, 'notes.md');

    expect(await listNames(fileSystem)).toEqual(['notes (1).md', 'notes.md']);
  });

  it('restores the old name when the second step fails', async () => {
    const fileSystem = createFakeFileSystem([notes]);
    failMoveCalls(fileSystem, [2]);

    const result = await renameEntry(createOperationContext(fileSystem), notes, 'notes.md');

    expect(result).toEqual({ path: notes.path, failureReason: 'locked' });
    expect(await listNames(fileSystem)).toEqual(['Notes.md']);
  });

  it('reports a visible name with the same extension when the rollback fails too', async () => {
    const fileSystem = createFakeFileSystem([notes]);
    failMoveCalls(fileSystem, [2, 3]);

    const result = await renameEntry(createOperationContext(fileSystem), notes, 'notes.md');

    expect(result).toEqual({
      path: toAbsolutePath('notes (1).md'),
      failureReason: 'interrupted',
    });
    expect(await listNames(fileSystem)).toEqual(['notes (1).md']);
  });

  it('reports a failure when the listing still has the old name', async () => {
    const fileSystem = { ...createFakeFileSystem([notes]), moveEntry: async () => undefined };

    const result = await renameEntry(createOperationContext(fileSystem), notes, 'notes.md');

    expect(result.failureReason).toBe('ignored');
  });
});
