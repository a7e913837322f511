import { screen, userEvent } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { waitForReload } from '../../../test/support/fileBrowser';
import {
  openTool,
  pressButton,
  pressCheckbox,
  pressMenuItem,
  renderApp,
} from '../../../test/support/renderApp';
import { MB } from '../../utils/units';

const photos = [1, 2, 3].map((number) =>
  createFileEntry({ path: `${number}.jpg`, sizeBytes: number * MB, ageDays: number }),
);

async function openReview(services = { fileSystem: createFakeFileSystem(photos) }) {
  const appServices = await renderApp(services);
  await openTool('Files');
  await screen.findByText('1.jpg');
  await pressButton('More options');
  await pressMenuItem('Swipe review');
  return appServices;
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function confirmDeletion() {
  await pressButtons(/^Delete \d file/, 'Move to Trash');
  await screen.findByRole('button', { name: 'Done' });
  await waitForReload();
}

function listRemainingPhotos(fileSystem) {
  return photos.filter((photo) => fileSystem.hasEntry(photo.path));
}

describe('Swipe review', () => {
  it('removes nothing without the confirmation', async () => {
    const { fileSystem } = await openReview();

    await pressButtons('Discard', 'Discard', 'Discard', /^Delete 3 files/, 'Cancel');

    expect(listRemainingPhotos(fileSystem)).toEqual(photos);
  });

  it('removes only what is still discarded after an undo and a deselection', async () => {
    const { fileSystem } = await openReview();
    await pressButtons('Discard', 'Undo', 'Keep', 'Discard', 'Discard');
    await pressCheckbox(/^2.jpg/);

    await confirmDeletion();

    expect(listRemainingPhotos(fileSystem)).toEqual([photos[0], photos[1]]);
  });

  it('keeps a file that changed after its decision', async () => {
    const { fileSystem } = await openReview();
    await pressButtons('Discard', 'Discard', 'Finish');
    fileSystem.writeEntry({ ...photos[0], sizeBytes: 5 * MB });

    await confirmDeletion();

    expect(listRemainingPhotos(fileSystem)).toEqual([photos[0], photos[2]]);
  });

  it('accepts rapid taps on one button', async () => {
    await openReview();
    const discardButton = await screen.findByRole('button', { name: 'Discard' });

    await userEvent.press(discardButton);
    await userEvent.press(discardButton);

    expect(screen.getByText('2 to discard · 3 MB')).toBeOnTheScreen();
  });

  it('continues after a restart, without the decision that was undone', async () => {
    const services = await openReview();
    await pressButtons('Discard', 'Discard', 'Undo');

    await screen.unmountAsync();
    await openReview(services);

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('1 to discard · 1 MB')).toBeOnTheScreen();
  });

  it('does not mark a file that came back from the trash', async () => {
    const services = await openReview();
    await pressButtons('Discard', 'Finish');
    await confirmDeletion();
    await pressButton('Undo');
    await screen.findByText('Your files are back');

    await screen.unmountAsync();
    await openReview(services);

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('says when its progress cannot be stored', async () => {
    const { database } = await openReview();
    await screen.findByText('1 of 3');
    database.setFailure('database or disk is full');

    await pressButton('Discard');

    expect(await screen.findByText(/^Couldn't save your progress/)).toBeOnTheScreen();
  });
});
