import type { Dimensions } from './mediaCodec';

export interface PixelRequest {
  lumaEdge: number;
  /** Must divide `lumaEdge`. */
  colorEdge: number;
  /** A larger image is refused before it is decoded. */
  maxPixelCount: number;
}

/** An upright photo, stretched to squares in row order. The dimensions are those of the original. */
export interface PhotoPixels extends Dimensions {
  /** `lumaEdge`² bytes. */
  luma: Uint8Array;
  /** `colorEdge`² pixels of three sRGB bytes. */
  rgb: Uint8Array;
  /** As in EXIF, "2026:01:31 18:05:59", and not validated. */
  captureTime: string | null;
}

export interface PhotoPixelsPort {
  /**
   * Resolves to null if the content is damaged or in an unsupported format. Rejects if the file is
   * unreadable or exceeds `maxPixelCount`.
   */
  readPixels(path: string, request: PixelRequest): Promise<PhotoPixels | null>;
}
