import { photosModule } from '../../modules/sparebyte/src/PhotosModule';
import type { PhotoPixelsPort } from '../ports/photoPixels';

export function createPhotoPixelsAdapter(): PhotoPixelsPort {
  return {
    async readPixels(path, { lumaEdge, colorEdge, maxPixelCount }) {
      const pixels = await photosModule.decodePhoto(path, lumaEdge, colorEdge, maxPixelCount);
      if (!pixels) {
        return null;
      }
      return { ...pixels, captureTime: await photosModule.readExifTag(path, 'DateTimeOriginal') };
    },
  };
}
