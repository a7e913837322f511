import type { UserApp } from './userApps';
import type { InstalledAppsPort } from '../../ports/installedApps';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';
import { throttleProgress } from '../../utils/throttleProgress';

const SIZE_QUERY_CONCURRENCY = 4;

/** The three parts do not overlap, and add up to `totalBytes`. */
export interface AppSizes {
  appBytes: number;
  dataBytes: number;
  cacheBytes: number;
  totalBytes: number;
}

export interface AppEntry extends UserApp {
  sizes: AppSizes | null;
}

/** Holds null for a package that was queried and whose sizes are unavailable. */
export type SizesByPackage = ReadonlyMap<string, AppSizes | null>;

interface MeasureOptions {
  signal?: AbortSignal;
  /** Receives the sizes measured so far, in a map that later measurements modify. */
  onProgress?: (sizesByPackage: SizesByPackage) => void;
}

/** Resolves to null if the system does not supply the sizes of `packageName`. */
export async function measureApp(
  installedApps: InstalledAppsPort,
  packageName: string,
): Promise<AppSizes | null> {
  const stats = await installedApps
    .getStorageStats(packageName)
    .catch(createErrorHandler('measureApp', null));
  if (!stats) {
    return null;
  }
  const { appBytes, cacheBytes } = stats;
  const dataBytes = Math.max(0, stats.dataBytes - cacheBytes);
  return { appBytes, dataBytes, cacheBytes, totalBytes: appBytes + dataBytes + cacheBytes };
}

export async function measureApps(
  installedApps: InstalledAppsPort,
  apps: readonly UserApp[],
  { signal, onProgress }: MeasureOptions = {},
): Promise<SizesByPackage> {
  const sizesByPackage = new Map<string, AppSizes | null>();
  const reportProgress = throttleProgress(onProgress);
  await forEachConcurrently(
    apps,
    { concurrency: SIZE_QUERY_CONCURRENCY, signal },
    async ({ packageName }) => {
      sizesByPackage.set(packageName, await measureApp(installedApps, packageName));
      reportProgress(sizesByPackage);
    },
  );
  return sizesByPackage;
}

export function attachSizes(apps: readonly UserApp[], sizesByPackage: SizesByPackage): AppEntry[] {
  return apps.map((app) => ({ ...app, sizes: sizesByPackage.get(app.packageName) ?? null }));
}

/** An app whose sizes are unavailable adds nothing. */
export function sumTotalBytes(apps: readonly AppEntry[]): number {
  return apps.reduce((totalBytes, app) => totalBytes + (app.sizes?.totalBytes ?? 0), 0);
}
