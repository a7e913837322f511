import type { AppEntry } from '../../domain/apps/appSizes';
import { normalizeSearchText } from '../../utils/searchText';
import type { SortOrder } from '../../utils/sortOrder';

export type AppFilter = 'all' | 'unused';
export type AppSortKey = 'name' | keyof typeof SORT_VALUE_GETTERS;

const SORT_VALUE_GETTERS = {
  size: (app: AppEntry) => app.sizes?.totalBytes ?? null,
  cacheSize: (app: AppEntry) => app.sizes?.cacheBytes ?? null,
  installDate: (app: AppEntry) => app.installedAtMs,
  lastUse: (app: AppEntry) => app.lastUsedAtMs,
};

const labelCollator = new Intl.Collator(undefined, { numeric: true });

/** Hermes collates through a call into Java, so call this once per load and not per render. */
export function sortByLabel<App extends { label: string }>(apps: readonly App[]): App[] {
  return [...apps].sort((first, second) => labelCollator.compare(first.label, second.label));
}

/**
 * `appsByLabel` must be in the order of `sortByLabel`, which breaks ties. Apps whose sort value is
 * unavailable come last in both directions.
 */
export function sortApps(
  appsByLabel: readonly AppEntry[],
  { key, direction }: SortOrder<AppSortKey>,
): AppEntry[] {
  const apps = [...appsByLabel];
  const isAscending = direction === 'ascending';
  if (key === 'name') {
    return isAscending ? apps : apps.reverse();
  }
  const getSortValue = SORT_VALUE_GETTERS[key];
  return apps.sort((first, second) => {
    const firstValue = getSortValue(first);
    const secondValue = getSortValue(second);
    if (firstValue === null || secondValue === null) {
      return Number(firstValue === null) - Number(secondValue === null);
    }
    return isAscending ? firstValue - secondValue : secondValue - firstValue;
  });
}

export function searchApps<App extends { label: string }>(
  apps: readonly App[],
  query: string,
): App[] {
  const normalizedQuery = normalizeSearchText(query.trim());
  return apps.filter(({ label }) => normalizeSearchText(label).includes(normalizedQuery));
}
