import fs from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import {
  createMediaPhone,
  createVideoEntry,
  stallEncoder,
} from '../../../test/support/compressionQueue';
import { chooseAllInFiles, pickMedia, runBatch } from '../../../test/support/compressorFlow';
import { createMediaDevice } from '../../../test/support/mediaDevice';
import { createPhoto, createVideo, readVideoFixture } from '../../../test/support/mediaSamples';
import { pressButton, pressRadio, renderApp } from '../../../test/support/renderApp';
import { MB } from '../../utils/units';

/** Starts a photo, a video that stays at 40% until it is cancelled, and another photo. */
async function startPendingBatch() {
  const device = createMediaDevice({
    'a.jpg': await createPhoto(),
    'b.mp4': createVideo(),
    'c.jpg': await createPhoto(300, 200),
  });
  stallEncoder(device.services, 'b.mp4');
  const { lifecycle } = await pickMedia(device.services);
  await pressButton(/^Start/);
  await screen.findByText('Compressing… 40%');
  return { device, lifecycle };
}

/** The picker delivers a video that is in no directory of the phone. */
function createCloudDevice() {
  const device = createMediaDevice({ 'a.mp4': createVideo() });
  const { pickMedia: copyPickedFiles } = device.services.mediaLibrary;
  device.services.mediaLibrary.pickMedia = () =>
    copyPickedFiles().finally(() => fs.rmSync(device.paths[0]));
  return device;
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
    const device = createCloudDevice();
    await pickMedia(device.services);
    await screen.findByText('Estimated size');
    expect(device.listCache()).toHaveLength(1);

    await pressButton('Back');

    await waitFor(() => expect(device.listCache()).toEqual([]));
  });

  it('deletes the temporary files of a killed process at launch', async () => {
    const device = createMediaDevice({ 'a.jpg': await createPhoto() });
    await device.services.mediaLibrary.pickMedia();

    await renderApp(device.services);

    await waitFor(() => expect(device.listCache()).toEqual([]));
  });

  it("keeps a queued picker's copy across a restart", async () => {
    const device = createCloudDevice();
    stallEncoder(device.services, '.mp4');
    const services = await pickMedia(device.services);
    await pressButton(/^Start/);
    await screen.findByText('Compressing… 40%');
    await screen.unmountAsync();

    await renderApp(services);
    await pressButton('Resume');

    expect(await screen.findByText('1 of 1 compressed')).toBeOnTheScreen();
  });
});

describe('paths from Files', () => {
  async function sendFromFiles() {
    const device = createMediaDevice({ 'a.mp4': createVideo() });
    await chooseAllInFiles(device.services);
    return device;
  }

  it('makes no copy of the selection', async () => {
    const device = await sendFromFiles();

    await screen.findByText('Estimated size');

    expect(device.listCache()).toEqual([]);
  });

  it('shows the new album in Files afterwards', async () => {
    await sendFromFiles();
    await runBatch();

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Pictures/ })).toHaveTextContent(/4.6 KB/);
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

  it('shows Cancel at once while a photo is still being encoded', async () => {
    const device = createMediaDevice({ 'a.jpg': await createPhoto() });
    const encodeImage = jest.spyOn(device.services.mediaCodec, 'encodeImage');
    encodeImage.mockReturnValue(new Promise(() => undefined));
    await pickMedia(device.services);
    await pressButton(/^Start/);
    await waitFor(() => expect(encodeImage).toHaveBeenCalled());

    await pressButton('Cancel');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('shows the time left and the space saved', async () => {
    await startPendingBatch();

    expect(screen.getByLabelText(/^Time left: \d+ s$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Space saved: [\d.]+ KB$/)).toBeOnTheScreen();
  });

  it.each([[['Pause', 'Resume']], [['Cancel', 'Retry']], [['Back', 'Leave', 'Resume']]])(
    'finishes after %j',
    async (buttonNames) => {
      const { device } = await startPendingBatch();

      for (const name of buttonNames) {
        await pressButton(name);
      }

      expect(await screen.findByText('3 of 3 compressed')).toBeOnTheScreen();
      expect(device.listAlbum()).toEqual(['a.jpg', 'b.mp4', 'c.jpg']);
    },
  );

  it('continues after a failed item', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo(), 'b.jpg': await createPhoto() });
    device.controls.encodedVideo = readVideoFixture('withoutAudio');
    await pickMedia(device.services);

    await runBatch();

    expect(screen.getByText(/would have lost sound/)).toBeOnTheScreen();
    expect(device.listAlbum()).toEqual(['b.jpg']);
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

describe('a nearly full phone', () => {
  beforeEach(async () => {
    const videos = [createVideoEntry('a.mp4', 300 * MB), createVideoEntry('b.mp4')];
    await chooseAllInFiles(createMediaPhone(videos, { freeBytes: 500 * MB }));
  });

  it('says before Start which item does not fit', async () => {
    expect(await screen.findByText("1 item doesn't fit yet")).toBeOnTheScreen();
    expect(screen.getByText('Not enough free space. It needs 600 MB.')).toBeOnTheScreen();
  });

  it('offers Free up space to a user who keeps the finished originals', async () => {
    await pressButton(/^Start/);

    await screen.findByText('Replace finished items');

    expect(screen.getByRole('button', { name: 'Free up space' })).toBeOnTheScreen();
  });

  it('continues once the finished items are replaced', async () => {
    await pressButton(/^Start/);

    await pressButton('Replace finished items');
    await pressButton(/^Replace 1 original/);
    await pressButton('Delete now');
    await pressButton('Done');

    expect(await screen.findByText('2 of 2 compressed')).toBeOnTheScreen();
  });
});
