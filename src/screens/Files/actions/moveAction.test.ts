import { screen } from '@testing-library/react-native';

import { createFileEntry, toAbsolutePath } from '../../../../test/fakes/fileTree';
import {
  findRowText,
  openFiles,
  pressHardwareBack,
  selectEntries,
} from '../../../../test/support/fileBrowser';
import { pressButton } from '../../../../test/support/renderApp';

const photo = createFileEntry({ path: 'a.jpg' });
const video = createFileEntry({ path: 'b.mp4' });
const albumVideo = createFileEntry({ path: 'Album/b.mp4' });

async function browseToAlbum(...selectedNames) {
  await selectEntries(...selectedNames);
  await pressButton('Move selected');
  await pressButton('Album');
  await screen.findByText('No folders inside');
}

async function moveToAlbum(...selectedNames) {
  await browseToAlbum(...selectedNames);
  await pressButton('Move here');
}

describe('Move', () => {
  it('updates directory sizes without a new walk', async () => {
    const { fileSystem } = await openFiles([
      photo,
      albumVideo,
      createFileEntry({ path: 'Other/c' }),
    ]);
    fileSystem.listedPaths.length = 0;

    await moveToAlbum('a.jpg');

    await screen.findByText('3 KB · 2 items');
    expect(await findRowText('Album', '2 KB')).toBeOnTheScreen();
    expect(fileSystem.listedPaths).not.toContain(toAbsolutePath('Other'));
  });

  it('makes MediaStore scan the old and the new path', async () => {
    const { fileSystem } = await openFiles([photo, albumVideo]);

    await moveToAlbum('a.jpg');

    await screen.findByText('2 KB · 1 item');
    expect(fileSystem.mediaStore.scannedPaths).toEqual([photo.path, toAbsolutePath('Album/a.jpg')]);
  });

  it('shows its progress', async () => {
    const { fileSystem } = await openFiles([photo, createFileEntry({ path: 'c.pdf' }), albumVideo]);
    const { moveEntry } = fileSystem;
    fileSystem.moveEntry = (sourcePath, targetPath) =>
      sourcePath === photo.path ? moveEntry(sourcePath, targetPath) : new Promise(() => undefined);

    await moveToAlbum('a.jpg', 'c.pdf');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  it('moves only the entries without a conflict on Skip', async () => {
    await openFiles([photo, video, albumVideo]);
    await moveToAlbum('a.jpg', 'b.mp4');

    await pressButton('Skip');

    await screen.findByText('3 KB · 2 items');
    expect(screen.getByText('Moved 1 item. Skipped 1 item.')).toBeOnTheScreen();
  });

  it('numbers the moved file on Keep both', async () => {
    const { fileSystem } = await openFiles([video, albumVideo]);
    await moveToAlbum('b.mp4');

    await pressButton('Keep both');

    await screen.findByText('2 KB · 1 item');
    expect(fileSystem.hasEntry(toAbsolutePath('Album/b (1).mp4'))).toBe(true);
  });

  it('accepts the root only once the user has chosen it', async () => {
    await openFiles([albumVideo]);
    await pressButton('Album');
    await selectEntries('b.mp4');
    await pressButton('Move selected');
    await screen.findByText('Album');
    expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();

    await pressButton('Go to Internal storage');

    expect(screen.getByRole('button', { name: 'Move here' })).toBeEnabled();
  });

  it('refuses a directory as its own destination', async () => {
    await openFiles([albumVideo]);

    await browseToAlbum('Album');

    expect(screen.getByText("A folder can't be moved or copied into itself.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();
  });

  it('reports a failed entry, whose source stays intact', async () => {
    const { fileSystem } = await openFiles([photo, albumVideo]);
    fileSystem.lockFile(photo.path);

    await moveToAlbum('a.jpg');

    await screen.findByText('1 item could not be moved');
    expect(await screen.findByText('“a.jpg”')).toBeOnTheScreen();
    expect(fileSystem.hasEntry(photo.path)).toBe(true);
  });

  it('keeps the selection when the user backs out of the picker', async () => {
    await openFiles([photo, albumVideo]);
    await browseToAlbum('a.jpg');

    await pressHardwareBack();
    await pressHardwareBack();

    expect(await screen.findByRole('checkbox', { name: 'a.jpg' })).toBeChecked();
  });
});
