import { screen } from '@testing-library/react-native';

import { DAY_MS, GB, MB } from '../../src/utils/units';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFileEntry } from '../fakes/fileTree';
import { openTool, pressButton, pressRadio, renderApp } from '../support/renderApp';

const files = [
  { path: 'Podcasts/Show/1/new.mp3', ageDays: 2, sizeBytes: 3 * MB },
  { path: 'Podcasts/Show/recent.mp3', ageDays: 20, sizeBytes: 4 * MB },
  { path: 'Podcasts/Show/old.mp3', ageDays: 40, sizeBytes: 5 * MB },
  { path: 'Podcasts/Show/future.mp3', ageDays: -2, sizeBytes: 6 * MB },
  { path: 'Podcasts/cover.jpg', ageDays: 2, sizeBytes: MB },
].map(createFileEntry);

async function openStorage() {
  const services = await renderApp({ fileSystem: createFakeFileSystem(files) });
  await openTool('Storage');
  return services;
}

describe('What grew', () => {
  it('totals the last 7 and 30 days on first use, without future times', async () => {
    await openStorage();
    expect(await screen.findByText('4 MB of files added or changed')).toBeOnTheScreen();

    await pressRadio('Last 30 days');

    expect(await screen.findByText('8 MB of files added or changed')).toBeOnTheScreen();
    expect(screen.getByText('+7 MB')).toBeOnTheScreen();
  });

  it('opens exactly the files of a row', async () => {
    await openStorage();

    await pressButton(/^Show/);

    expect(await screen.findByText('new.mp3')).toBeOnTheScreen();
    expect(screen.getByText('3 MB · 1 file')).toBeOnTheScreen();
  });

  it('compares the used space with that of an earlier launch', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 3 * DAY_MS);
    const services = await openStorage();
    await screen.findByText(/A chart appears here from the second day/);
    screen.unmount();
    clock.mockRestore();
    services.fileSystem.writeEntry(createFileEntry({ path: 'game.obb', sizeBytes: 2 * GB }));

    await renderApp(services);
    await openTool('Storage');

    expect(await screen.findByText(/^2 GB more used than on/)).toBeOnTheScreen();
  });
});
