import fs from 'node:fs';

import sharp from 'sharp';

import { inspectMedia, MAX_IMAGE_BYTES } from './inspectMedia';
import { createMediaDevice, inspectContent } from '../../../test/support/mediaDevice';
import {
  createNoise,
  createPhoto,
  createVideo,
  readImageFixture,
  readVideoFixture,
} from '../../../test/support/mediaSamples';

describe('inspectMedia', () => {
  it.each(['jpeg', 'png', 'webp', 'avif'])('reads a %s file of any name', async (format) => {
    const content = await createNoise(40, 30).toFormat(format).toBuffer();

    expect(await inspectContent(content, 'a.jpeg')).toMatchObject({ width: 40, height: 30 });
  });

  it.each(['jpeg', 'png', 'webp', 'avif'])('rejects a truncated %s file', async (format) => {
    const content = await createNoise(80, 60).toFormat(format).toBuffer();

    await expect(inspectContent(content.subarray(0, -50))).rejects.toThrow(/^The \w+ file/);
  });

  it('reads a JPEG with padding between its segments', async () => {
    const photo = await createPhoto(40, 30);
    const content = Buffer.concat([photo.subarray(0, 2), Buffer.alloc(3, 0xff), photo.subarray(2)]);

    expect(await inspectContent(content)).toMatchObject({ width: 40, height: 30 });
  });

  it('reads a progressive JPEG to its end', async () => {
    const content = await createNoise().jpeg({ progressive: true }).toBuffer();

    expect(await inspectContent(content)).toMatchObject({ metadata: { hasTrailerData: false } });
  });

  it('reads the tiles and the alpha channel of a HEIF file as one image', async () => {
    expect(await inspectContent(readImageFixture('tiled.avif'))).toMatchObject({
      width: 128,
      hasAlpha: true,
    });
  });

  it('rejects a HEIF file whose extents take no bytes', async () => {
    const content = readImageFixture('tiled.avif');
    content[content.indexOf('iloc') + 8] = 0;

    await expect(inspectContent(content)).rejects.toThrow('states no extent lengths');
  });

  it('rejects a video whose last mdat box is truncated', async () => {
    const content = Buffer.concat([createVideo(), Buffer.from('\0\0\x10\0mdat, a partial frame')]);

    await expect(inspectContent(content)).rejects.toThrow('ends before its media data');
  });

  it.each(['.trashed-1700000000-a.mp4', '.PENDING-1700000000-a.mp4'])(
    'rejects the hidden file %s',
    async (fileName) => {
      await expect(inspectContent(createVideo(), fileName)).rejects.toMatchObject({
        reason: 'trashed',
      });
    },
  );

  it('rejects a truncated video', async () => {
    const content = readVideoFixture('source').subarray(0, -50);

    await expect(inspectContent(content)).rejects.toThrow('lacks a valid moov');
  });

  it('reads a video that is followed by data other than boxes', async () => {
    const content = Buffer.concat([createVideo(), Buffer.from('An index that a camera appended')]);

    expect(await inspectContent(content)).toMatchObject({ kind: 'video' });
  });

  it.each(['gif', 'webp'])('rejects an animated %s', async (format) => {
    const frames = await Promise.all([1, 2].map(() => createNoise(20, 20).png().toBuffer()));
    const content = await sharp(frames, { join: { animated: true } })
      .toFormat(format)
      .toBuffer();

    await expect(inspectContent(content)).rejects.toMatchObject({ reason: 'animated' });
  });

  it('rejects an animated PNG', async () => {
    const content = await createNoise(20, 20).png().toBuffer();
    content.write('acTL', content.indexOf('pHYs'));

    await expect(inspectContent(content)).rejects.toMatchObject({ reason: 'animated' });
  });

  it.each([
    ['empty.jpg', 'empty', ''],
    ['photo.DNG', 'raw', 'II*'],
    ['text.jpg', 'unsupported', 'Not an image'],
    ['burst.heic', 'multipleImages', readImageFixture('burst.heic')],
    ['fragmented.mp4', 'unsupported', createVideo('fragmented')],
  ])('rejects %s as %s', async (name, reason, content) => {
    await expect(inspectContent(content, name)).rejects.toMatchObject({ reason });
  });

  it('rejects an image over the size limit', async () => {
    const { services, paths } = createMediaDevice({ 'a.jpg': await createPhoto() });
    fs.truncateSync(paths[0], MAX_IMAGE_BYTES + 1);

    await expect(inspectMedia(services, paths[0])).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
