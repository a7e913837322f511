import { getVideoBitrate, type PresetName } from './presets';
import type { VideoProperties } from '../../ports/mediaCodec';

/** The audio track is copied unchanged; this is its assumed rate in bits per second. */
const AUDIO_BITRATE = 192_000;

/** Returns at most `sizeBytes`, because an output that is not smaller is discarded. */
export function estimateVideoBytes(
  video: VideoProperties & { sizeBytes: number },
  presetName: PresetName,
): number {
  const bytesPerSecond = (getVideoBitrate(video, presetName) + AUDIO_BITRATE) / 8;
  return Math.min(video.sizeBytes, Math.round((bytesPerSecond * video.durationMs) / 1000));
}
