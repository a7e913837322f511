import fs from 'node:fs';

import {
  compressFirstFile,
  createMediaDevice,
  inspectContent,
} from '../../../test/support/mediaDevice';
import { createVideo, readVideoFixture } from '../../../test/support/mediaSamples';

function compressWithOutput(encodedVideo, sourceName) {
  const device = createMediaDevice({ 'a.mov': createVideo(sourceName) });
  device.controls.encodedVideo = encodedVideo;
  return compressFirstFile(device);
}

async function inspectSavedCopy(outputName, sourceName) {
  const { output } = await compressWithOutput(readVideoFixture(outputName), sourceName);
  return inspectContent(fs.readFileSync(output.path));
}

describe('video compression', () => {
  it.each([
    ['low', 1920],
    ['medium', 1280],
    ['high', 854],
  ])('encodes at the long edge of the %s preset', async (presetName, maxLongEdge) => {
    const device = createMediaDevice({ 'a.mp4': createVideo() });
    const encodeVideo = jest.spyOn(device.services.mediaCodec, 'encodeVideo');

    await compressFirstFile(device, { presetName });

    expect(encodeVideo.mock.lastCall[1]).toMatchObject({ maxLongEdge });
  });

  it('restores the capture time', async () => {
    const { output } = await compressWithOutput(readVideoFixture('encoded'));

    const bytes = fs.readFileSync(output.path);
    const creationSeconds = bytes.readUInt32BE(bytes.indexOf('mvhd') + 8);
    expect(Date.UTC(1904, 0, 1) + creationSeconds * 1000).toBe(Date.parse('2019-06-01T10:00:00Z'));
  });

  it.each([
    ['iphone', 'withoutAudio'],
    ['iphone', 'moovFirst'],
    ['userDataTags', 'withoutAudio'],
  ])('copies the UTC offset, make and model from %s to %s', async (sourceName, outputName) => {
    const { tags } = await inspectSavedCopy(outputName, sourceName);

    const texts = tags.map(({ name, value }) => [name, Buffer.from(value).toString()]);
    expect(Object.fromEntries(texts)).toMatchObject({
      'com.apple.quicktime.creationdate': '2019-06-01T12:00:00+0200',
      'com.apple.quicktime.make': 'Apple',
      'com.apple.quicktime.model': 'iPhone 15',
    });
  });

  it('restores a last frame of 3 s that the encoder shortened', async () => {
    const { tracks } = await inspectSavedCopy('shortLastFrame', 'longLastFrame');

    expect(Math.round(tracks[0].durationMs)).toBe(5967);
  });

  it('reports no loss for an output with sound and location', async () => {
    expect(await compressWithOutput(readVideoFixture('encoded'))).toMatchObject({ losses: [] });
  });

  it('reports a location that the encoder dropped', async () => {
    const { losses } = await compressWithOutput(readVideoFixture('withoutLocation'));

    expect(losses).toEqual(['location']);
  });

  it('reports a location that the source has only in XMP', async () => {
    const { losses } = await compressWithOutput(readVideoFixture('withoutAudio'), 'xmp');

    expect(losses).toContain('location');
  });

  it('accepts upright pixels for a source with a rotation matrix', async () => {
    const { state } = await compressWithOutput(readVideoFixture('portrait'), 'rotated');

    expect(state).toBe('done');
  });

  it.each(['rotated', 'anamorphic'])(
    'rejects an output with the coded shape of the %s source',
    async (sourceName) => {
      const status = await compressWithOutput(readVideoFixture('withoutAudio'), sourceName);

      expect(status).toEqual({ state: 'failed', reason: 'invalidOutput' });
    },
  );

  it('accepts a silent output for a silent source', async () => {
    const { state } = await compressWithOutput(readVideoFixture('withoutAudio'), 'withoutAudio');

    expect(state).toBe('done');
  });

  it.each([
    ['of 28 bytes', readVideoFixture('encoded').subarray(0, 28), 'invalidOutput'],
    ['without sound', readVideoFixture('withoutAudio'), 'audioLost'],
    ['with MP3 audio', readVideoFixture('outputWithMp3'), 'audioLost'],
    ['with another channel count', readVideoFixture('outputInStereo'), 'audioLost'],
    ['with another sample rate', readVideoFixture('outputAt16kHz'), 'audioLost'],
    ['with 90% of the frames', readVideoFixture('outputWithFewerFrames'), 'framesLost'],
    ['with sound only', readVideoFixture('withoutVideo'), 'invalidOutput'],
    ['whose video track ends early', readVideoFixture('shortVideoTrack'), 'invalidOutput'],
  ])('rejects an output %s', async (_, encodedVideo, reason) => {
    expect(await compressWithOutput(encodedVideo)).toEqual({ state: 'failed', reason });
  });

  it('leaves the source alone when the encoder returns its path', async () => {
    const device = createMediaDevice({ 'a.mp4': createVideo() });
    device.services.mediaCodec.encodeVideo = async (sourcePath) => sourcePath;

    expect(await compressFirstFile(device)).toEqual({ state: 'alreadyOptimized' });
    expect(device.isOriginalIntact('a.mp4')).toBe(true);
  });
});
