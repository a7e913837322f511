import { getFileCategory } from '../../src/utils/fileCategories';
import { getBaseName } from '../../src/utils/paths';

export function isMediaFile(path: string): boolean {
  return ['images', 'videos', 'audio'].includes(getFileCategory(getBaseName(path)));
}

/** The MediaStore functions of `FileSystemPort`, with `mediaStore` to steer and inspect them. */
export function createFakeMediaStore() {
  const mediaStore = {
    isConsentGiven: true,
    /** Runs while the consent dialog is open. */
    onConsentRequest: (): void => undefined,
    consentRequests: [] as string[][],
    consentedPaths: new Set<string>(),
    scannedPaths: [] as string[],
  };

  return {
    mediaStore,
    async scanMedia(paths: string[]): Promise<void> {
      mediaStore.scannedPaths = mediaStore.scannedPaths.concat(paths);
    },
    async requestWriteConsent(paths: string[]): Promise<boolean> {
      const mediaPaths = paths.filter(isMediaFile);
      if (mediaPaths.length === 0) {
        return true;
      }
      mediaStore.consentRequests.push(mediaPaths);
      mediaStore.onConsentRequest();
      if (mediaStore.isConsentGiven) {
        mediaPaths.forEach((path) => mediaStore.consentedPaths.add(path));
      }
      return mediaStore.isConsentGiven;
    },
  };
}
