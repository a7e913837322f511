import { getFileCategory } from '../../src/utils/fileCategories';
import { getBaseName } from '../../src/utils/paths';

export function isMediaFile(path: string): boolean {
  return ['images', 'videos', 'audio'].includes(getFileCategory(getBaseName(path)));
}

/** The MediaStore functions of `FileSystemPort`, with `mediaStore` to steer and inspect them. */
export function createFakeMediaStore(deleteFile: (path: string) => Promise<void>) {
  const mediaStore = {
    isConsentGiven: true,
    consentRequests: [] as string[][],
    scannedPaths: [] as string[],
  };

  return {
    mediaStore,
    async scanMedia(paths: string[]): Promise<void> {
      mediaStore.scannedPaths = mediaStore.scannedPaths.concat(paths);
    },
    async deleteWithConsent(paths: string[]): Promise<boolean> {
      const mediaPaths = paths.filter(isMediaFile);
      if (mediaPaths.length === 0) {
        return true;
      }
      mediaStore.consentRequests.push(mediaPaths);
      if (mediaStore.isConsentGiven) {
        await Promise.allSettled(mediaPaths.map(deleteFile));
      }
      return mediaStore.isConsentGiven;
    },
  };
}
