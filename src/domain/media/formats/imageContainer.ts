import type { ByteRange } from './bytes';
import type { Dimensions } from '../../../ports/mediaCodec';

/** What the parser of each image format returns. The dimensions are those of the upright image. */
export interface ImageContainer extends Dimensions {
  hasAlpha: boolean;
  /** The TIFF structure of the EXIF block. */
  exif: Uint8Array | undefined;
  /** All other metadata as Latin-1, one block a line. */
  metadataText: string;
  /** The coded pixels, without any metadata. */
  dataRanges: ByteRange[];
  /** The length of what a camera appended after the image. */
  trailerBytes: number;
  /** The relative amount of detail that one byte of the coded pixels holds. */
  codingEfficiency: number;
}

/** Assumes that PNG and lossless WebP take twice the size of a JPEG of quality 100. */
export const LOSSLESS_EFFICIENCY = 0.4;
/** Assumes that HEIF, AVIF and lossy WebP take half the size of a JPEG of quality 95. */
export const MODERN_CODEC_EFFICIENCY = 3.9;
