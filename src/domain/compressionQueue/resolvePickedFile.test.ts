import fs from 'node:fs';

import { resolvePickedFile } from './resolvePickedFile';
import { buildIndex } from '../../../test/support/buildIndex';
import { createMediaDevice } from '../../../test/support/mediaDevice';
import {
  CAMERA_TAGS,
  createNoise,
  createPhoto,
  createVideo,
} from '../../../test/support/mediaSamples';

/** Picks the first file of the device. `afterPick` runs once the picker has made its copy. */
async function resolveFirstFile({ services }, afterPick) {
  const [pickedPath] = await services.mediaLibrary.pickMedia();
  afterPick?.();
  return resolvePickedFile(services, [await buildIndex(services.fileSystem)], pickedPath);
}

describe('resolvePickedFile', () => {
  it.each(['jpeg', 'png', 'webp', 'avif'])('finds the unredacted %s original', async (format) => {
    const content = await createNoise(40, 30).withExif(CAMERA_TAGS).toFormat(format).toBuffer();
    const device = createMediaDevice({ [`a.${format}`]: content });

    expect(await resolveFirstFile(device)).toEqual({ path: device.paths[0], keepOnlyReason: null });
  });

  it.each([
    ['1000.jpg', createPhoto, 50_000],
    ['1000.mp4', createVideo, 100],
  ])('does not match %s by name and size alone', async (name, createContent, dataOffset) => {
    const content = await createContent();
    const device = createMediaDevice({ [name]: content });
    content[dataOffset] ^= 1;

    const file = await resolveFirstFile(device, () => fs.writeFileSync(device.paths[0], content));

    expect(file.keepOnlyReason).toBe('originalNotFound');
  });

  it('reads the oldest of two identical files, for its date, and allows only Keep', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo(), 'b.mp4': createVideo() });
    fs.utimesSync(device.paths[1], new Date('2019-06-01'), new Date('2019-06-01'));

    expect(await resolveFirstFile(device)).toEqual({
      path: device.paths[1],
      keepOnlyReason: 'severalOriginals',
    });
  });

  it("ignores an identical file in the gallery's trash", async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo(), '.trashed-1-a.mp4': createVideo() });

    expect(await resolveFirstFile(device)).toEqual({ path: device.paths[0], keepOnlyReason: null });
  });
});
