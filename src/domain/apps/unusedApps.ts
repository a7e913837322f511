import { type AppEntry, attachSizes, measureApps, sumTotalBytes } from './appSizes';
import { listUserApps, type UserApp } from './userApps';
import type { InstalledAppsPort } from '../../ports/installedApps';
import { DAY_MS } from '../../utils/units';

export const UNUSED_AFTER_DAYS = 90;

type UnusedAppsResult =
  { status: 'usageAccessMissing' } | { status: 'loaded'; apps: AppEntry[]; totalBytes: number };

/** An app whose last use is unknown is not unused. */
export function isUnusedApp({ installedAtMs, lastUsedAtMs }: UserApp): boolean {
  const cutoffMs = Date.now() - UNUSED_AFTER_DAYS * DAY_MS;
  return lastUsedAtMs !== null && lastUsedAtMs <= cutoffMs && installedAtMs <= cutoffMs;
}

/** Rejects if the apps cannot be listed. */
export async function findUnusedApps(installedApps: InstalledAppsPort): Promise<UnusedAppsResult> {
  if (!(await installedApps.hasUsageAccess())) {
    return { status: 'usageAccessMissing' };
  }
  const unusedApps = (await listUserApps(installedApps)).filter(isUnusedApp);
  const apps = attachSizes(unusedApps, await measureApps(installedApps, unusedApps));
  return { status: 'loaded', apps, totalBytes: sumTotalBytes(apps) };
}
