import type { AppEntry } from './appSizes';
import { joinPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { StorageIndex } from '../storage/storageIndex';

const APP_MEDIA_PATTERN = /\/android\/media\/([^/]+)\//i;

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

/** Returns the package names of the apps whose uninstallation would delete any of `paths`. */
export async function findMediaOwners(
  paths: readonly string[],
  signal?: AbortSignal,
): Promise<Set<string>> {
  const packageNames = new Set<string>();
  await createTimeSlicer(signal).forEach(paths, (path) => {
    const packageName = APP_MEDIA_PATTERN.exec(path)?.[1];
    if (packageName) {
      packageNames.add(packageName);
    }
  });
  return packageNames;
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
