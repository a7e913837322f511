import { version as encoderVersion } from 'react-native-compressor/package.json';

import { predictOutputFrameCount } from './videoEncoderSupport';
import { inspectContent } from '../../../test/support/mediaDevice';
import { readVideoFixture } from '../../../test/support/mediaSamples';

/** AAC-LC at 48 kHz in stereo, with an extension that declares SBR absent. */
const AAC_STEREO_CONFIG = '119056e500';

function createVideoWithAudioConfig(configHex) {
  const content = readVideoFixture('aacStereo');
  content.write(configHex, content.indexOf(AAC_STEREO_CONFIG, 0, 'hex'), 'hex');
  return content;
}

function encodeBox(type, ...contents) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

/** Appends the tag to the final `moov` box, as a float in a plain `meta` box. */
function createAndroidRecording(captureFrameRate) {
  const value = Buffer.alloc(4);
  value.writeFloatBE(captureFrameRate);
  const keys = ['com.android.version', 'com.android.capture.fps'].map((key) =>
    encodeBox('mdta', key),
  );
  const meta = encodeBox(
    'meta',
    encodeBox('keys', [0, 0, 0, 0, 0, 0, 0, keys.length], ...keys),
    encodeBox(
      'ilst',
      encodeBox([0, 0, 0, 1], encodeBox('data', [0, 0, 0, 1, 0, 0, 0, 0], '14')),
      encodeBox([0, 0, 0, 2], encodeBox('data', [0, 0, 0, 23, 0, 0, 0, 0], value)),
    ),
  );
  const content = Buffer.concat([readVideoFixture('aacStereo'), meta]);
  const moovOffset = content.indexOf('moov') - 4;
  content.writeUInt32BE(content.length - moovOffset, moovOffset);
  return content;
}

describe('video encoder support', () => {
  it('describes the installed version of the encoder', () => {
    expect(encoderVersion).toBe('2.0.3');
  });

  it.each([
    'aacStereo',
    'aac6Channels',
    'quickTime',
    'withoutAudio',
    'frameRate2',
    'frameRate60',
    'captureRate30',
  ])('accepts %s', async (fixtureName) => {
    expect(await inspectContent(readVideoFixture(fixtureName))).toMatchObject({ kind: 'video' });
  });

  it.each([
    ['pcm', 'unsupportedAudio'],
    ['mp3', 'unsupportedAudio'],
    ['opus', 'unsupportedAudio'],
    ['ac3', 'unsupportedAudio'],
    ['aacMain', 'unsupportedAudio'],
    ['aac96kHz', 'unsupportedAudio'],
    ['aac8Channels', 'unsupportedAudio'],
    ['aacCustomLayout', 'unsupportedAudio'],
    ['twoAudioTracks', 'multipleTracks'],
    ['twoVideoTracks', 'multipleTracks'],
    ['withoutVideo', 'unsupported'],
    ['captureRate2', 'unsupportedFrameRate'],
    ['variableFrameRate', 'unsupportedFrameRate'],
    ['delayedAudio', 'unsupportedEdits'],
    ['trimmed', 'unsupportedEdits'],
  ])('skips %s as %s', async (fixtureName, reason) => {
    await expect(inspectContent(readVideoFixture(fixtureName))).rejects.toMatchObject({ reason });
  });

  it.each([
    ['HE-AAC', '2b11880000'],
    ['HE-AAC v2', 'eb09880000'],
    ['HE-AAC that is declared as an extension of AAC-LC', '131056e598'],
    ['AAC-LC with frames of 960 samples', '119456e500'],
  ])('skips %s', async (_, configHex) => {
    await expect(inspectContent(createVideoWithAudioConfig(configHex))).rejects.toMatchObject({
      reason: 'unsupportedAudio',
    });
  });

  it('skips a video codec that Android cannot decode', async () => {
    const content = readVideoFixture('withoutAudio');
    content.write('apcn', content.lastIndexOf('avc1'));

    await expect(inspectContent(content)).rejects.toMatchObject({ reason: 'unsupported' });
  });

  it("skips a time-lapse with Android's form of the capture rate", async () => {
    await expect(inspectContent(createAndroidRecording(2))).rejects.toMatchObject({
      reason: 'unsupportedFrameRate',
    });
  });
});

describe('predictOutputFrameCount', () => {
  it('keeps every frame if the capture rate equals the frame rate', async () => {
    const source = await inspectContent(createAndroidRecording(30));

    expect(await predictOutputFrameCount(source)).toBe(30);
  });

  it('keeps 29 of 30 frames if the audio track is slightly longer', async () => {
    const source = await inspectContent(readVideoFixture('aacStereo'));

    expect(await predictOutputFrameCount(source)).toBe(29);
  });

  it('keeps half of the frames at 120 frames a second', async () => {
    const source = await inspectContent(readVideoFixture('slowMotion'));

    expect(await predictOutputFrameCount(source)).toBe(6);
  });
});
