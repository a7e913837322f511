import { screen } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakeApp, createFakeInstalledApps } from '../../../test/fakes/fakeInstalledApps';
import { createFakePermissions } from '../../../test/fakes/fakePermissions';
import { createFileEntry, ROOT_PATH } from '../../../test/fakes/fileTree';
import { openTool, pressButton, renderApp } from '../../../test/support/renderApp';
import { GB, MB } from '../../utils/units';

const video = createFileEntry({ path: 'DCIM/holiday.mp4', sizeBytes: 80 * MB });
const offlineMap = createFileEntry({ path: 'Maps/region.map', sizeBytes: 20 * MB });

async function openStorage(access) {
  const permissions = createFakePermissions(access);
  const fileSystem = createFakeFileSystem([video, offlineMap], {
    getAccess: () => permissions.access,
  });
  const services = await renderApp({ fileSystem, permissions });
  await openTool('Storage');
  return services;
}

describe('Storage', () => {
  it('says in Media only that System/apps includes unseen files', async () => {
    await openStorage('none');

    await pressButton('Allow media only');

    expect(await screen.findByText("Includes files Sparebyte can't see")).toBeOnTheScreen();
  });

  it("splits System/apps without counting an app's media twice", async () => {
    const storageStats = { appBytes: GB, dataBytes: 5 * GB, cacheBytes: 0 };
    const media = createFileEntry({
      path: 'Android/media/com.example.chat/a.mp4',
      sizeBytes: 4 * GB,
    });
    await renderApp({
      fileSystem: createFakeFileSystem([media]),
      installedApps: createFakeInstalledApps({ apps: [createFakeApp('Chat', { storageStats })] }),
    });
    await openTool('Storage');
    await screen.findByText('a.mp4');

    await pressButton(/^System\/apps/);

    expect(await screen.findByText('2 GB')).toBeOnTheScreen();
    expect(screen.getByText('58 GB')).toBeOnTheScreen();
  });

  it('says how many large files it leaves out', async () => {
    const files = Array.from({ length: 51 }, (_, fileIndex) =>
      createFileEntry({ path: `${fileIndex}.zip`, sizeBytes: 20 * MB }),
    );
    await renderApp({ fileSystem: createFakeFileSystem(files) });

    await openTool('Storage');

    expect(await screen.findByText(/^50 largest of 51/)).toBeOnTheScreen();
  });

  it('walks again when all-files access is granted', async () => {
    await openStorage('media');
    await screen.findByText('holiday.mp4');

    await pressButton('Grant');

    expect(await screen.findByText('region.map')).toBeOnTheScreen();
  });

  it('finds a new file on Rescan', async () => {
    const { fileSystem } = await openStorage('all');
    await screen.findByText('holiday.mp4');
    fileSystem.writeEntry(createFileEntry({ path: 'new.zip', sizeBytes: 30 * MB }));

    await pressButton('Rescan');

    expect(await screen.findByText('new.zip')).toBeOnTheScreen();
  });

  it('says when no app can open a large file', async () => {
    await openStorage('all');

    await pressButton(/^region.map/);

    expect(await screen.findByText(/No app on this phone can open/)).toBeOnTheScreen();
  });

  it('opens Files filtered to a category', async () => {
    await openStorage('all');

    await pressButton('Videos');

    expect(await screen.findByText('80 MB · 1 file')).toBeOnTheScreen();
    expect(screen.queryByText('region.map')).not.toBeOnTheScreen();
  });

  it('shows a large file selected in its directory', async () => {
    await openStorage('all');

    await pressButton('Show region.map in Files');

    expect(await screen.findByRole('checkbox', { name: 'region.map' })).toBeChecked();
  });

  it('says that it does not install an APK', async () => {
    const apk = createFileEntry({ path: 'game.apk', sizeBytes: 30 * MB });
    await renderApp({ fileSystem: createFakeFileSystem([apk]) });
    await openTool('Storage');

    await pressButton(/^game.apk/);

    expect(await screen.findByText(/doesn't install apps/)).toBeOnTheScreen();
  });

  it('shows an error when the storage cannot be listed', async () => {
    const { fileSystem } = await renderApp();
    fileSystem.denyRead(ROOT_PATH);

    await openTool('Storage');

    expect(await screen.findByText("Couldn't read your storage")).toBeOnTheScreen();
  });
});
