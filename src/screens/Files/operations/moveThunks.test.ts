import { waitFor } from '@testing-library/react-native';

import { runMove, runRename } from './moveThunks';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../../test/fakes/fileTree';
import { createAppStore } from '../../../store/createAppStore';
import { excludePath } from '../../../store/settingsSlice';

describe('an excluded path', () => {
  const file = createFileEntry({ path: 'Old/a.tmp' });
  const otherFile = createFileEntry({ path: 'Old/a' });

  it.each([
    ['its rename', 'Old/b.tmp', runRename(file, 'b.tmp')],
    [
      'its move',
      'Other/a.tmp',
      runMove([file], toAbsolutePath('Other'), { conflictPolicy: 'skip' }),
    ],
    [
      'a rename of its parent',
      'New/a.tmp',
      runRename(createDirectoryEntry({ path: 'Old' }), 'New'),
    ],
    ['a rename of a file with the same prefix', 'Old/a.tmp', runRename(otherFile, 'b')],
  ])('after %s is %s', async (_, expectedPath, action) => {
    const fileSystem = createFakeFileSystem([
      file,
      otherFile,
      createDirectoryEntry({ path: 'Other' }),
    ]);
    const { store } = createAppStore({ ...createFakeServices(), fileSystem });
    store.dispatch(excludePath(file.path));

    await store.dispatch(action);

    expect(store.getState().settings.excludedPaths).toEqual([toAbsolutePath(expectedPath)]);
  });
});

describe('runRename', () => {
  it('indexes the content of a directory that is renamed during a walk', async () => {
    const directory = createDirectoryEntry({ path: 'Old' });
    const fileSystem = createFakeFileSystem([createFileEntry({ path: 'Old/a.jpg', sizeBytes: 7 })]);
    const { listDirectory } = fileSystem;
    fileSystem.listDirectory = (path) =>
      path === directory.path ? new Promise(() => undefined) : listDirectory(path);
    const { store, indexStore } = createAppStore({ ...createFakeServices(), fileSystem });
    indexStore.startScan();

    await store.dispatch(runRename(directory, 'New'));
    await waitFor(() => expect(indexStore.getState().status).toBe('ready'));

    expect(
      indexStore.getState().index.directoriesByPath.get(toAbsolutePath('New')).totalBytes,
    ).toBe(7);
  });
});
