import type { ImageFile, MediaFile } from './inspectMedia';
import {
  fitDimensions,
  getVideoBitrate,
  MIN_SOURCE_BYTES,
  type PresetName,
  PRESETS,
} from './presets';
import type { VideoProperties } from '../../ports/mediaCodec';

/** The audio track is copied unchanged; this is its assumed rate in bits per second. */
const AUDIO_BITRATE = 192_000;

// Fitted to the JPEG files of Debian's Lomiri, MATE and Plasma wallpapers.
const PIXEL_RATIO_EXPONENT = 0.9;
const IMAGE_SIZE_FACTORS: Record<PresetName, number> = { low: 0.304, medium: 0.193, high: 0.148 };

/** Returns at most `sizeBytes`, because an output that is not smaller is discarded. */
export function estimateVideoBytes(
  video: VideoProperties & { sizeBytes: number },
  presetName: PresetName,
): number {
  const bytesPerSecond = (getVideoBitrate(video, presetName) + AUDIO_BITRATE) / 8;
  return Math.min(video.sizeBytes, Math.round((bytesPerSecond * video.durationMs) / 1000));
}

function estimateImageBytes(image: ImageFile, presetName: PresetName): number {
  const output = fitDimensions(image, PRESETS[presetName].imageLongEdge);
  const pixelRatio = (output.width * output.height) / (image.width * image.height);
  const dataBytes = image.dataRanges.reduce((sum, { lengthBytes }) => sum + lengthBytes, 0);
  const outputBytes =
    dataBytes *
    image.codingEfficiency *
    IMAGE_SIZE_FACTORS[presetName] *
    pixelRatio ** PIXEL_RATIO_EXPONENT;
  // Unlike Math.min, the comparison also discards the NaN that a corrupt header gives.
  return outputBytes < image.entry.sizeBytes ? Math.round(outputBytes) : image.entry.sizeBytes;
}

export function estimateOutputBytes(source: MediaFile, presetName: PresetName): number {
  const { sizeBytes } = source.entry;
  if (sizeBytes < MIN_SOURCE_BYTES) {
    return sizeBytes;
  }
  return source.kind === 'image'
    ? estimateImageBytes(source, presetName)
    : estimateVideoBytes({ ...source, sizeBytes }, presetName);
}
