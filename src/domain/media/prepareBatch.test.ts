import fs from 'node:fs';

import { prepareBatch } from './prepareBatch';
import { REDACTED_GPS_VALUE } from '../../../test/fakes/nodeMedia';
import { buildIndex } from '../../../test/support/buildIndex';
import { createMediaDevice } from '../../../test/support/mediaDevice';
import {
  CAMERA_TAGS,
  createNoise,
  createPhoto,
  createVideo,
} from '../../../test/support/mediaSamples';

/** `afterPick` runs once the picker has made its copies. */
async function preparePickedFiles({ services }, afterPick) {
  const paths = await services.mediaLibrary.pickMedia();
  afterPick?.();
  const selection = { origin: 'picker', paths, index: await buildIndex(services.fileSystem) };
  const { inputs } = await prepareBatch(services, selection, new AbortController().signal);
  return inputs;
}

describe('prepareBatch', () => {
  it.each(['jpeg', 'png', 'webp', 'avif'])('finds the unredacted %s original', async (format) => {
    const content = await createNoise(40, 30).withExif(CAMERA_TAGS).toFormat(format).toBuffer();
    const device = createMediaDevice({ [`a.${format}`]: content });

    const [{ source, keepOnlyReason }] = await preparePickedFiles(device);

    expect([source.entry.path, keepOnlyReason]).toEqual([device.paths[0], null]);
    expect(Buffer.from(source.exif).includes(REDACTED_GPS_VALUE)).toBe(true);
  });

  it("deletes the picker's copy once the original is found", async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo() });

    await preparePickedFiles(device);

    expect(device.listCache()).toEqual([]);
  });

  it.each([
    ['1000.jpg', createPhoto, 50_000],
    ['1000.mp4', createVideo, 100],
  ])('does not match %s by name and size alone', async (name, createContent, dataOffset) => {
    const content = await createContent();
    const device = createMediaDevice({ [name]: content });
    content[dataOffset] ^= 1;

    const [input] = await preparePickedFiles(device, () =>
      fs.writeFileSync(device.paths[0], content),
    );

    expect(input.keepOnlyReason).toBe('originalNotFound');
  });

  it('allows only Keep when two files match', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo(), 'b.mp4': createVideo() });

    const [input] = await preparePickedFiles(device);

    expect(input.keepOnlyReason).toBe('severalOriginals');
  });

  it('makes one job of two picked items with the same original', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo() });
    device.controls.pickedPaths = [device.paths[0], device.paths[0]];

    expect(await preparePickedFiles(device)).toHaveLength(1);
  });
});
