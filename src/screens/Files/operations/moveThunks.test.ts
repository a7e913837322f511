import { waitFor } from '@testing-library/react-native';

import { runRename } from './moveThunks';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../../test/fakes/fileTree';
import { createAppStore } from '../../../store/createAppStore';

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
