import type { Dimensions } from '../../ports/mediaCodec';
import { KB } from '../../utils/units';

/** The system picker copies each item into the cache. Other selections have no limit. */
export const MAX_PICKED_ITEM_COUNT = 20;
/** A smaller source counts as already optimized, and is not encoded. */
export const MIN_SOURCE_BYTES = 10 * KB;

/** From the lightest compression to the strongest. */
export const PRESET_NAMES = ['low', 'medium', 'high'] as const;

export type PresetName = (typeof PRESET_NAMES)[number];

interface Preset {
  /** From 0 to 100. */
  imageQuality: number;
  imageLongEdge: number;
  videoLongEdge: number;
}

export const PRESETS: Record<PresetName, Preset> = {
  low: { imageQuality: 85, imageLongEdge: 2560, videoLongEdge: 1920 },
  medium: { imageQuality: 70, imageLongEdge: 1920, videoLongEdge: 1280 },
  high: { imageQuality: 50, imageLongEdge: 1280, videoLongEdge: 854 },
};

/** Gives 5.6 Mbit/s at 1080p, 2.5 Mbit/s at 720p and 1.1 Mbit/s at 480p. */
const VIDEO_BITRATE_PER_PIXEL = 2.7;

/** Scales down so that neither edge exceeds `maxLongEdge`. It never scales up. */
export function fitDimensions({ width, height }: Dimensions, maxLongEdge: number): Dimensions {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Returns the bitrate of the output's video track, in bits per second. */
export function getVideoBitrate(source: Dimensions, presetName: PresetName): number {
  const { width, height } = fitDimensions(source, PRESETS[presetName].videoLongEdge);
  return Math.round(width * height * VIDEO_BITRATE_PER_PIXEL);
}
