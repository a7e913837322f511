import { act, screen, waitFor } from '@testing-library/react-native';

import { createFileEntry } from '../../../test/fakes/fileTree';
import { openFiles, pressHardwareBack } from '../../../test/support/fileBrowser';
import { pressButton, pressCheckbox, readStoredField } from '../../../test/support/renderApp';

const files = ['a.mp4', 'b.jpg', 'c.txt', 'd.jpg'].map((path) => createFileEntry({ path }));

async function openViewer(name) {
  const services = await openFiles(files);
  await pressButton(name);
  await screen.findByRole('heading', { name });
  return services;
}

describe('the viewer in Files', () => {
  it('pages through the photos and videos only', async () => {
    await openViewer('b.jpg');

    await pressButton('Next file');

    expect(screen.getByRole('heading', { name: 'd.jpg' })).toBeOnTheScreen();
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  it('keeps what it selected when the back button closes it', async () => {
    await openViewer('b.jpg');
    await pressCheckbox('Select this file');

    await pressHardwareBack();

    expect(screen.getByRole('checkbox', { name: 'b.jpg' })).toBeChecked();
  });

  it.each([
    ['stays on its file when an earlier one is gone', files[0], 'b.jpg'],
    ['moves to the next file when its own is gone', files[1], 'd.jpg'],
  ])('%s', async (_description, removedFile, expectedName) => {
    const { fileSystem, lifecycle } = await openViewer('b.jpg');
    fileSystem.removeEntry(removedFile.path);

    await act(async () => lifecycle.setForeground(true));

    await screen.findByText(/ of 2$/);
    expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
  });

  it('excludes a file from the suggestions', async () => {
    const { keyValueStorage } = await openViewer('b.jpg');

    await pressButton('Never show this');

    await waitFor(() =>
      expect(readStoredField(keyValueStorage, 'settings', 'excludedPaths')).toEqual([
        files[1].path,
      ]),
    );
  });

  it('pauses a video in the background', async () => {
    const { lifecycle } = await openViewer('a.mp4');
    await pressButton('Play video');
    await screen.findByRole('button', { name: 'Pause video' });

    await act(async () => lifecycle.setForeground(false));

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });

  it('does not resume a video that the user has paged away from', async () => {
    await openViewer('a.mp4');
    await pressButton('Play video');

    await pressButton('Next file');
    await pressButton('Previous file');

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });
});
