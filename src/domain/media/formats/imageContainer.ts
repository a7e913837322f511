import type { ByteRange } from './bytes';
import type { MetadataBlocks } from './metadataBlocks';
import type { Dimensions } from '../../../ports/mediaCodec';

/** What the parser of each image format returns. The dimensions are those of the upright image. */
export interface ImageContainer extends Dimensions {
  format: 'jpeg' | 'png' | 'webp' | 'heif';
  hasAlpha: boolean;
  /** The TIFF structure of the EXIF block. */
  exif: Uint8Array | undefined;
  metadataBlocks: MetadataBlocks;
  /** The coded pixels, without any metadata. */
  dataRanges: ByteRange[];
  /** The relative amount of detail that one byte of the coded pixels holds. */
  codingEfficiency: number;
}

/** Assumes that PNG and lossless WebP take twice the size of a JPEG of quality 100. */
export const LOSSLESS_EFFICIENCY = 0.4;
/** Assumes that HEIF, AVIF and lossy WebP take half the size of a JPEG of quality 95. */
export const MODERN_CODEC_EFFICIENCY = 3.9;
