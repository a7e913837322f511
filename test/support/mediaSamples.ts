import fs from 'node:fs';

import sharp from 'sharp';

import { REDACTED_GPS_VALUE } from '../fakes/nodeMedia';

export const CAMERA_TAGS = {
  IFD0: { Make: 'Examplecam' },
  IFD2: { DateTimeOriginal: '2019:06:01 12:00:00', OffsetTimeOriginal: '+02:00' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1', GPSMapDatum: REDACTED_GPS_VALUE },
};

/** Returns a sharp pipeline of noise, which is large in every format. */
export function createNoise(width = 400, height = 300) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } });
}

export function createPhoto(width, height) {
  return createNoise(width, height).withExif(CAMERA_TAGS).jpeg({ quality: 98 }).toBuffer();
}

export function createPhotoWithXmp(description) {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${description}</x:xmpmeta>`;
  return createNoise().withXmp(xmp).jpeg({ quality: 98 }).toBuffer();
}

export function readImageFixture(fileName) {
  return fs.readFileSync(`${__dirname}/../fixtures/images/${fileName}`);
}

export function readVideoFixture(name) {
  return fs.readFileSync(`${__dirname}/../fixtures/videos/${name}.mp4`);
}

/** Appends a `free` box, so that every unpadded fixture is a smaller output. */
export function createVideo(fixtureName = 'source') {
  const padding = Buffer.alloc(20_000);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([readVideoFixture(fixtureName), padding]);
}
