import type { EncodingSteps, JobOptions } from './compressionJob';
import { createOutputExif } from './formats/exif';
import { addExifToJpeg, parseJpeg } from './formats/jpeg';
import { addExifToWebp, parseWebp } from './formats/webp';
import type { ImageFile, MediaServices } from './inspectMedia';
import { MediaError } from './mediaError';
import { fitDimensions, PRESETS } from './presets';
import { reportError } from '../../utils/errors';

/** Android's decoder rounds twice when it scales. */
const DIMENSION_TOLERANCE_PIXELS = 2;

const OPAQUE_OUTPUT = {
  format: 'jpeg',
  extension: 'jpg',
  parseOutput: parseJpeg,
  addExif: addExifToJpeg,
} as const;
const ALPHA_OUTPUT = {
  format: 'webp',
  extension: 'webp',
  parseOutput: parseWebp,
  addExif: addExifToWebp,
} as const;

export function createImageSteps(
  { mediaCodec, mediaFiles }: MediaServices,
  source: ImageFile,
  { presetName }: JobOptions,
): EncodingSteps {
  const { imageLongEdge: maxLongEdge, imageQuality: quality } = PRESETS[presetName];
  const { format, extension, parseOutput, addExif } = source.hasAlpha
    ? ALPHA_OUTPUT
    : OPAQUE_OUTPUT;
  const expectedDimensions = fitDimensions(source, maxLongEdge);

  /** Returns null if `sourceExif` is malformed or too large for the output's format. */
  function addSourceExif(outputBytes: Uint8Array, sourceExif: Uint8Array): Uint8Array | null {
    try {
      return addExif(outputBytes, createOutputExif(sourceExif, expectedDimensions));
    } catch (error) {
      reportError('copyExif', error);
      return null;
    }
  }

  return {
    outputExtension: extension,
    encodeSource: () => mediaCodec.encodeImage(source.entry.path, { maxLongEdge, quality, format }),
    async validateOutput(outputPath) {
      // Android decodes a truncated image without an error, but the parser rejects it.
      parseOutput(await mediaFiles.readFile(outputPath));
      const { width, height } = await mediaCodec.decodeImage(outputPath);
      const deviationPixels = Math.max(
        Math.abs(width - expectedDimensions.width),
        Math.abs(height - expectedDimensions.height),
      );
      if (deviationPixels > DIMENSION_TOLERANCE_PIXELS) {
        throw new MediaError('invalidOutput');
      }
    },
    async copyMetadata(outputPath) {
      if (!source.exif) {
        return [];
      }
      const bytes = addSourceExif(await mediaFiles.readFile(outputPath), source.exif);
      if (!bytes) {
        return ['date', 'location'];
      }
      await mediaFiles.writeRange(outputPath, 0, bytes);
      return [];
    },
  };
}
