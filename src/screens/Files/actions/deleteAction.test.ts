import { screen } from '@testing-library/react-native';

import { createFileEntry, toAbsolutePath } from '../../../../test/fakes/fileTree';
import {
  deleteSelection,
  enterText,
  openFiles,
  selectEntries,
  waitForReload,
} from '../../../../test/support/fileBrowser';
import { pressButton } from '../../../../test/support/renderApp';
import { GB, KB, MB } from '../../../utils/units';

const photo = createFileEntry({ path: 'a.jpg' });
const installer = createFileEntry({ path: 'game.apk', sizeBytes: 32 * GB });
const itinerary = createFileEntry({ path: 'Trip/trip.txt', sizeBytes: 20 * KB });

async function deleteByName(...names) {
  await selectEntries(...names);
  await deleteSelection();
}

describe('Delete', () => {
  it('confirms with the recursive count and size, read after the walk', async () => {
    const { fileSystem } = await openFiles([itinerary]);
    fileSystem.writeEntry(createFileEntry({ path: 'Trip/Clips/a.mp4', sizeBytes: 460 * MB }));
    await selectEntries('Trip');

    await pressButton('Delete selected');

    expect(await screen.findByText('Delete 2 files and 2 folders?')).toBeOnTheScreen();
    expect(screen.getByText('1 video, 1 document, 2 folders · 460 MB')).toBeOnTheScreen();
  });

  it('counts a search result once when its directory is selected too', async () => {
    await openFiles([createFileEntry({ path: 'Old/Trip/trip.txt' })]);
    await enterText('Search by name', 'trip');
    await selectEntries('trip.txt', 'Trip');

    await pressButton('Delete selected');

    expect(await screen.findByText('Delete 1 file and 1 folder?')).toBeOnTheScreen();
  });

  it('removes a directory with its content', async () => {
    const { fileSystem } = await openFiles([itinerary]);

    await deleteByName('Trip');

    await screen.findByText('This folder is empty');
    expect(fileSystem.hasEntry(toAbsolutePath('Trip'))).toBe(false);
  });

  it('scans the path of a deleted APK, which removes its MediaStore row', async () => {
    const { fileSystem } = await openFiles([installer]);

    await deleteByName('game.apk');

    await screen.findByText('This folder is empty');
    expect(fileSystem.mediaStore.scannedPaths).toEqual([installer.path]);
  });

  it('updates the storage bar on Home', async () => {
    await openFiles([installer]);
    await deleteByName('game.apk');
    await screen.findByText('This folder is empty');

    await pressButton('Back');

    expect(await screen.findByText('25%')).toBeOnTheScreen();
  });

  it('reports a file that could not be deleted', async () => {
    const { fileSystem } = await openFiles([photo, installer]);
    fileSystem.lockFile(photo.path);

    await deleteByName('a.jpg', 'game.apk');

    expect(await screen.findByText('1 item could not be deleted.')).toBeOnTheScreen();
    expect(await screen.findByText('a.jpg')).toBeOnTheScreen();
    await waitForReload();
  });

  it('drops a search result that another app has removed', async () => {
    const { fileSystem } = await openFiles([itinerary]);
    await enterText('Search by name', '.txt');
    await selectEntries('trip.txt');
    fileSystem.removeEntry(itinerary.path);

    await pressButton('Delete selected');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    await waitForReload();
  });

  it('refuses a standard directory before any confirmation', async () => {
    await openFiles([createFileEntry({ path: 'DCIM/a.jpg' })]);
    await selectEntries('DCIM');

    await pressButton('Delete selected');

    expect(await screen.findByText(/^Android needs the DCIM folder/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });
});

describe('Delete in Media only', () => {
  it("goes through Android's consent dialog", async () => {
    const { fileSystem } = await openFiles([photo], 'media');

    await deleteByName('a.jpg');

    await screen.findByText('0 B · 0 items');
    expect(fileSystem.mediaStore.consentRequests).toEqual([[photo.path]]);
  });

  it('keeps the file when consent is refused', async () => {
    const { fileSystem } = await openFiles([photo], 'media');
    fileSystem.mediaStore.isConsentGiven = false;

    await deleteByName('a.jpg');

    await screen.findByText('Nothing was deleted.');
    await waitForReload();
    expect(fileSystem.hasEntry(photo.path)).toBe(true);
  });
});
