import fs from 'node:fs';

import sharp from 'sharp';

import {
  compressContent,
  compressFirstFile,
  createMediaDevice,
} from '../../../test/support/mediaDevice';
import { CAMERA_TAGS, createNoise, createPhoto } from '../../../test/support/mediaSamples';

async function readOutputMetadata(content, options) {
  const { output } = await compressContent(content, options);
  return sharp(output.path).metadata();
}

describe('image compression', () => {
  it.each([
    ['low', 2560],
    ['medium', 1920],
    ['high', 1280],
  ])('scales to the long edge of the %s preset', async (presetName, expectedWidth) => {
    const { width } = await readOutputMetadata(await createPhoto(2800, 200), { presetName });

    expect(width).toBe(expectedWidth);
  });

  it('never scales up', async () => {
    const metadata = await readOutputMetadata(await createPhoto(400, 300));

    expect(metadata).toMatchObject({ width: 400, height: 300 });
  });

  it.each([
    ['JPEG', (image) => image.jpeg({ quality: 98 })],
    ['PNG', (image) => image.png()],
    ['transparent PNG', (image) => image.ensureAlpha(0.5).png()],
    ['opaque PNG with an alpha channel', (image) => image.ensureAlpha(1).png()],
    ['WebP', (image) => image.webp({ lossless: true })],
    ['HEIF', (image) => image.avif({ quality: 98, effort: 0 })],
  ])('keeps the capture time, UTC offset, location and make of a %s', async (_, encode) => {
    const content = await encode(createNoise().withExif(CAMERA_TAGS)).toBuffer();

    const { exif } = await readOutputMetadata(content);

    const expectedValues = ['2019:06:01 12:00:00', '+02:00', 'WGS-84', 'Examplecam'];
    expect(expectedValues.filter((value) => exif.includes(value))).toEqual(expectedValues);
  });

  it.each(['jpeg', 'avif'])('rotates a portrait %s photo exactly once', async (format) => {
    const portrait = createNoise(400, 300).withMetadata({ orientation: 6 });
    const content = await portrait.toFormat(format, { quality: 98, effort: 0 }).toBuffer();

    expect(await readOutputMetadata(content)).toMatchObject({
      width: 300,
      height: 400,
      orientation: 1,
    });
  });

  it.each([
    ['PNG', (image) => image.png()],
    ['palette PNG', (image) => image.png({ palette: true, effort: 1 })],
    ['lossy WebP', (image) => image.webp({ quality: 100 })],
    ['lossless WebP', (image) => image.webp({ lossless: true })],
    ['HEIF', (image) => image.avif({ quality: 98, effort: 0 })],
  ])('keeps the transparency of a %s', async (_, encode) => {
    const content = await encode(createNoise().ensureAlpha(0.5)).toBuffer();

    expect(await readOutputMetadata(content)).toMatchObject({ hasAlpha: true });
  });

  it('reports the loss of date and location if the EXIF block is malformed', async () => {
    const photo = await createPhoto();
    const directoryOffsetPosition = photo.indexOf('Exif') + 10;
    photo.writeUInt32LE(0xfffffff, directoryOffsetPosition);

    expect(await compressContent(photo)).toMatchObject({ losses: ['date', 'location'] });
  });

  it.each([
    ['sideways', (bytes) => sharp(bytes).rotate(90).toBuffer()],
    ['truncated', (bytes) => bytes.subarray(0, 5000)],
  ])('rejects a %s output', async (_, corruptBytes) => {
    const device = createMediaDevice({ 'a.jpg': await createPhoto() });
    const { encodeImage } = device.services.mediaCodec;
    device.services.mediaCodec.encodeImage = async (...parameters) => {
      const path = await encodeImage(...parameters);
      fs.writeFileSync(path, await corruptBytes(fs.readFileSync(path)));
      return path;
    };

    expect(await compressFirstFile(device)).toEqual({ state: 'failed', reason: 'invalidOutput' });
  });
});
