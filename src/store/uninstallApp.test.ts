import { createAppStore } from './createAppStore';
import { setVolumes } from './storageStatusSlice';
import { uninstallApp } from './uninstallApp';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../test/fakes/fileTree';

describe('uninstallApp', () => {
  it.each([
    ['uninstalled', 0],
    ['cancelled', 1],
  ])("with the outcome %s, indexes %i of the app's media files", async (outcome, expectedCount) => {
    const mediaFile = createFileEntry({ path: 'Android/media/com.example.chess/lesson.mp4' });
    const fileSystem = createFakeFileSystem([mediaFile]);
    const services = { ...createFakeServices(), fileSystem };
    jest.spyOn(services.installedApps, 'requestUninstall').mockResolvedValue(outcome);
    const { store, indexStores } = createAppStore(services);
    store.dispatch(setVolumes([fileSystem.internalVolume]));
    const indexStore = indexStores.getStore(fileSystem.internalVolume);
    await indexStore.buildIndex();

    await store.dispatch(uninstallApp('com.example.chess'));

    expect(indexStore.getState().index.root.totalFileCount).toBe(expectedCount);
  });
});
