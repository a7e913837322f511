import { screen, waitFor } from '@testing-library/react-native';

import { pickMedia, runBatch } from '../../../test/support/compressorFlow';
import { selectEntries } from '../../../test/support/fileBrowser';
import { createMediaDevice } from '../../../test/support/mediaDevice';
import { createPhoto, createVideo, readVideoFixture } from '../../../test/support/mediaSamples';
import {
  openTool,
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
} from '../../../test/support/renderApp';

/** Starts a photo, a video that stays at 40% until it is cancelled, and another photo. */
async function startPendingBatch() {
  const device = createMediaDevice({
    'a.jpg': await createPhoto(),
    'b.mp4': createVideo(),
    'c.jpg': await createPhoto(300, 200),
  });
  device.services.mediaCodec.encodeVideo = (_path, { signal, onProgress }) =>
    new Promise((_resolve, reject) => {
      onProgress(0.4);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const { lifecycle } = await pickMedia(device.services);
  await pressButton(/^Start/);
  await screen.findByText('Compressing… 40%');
  return { device, lifecycle };
}

describe('choosing media', () => {
  it('updates the estimate with the preset', async () => {
    await pickMedia(createMediaDevice({ 'a.jpg': await createPhoto() }).services);
    const mediumEstimate = (await screen.findByText(/→ about/)).props.children;

    await pressRadio(/^High: smallest files/);

    expect(screen.getByText(/→ about/)).not.toHaveTextContent(mediumEstimate);
  });

  it('gives the reason for a skipped file', async () => {
    await pickMedia(createMediaDevice({ 'a.gif': 'GIF89a' }).services);

    expect(await screen.findByText(/animated images are skipped/)).toBeOnTheScreen();
  });

  it('keeps the selection when the picker is cancelled', async () => {
    const device = createMediaDevice({ 'a.jpg': await createPhoto() });
    await pickMedia(device.services);
    device.controls.pickedPaths = [];

    await pressButton('Choose again');

    expect(await screen.findByText('a.jpg')).toBeOnTheScreen();
  });

  it('clears the cache and offers Files when the picker fails', async () => {
    const device = createMediaDevice({ 'a.jpg': await createPhoto() });
    const { mediaLibrary } = device.services;
    const failAfterCopying = () =>
      mediaLibrary.pickMedia().then(() => Promise.reject(new Error('ENOSPC')));

    await pickMedia({
      ...device.services,
      mediaLibrary: { ...mediaLibrary, pickMedia: failAfterCopying },
    });

    expect(await screen.findByText(/choose them in Files/)).toBeOnTheScreen();
    expect(device.listCache()).toEqual([]);
  });

  it("deletes the picker's copies when the user leaves", async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo(), 'b.mp4': createVideo() });
    await pickMedia(device.services);
    await screen.findByText('Estimated size');
    expect(device.listCache()).toHaveLength(2);

    await pressButton('Back');

    await waitFor(() => expect(device.listCache()).toEqual([]));
  });

  it('deletes the temporary files of a killed process at launch', async () => {
    const device = createMediaDevice({ 'a.jpg': await createPhoto() });
    await device.services.mediaLibrary.pickMedia();

    await renderApp(device.services);
    await openTool('Compressor');

    expect(device.listCache()).toEqual([]);
  });
});

describe('paths from Files', () => {
  async function sendFromFiles(contents) {
    const device = createMediaDevice(contents);
    await renderApp(device.services);
    await openTool('Files');
    await selectEntries(/^0.mp4/);
    if (device.paths.length > 1) {
      await pressCheckbox('Select all');
    }
    await pressButton(/^Compress/);
    return device;
  }

  it('makes no copy of the selection', async () => {
    const device = await sendFromFiles({ '0.mp4': createVideo() });

    await screen.findByText('Estimated size');

    expect(device.listCache()).toEqual([]);
  });

  it('shows the new album in Files afterwards', async () => {
    await sendFromFiles({ '0.mp4': createVideo() });
    await runBatch();

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Pictures/ })).toHaveTextContent(/4.6 KB/);
  });

  it('refuses more than 20 items', async () => {
    const names = Array.from({ length: 21 }, (_, index) => `${index}.mp4`);

    await sendFromFiles(Object.fromEntries(names.map((name) => [name, 'video'])));

    expect(await screen.findByText(/up to 20 /)).toBeOnTheScreen();
  });
});

describe('running a batch', () => {
  it('keeps the screen awake until the batch ends', async () => {
    const { lifecycle } = await startPendingBatch();
    expect(lifecycle.isScreenKeptAwake()).toBe(true);

    await pressButton('Cancel');

    await waitFor(() => expect(lifecycle.isScreenKeptAwake()).toBe(false));
  });

  it('keeps the finished copy and cancels the other items', async () => {
    const { device } = await startPendingBatch();

    await pressButton('Cancel');

    expect(await screen.findAllByText('Cancelled')).toHaveLength(2);
    expect(device.listAlbum()).toEqual(['a.jpg']);
  });

  it('asks before Back stops the batch', async () => {
    await startPendingBatch();

    await pressButton('Back');
    await pressButton('Stop');

    expect(await screen.findByText('1 of 3 compressed')).toBeOnTheScreen();
  });

  it('continues after a failed item', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo(), 'b.jpg': await createPhoto() });
    device.controls.encodedVideo = readVideoFixture('withoutAudio');
    await pickMedia(device.services);

    await runBatch();

    expect(screen.getByText(/would have lost sound/)).toBeOnTheScreen();
    expect(device.listAlbum()).toEqual(['b.jpg']);
  });

  it('states how much free space an item needs', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo() });
    device.services.fileSystem.getDiskSpace = async () => ({ totalBytes: 1e9, freeBytes: 30_000 });
    await pickMedia(device.services);

    await runBatch();

    expect(screen.getByText('Not enough free space. It needs 49.1 KB.')).toBeOnTheScreen();
  });

  it('switches between the original and the copy of a photo', async () => {
    await pickMedia(createMediaDevice({ 'a.jpg': await createPhoto() }).services);
    await runBatch();
    await pressButton('Compare a.jpg');
    expect(screen.getByRole('img', { name: /^After/ })).toBeOnTheScreen();

    await pressRadio(/^Before/);

    expect(screen.getByRole('img', { name: /^Before/ })).toBeOnTheScreen();
  });
});
