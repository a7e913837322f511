// What the Android encoder of react-native-compressor 2.0.3 preserves. The file names in the
// comments are those of its source, which must be read again when the version changes.

import { parseAacLcFormat } from './formats/aac';
import { createView } from './formats/bytes';
import type { Mp4Container } from './formats/mp4';
import { filterTracks, type Mp4Track } from './formats/mp4Track';
import { MediaError } from './mediaError';
import { createTimeSlicer } from '../../utils/timeSlicer';

/** H.264, HEVC, Dolby Vision, MPEG-4 Visual, H.263, VP9 and AV1, for which Android has decoders. */
const VIDEO_CODEC_PATTERN = /^(avc[13]|hvc1|hev1|dv(h[1e]|a[1v])|mp4v|[sh]263|vp09|av01)$/;
/** Compressor.kt omits an audio track with a higher rate. */
const MAX_SAMPLE_RATE_HZ = 64_000;
/** Track.kt writes the channel count as the channel configuration. They are equal from 1 to 6. */
const MAX_CHANNEL_CONFIGURATION = 6;
/** Allows for AAC's priming samples, and for a camera that starts its tracks one after the other. */
const MAX_START_OFFSET_MS = 250;

const MAX_OUTPUT_FRAME_RATE = 60;
const FALLBACK_OUTPUT_FRAME_RATE = 30;
/** The margin over MAX_OUTPUT_FRAME_RATE allows for a variable rate. */
export const MAX_NORMAL_SPEED_FRAME_RATE = 65;
/** The encoder rounds the frame rate down, so it keeps 29 of an ordinary video's 29.97 frames. */
const MIN_KEPT_FRAME_RATIO = 0.9;
const FRAMES_PER_YIELD_CHECK = 4096;

export function getFrameCount({ tracks }: Mp4Container): number {
  return filterTracks(tracks, 'vide')[0].sampleCount;
}

export function getFrameRate({ sampleCount, durationMs }: Mp4Track): number {
  return (sampleCount * 1000) / durationMs;
}

/** VideoCompressorHelper.kt prefers the capture rate, which in a time-lapse is far too low. */
function getOutputFrameRate(source: Mp4Container): number {
  const fileDurationMs = Math.round(Math.max(...source.tracks.map((track) => track.durationMs)));
  const frameRate =
    Math.floor(source.captureFrameRate) ||
    Math.floor((getFrameCount(source) * 1000) / fileDurationMs) ||
    FALLBACK_OUTPUT_FRAME_RATE;
  return Math.min(frameRate, MAX_OUTPUT_FRAME_RATE);
}

function* iterateFrameTimesUs({ timeToSampleTable, timescale }: Mp4Track): Generator<number> {
  const view = createView(timeToSampleTable);
  let elapsedTicks = 0;
  for (let offset = 0; offset + 8 <= view.byteLength; offset += 8) {
    const frameTicks = view.getUint32(offset + 4);
    for (let remainingCount = view.getUint32(offset); remainingCount > 0; remainingCount -= 1) {
      yield Math.floor((elapsedTicks * 1e6) / timescale);
      elapsedTicks += frameTicks;
    }
  }
}

/**
 * If the output rate is below the source's mean rate, Compressor.kt keeps at most one frame per
 * output interval. A video with a variable rate then loses most of the frames of its bursts.
 */
export async function predictOutputFrameCount(source: Mp4Container): Promise<number> {
  const [track] = filterTracks(source.tracks, 'vide');
  const outputFrameRate = getOutputFrameRate(source);
  if (outputFrameRate >= Math.round(getFrameRate(track))) {
    return track.sampleCount;
  }

  const slicer = createTimeSlicer();
  const intervalUs = Math.floor(1e6 / outputFrameRate);
  let nextDueUs = 0;
  let frameCount = 0;
  let keptCount = 0;
  for (const timeUs of iterateFrameTimesUs(track)) {
    frameCount += 1;
    if (frameCount > track.sampleCount) {
      throw new Error(`The stts box lists more than sampleCount (${track.sampleCount}) samples`);
    }
    if (timeUs >= nextDueUs) {
      const isAfterGap = timeUs >= nextDueUs + intervalUs;
      nextDueUs = (isAfterGap ? timeUs : nextDueUs) + intervalUs;
      keptCount += 1;
    }
    if (frameCount % FRAMES_PER_YIELD_CHECK === 0) {
      await slicer.yieldIfExpired();
    }
  }
  return keptCount;
}

async function areFramesPreserved(source: Mp4Container, track: Mp4Track): Promise<boolean> {
  // Slow motion at the highest output rate is accepted, because predictLosses names that loss.
  if (getFrameRate(track) > MAX_NORMAL_SPEED_FRAME_RATE) {
    return getOutputFrameRate(source) === MAX_OUTPUT_FRAME_RATE;
  }
  return (await predictOutputFrameCount(source)) / track.sampleCount >= MIN_KEPT_FRAME_RATIO;
}

function isVideoDecodable({ sampleEntries }: Mp4Track): boolean {
  return sampleEntries.length === 1 && VIDEO_CODEC_PATTERN.test(sampleEntries[0].type);
}

/** Compressor.kt copies the packets of any codec, and Track.kt labels them as AAC-LC. */
function isAudioPreserved({ sampleEntries }: Mp4Track): boolean {
  const format = sampleEntries.length === 1 ? parseAacLcFormat(sampleEntries[0]) : null;
  return (
    format !== null &&
    format.sampleRateHz <= MAX_SAMPLE_RATE_HZ &&
    format.channelConfiguration >= 1 &&
    format.channelConfiguration <= MAX_CHANNEL_CONFIGURATION
  );
}

/** MP4Builder.kt writes no edit list, so each track of an output plays whole and from time 0. */
function isTimelinePreserved({ edits }: Mp4Track): boolean {
  const mediaEdits = edits.filter((edit) => edit.mediaStartMs !== null);
  return (
    mediaEdits.length <= 1 &&
    mediaEdits.every((edit) => edit.hasNormalRate) &&
    edits.every((edit) => (edit.mediaStartMs ?? edit.durationMs) <= MAX_START_OFFSET_MS)
  );
}

/** Rejects with a `MediaError` unless the encoder preserves the sound and frames of `source`. */
export async function assertEncoderSupport(source: Mp4Container): Promise<void> {
  const videoTracks = filterTracks(source.tracks, 'vide');
  const audioTracks = filterTracks(source.tracks, 'soun');
  if (videoTracks.length > 1 || audioTracks.length > 1) {
    throw new MediaError('multipleTracks');
  }
  if (!videoTracks.some(isVideoDecodable)) {
    throw new MediaError('unsupported');
  }
  if (!audioTracks.every(isAudioPreserved)) {
    throw new MediaError('unsupportedAudio');
  }
  if (![...videoTracks, ...audioTracks].every(isTimelinePreserved)) {
    throw new MediaError('unsupportedEdits');
  }
  if (!(await areFramesPreserved(source, videoTracks[0]))) {
    throw new MediaError('unsupportedFrameRate');
  }
}
