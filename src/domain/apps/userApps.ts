import type { InstalledApp, InstalledAppsPort } from '../../ports/installedApps';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';

const APP_QUERY_CONCURRENCY = 8;

export interface UserApp extends InstalledApp {
  /** Null without usage access, and if Android has no record of a use. */
  lastUsedAtMs: number | null;
}

/** Resolves to an empty map if the usage history cannot be read. */
function loadLastUseTimes(installedApps: InstalledAppsPort): Promise<Map<string, number>> {
  return installedApps.getLastUseTimes().catch(createErrorHandler('getLastUseTimes', new Map()));
}

/** Resolves to null if `packageName` is not installed. */
export async function loadUserApp(
  installedApps: InstalledAppsPort,
  packageName: string,
): Promise<UserApp | null> {
  const [app, lastUseTimes] = await Promise.all([
    installedApps.getApp(packageName),
    loadLastUseTimes(installedApps),
  ]);
  return app && { ...app, lastUsedAtMs: lastUseTimes.get(packageName) ?? null };
}

/** Lists the apps that the user installed, unordered. The list is partial if `signal` is aborted. */
export async function listUserApps(
  installedApps: InstalledAppsPort,
  signal?: AbortSignal,
): Promise<UserApp[]> {
  const [packages, lastUseTimes] = await Promise.all([
    installedApps.listPackages(),
    loadLastUseTimes(installedApps),
  ]);
  const apps: UserApp[] = [];
  await forEachConcurrently(
    packages.filter(({ isSystem }) => !isSystem),
    { concurrency: APP_QUERY_CONCURRENCY, signal },
    async ({ packageName }) => {
      const app = await installedApps.getApp(packageName);
      if (app) {
        apps.push({ ...app, lastUsedAtMs: lastUseTimes.get(packageName) ?? null });
      }
    },
  );
  return apps;
}
