import type { AppEntry } from './appSizes';
import { joinPath } from '../../utils/paths';
import type { StorageIndex } from '../storage/storageIndex';

export interface AppWithMedia extends AppEntry {
  mediaPath: string;
  mediaBytes: number;
  /** The app's size without `mediaBytes`. */
  sizeBytes: number;
}

/** The app's directory in shared storage, which Android deletes with the app. */
export function getAppMediaPath(rootPath: string, packageName: string): string {
  return joinPath(rootPath, `Android/media/${packageName}`);
}

/** Android counts `Android/media/<package>` as the app's data, and `index` counts it as files. */
export function separateAppMedia(apps: readonly AppEntry[], index: StorageIndex): AppWithMedia[] {
  return apps.map((app) => {
    const mediaPath = getAppMediaPath(index.root.path, app.packageName);
    const mediaBytes = index.directoriesByPath.get(mediaPath)?.totalBytes ?? 0;
    const { totalBytes = 0, dataBytes = 0 } = app.sizes ?? {};
    return {
      ...app,
      mediaPath,
      mediaBytes,
      sizeBytes: totalBytes - Math.min(dataBytes, mediaBytes),
    };
  });
}
