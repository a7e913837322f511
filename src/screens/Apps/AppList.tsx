import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { AppListEmptyState } from './AppListEmptyState';
import { type AppFilter, type AppSortKey, searchApps, sortApps } from './appListQuery';
import { AppRow } from './AppRow';
import { UsageAccessBanner } from './UsageAccessBanner';
import { Banner } from '../../components/Banner';
import { FilterBar, type FilterOption } from '../../components/FilterBar';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SortMenu, type SortOption } from '../../components/SortMenu';
import { VirtualList } from '../../components/VirtualList';
import {
  type AppEntry,
  attachSizes,
  type SizesByPackage,
  sumTotalBytes,
} from '../../domain/apps/appSizes';
import { isUnusedApp, UNUSED_AFTER_DAYS } from '../../domain/apps/unusedApps';
import type { UserApp } from '../../domain/apps/userApps';
import { formatBytes, formatCount } from '../../utils/formatNumber';
import type { SortOrder } from '../../utils/sortOrder';

const SORT_OPTIONS: SortOption<AppSortKey>[] = [
  { key: 'size', label: 'Size', direction: 'descending' },
  { key: 'name', label: 'Name', direction: 'ascending' },
  { key: 'installDate', label: 'Install date', direction: 'descending' },
  { key: 'lastUse', label: 'Last use', direction: 'ascending' },
  { key: 'cacheSize', label: 'Cache size', direction: 'descending' },
];

interface Props {
  appsByLabel: UserApp[];
  sizesByPackage: SizesByPackage;
  hasUsageAccess: boolean;
  initialFilter: AppFilter;
  onReload: () => void;
}

export function AppList({
  appsByLabel,
  sizesByPackage,
  hasUsageAccess,
  initialFilter,
  onReload,
}: Props) {
  const listRef = useRef<FlashListRef<AppEntry>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const [order, setOrder] = useState<SortOrder<AppSortKey>>(SORT_OPTIONS[0]);

  const allApps = attachSizes(appsByLabel, sizesByPackage);
  const unusedApps = allApps.filter(isUnusedApp);
  const unusedBytes = sumTotalBytes(unusedApps);
  const listedApps = sortApps(searchApps(filter === 'unused' ? unusedApps : allApps, query), order);
  const filterOptions: FilterOption<AppFilter>[] = [
    { value: 'all', label: 'All', count: allApps.length },
    { value: 'unused', label: 'Unused', count: hasUsageAccess ? unusedApps.length : undefined },
  ];

  function isSizePending({ packageName }: AppEntry): boolean {
    return hasUsageAccess && !sizesByPackage.has(packageName);
  }

  function describeTotals(): string {
    const countText = formatCount(listedApps.length, 'app');
    if (listedApps.some(isSizePending)) {
      return `${countText} · measuring…`;
    }
    const totalBytes = sumTotalBytes(listedApps);
    return totalBytes > 0 ? `${formatBytes(totalBytes)} · ${countText}` : countText;
  }

  function changeOrder(nextOrder: SortOrder<AppSortKey>): void {
    setOrder(nextOrder);
    listRef.current?.scrollToTop();
  }

  return (
    <Screen
      title="Apps"
      subtitle={describeTotals()}
      headerActions={<SortMenu options={SORT_OPTIONS} order={order} onChange={changeOrder} />}
    >
      <VirtualList
        ref={listRef}
        data={listedApps}
        keyExtractor={(app) => app.packageName}
        renderItem={({ item }) => <AppRow app={item} isSizePending={isSizePending(item)} />}
        ListHeaderComponent={
          <>
            <SearchField label="Search apps" value={query} onChangeText={setQuery} />
            <FilterBar
              label="Apps to show"
              options={filterOptions}
              selectedValue={filter}
              onSelect={setFilter}
            />
            {!hasUsageAccess && <UsageAccessBanner onReturn={onReload} />}
            {filter === 'unused' && unusedBytes > 0 && (
              <Banner
                icon="sleep"
                accent="orange"
                title={`Free up to ${formatBytes(unusedBytes)}`}
                message={`Not opened for ${UNUSED_AFTER_DAYS} days. A keyboard or widget may still be in use.`}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <AppListEmptyState query={query} filter={filter} hasUsageAccess={hasUsageAccess} />
        }
      />
    </Screen>
  );
}
