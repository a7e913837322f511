import { createFakeFileSystem } from './fakeFileSystem';
import { createDirectoryEntry, createFileEntry } from './fileTree';
import { createNodeFileSystem } from './nodeFileSystem';
import {
  createContractDirectory,
  FILE_NAME,
  testFileSystemContract,
} from '../support/fileSystemContract';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

describe('FileSystemPort in memory', () => {
  testFileSystemContract(() =>
    createFakeFileSystem([
      createFileEntry({ path: `a/${FILE_NAME}`, sizeBytes: 3 }),
      createFileEntry({ path: 'b.txt', sizeBytes: 3 }),
      createFileEntry({ path: 'link', type: 'other', sizeBytes: 0 }),
      createDirectoryEntry({ path: 'empty' }),
    ]),
  );
});

describe('FileSystemPort on node:fs', () => {
  testFileSystemContract(() =>
    createNodeFileSystem(createContractDirectory(), createTemporaryDirectory()),
  );
});
