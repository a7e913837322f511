import { plural, t } from '@lingui/core/macro';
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
import { formatBytes } from '../../utils/formatNumber';
import type { SortOrder } from '../../utils/sortOrder';

const DEFAULT_ORDER: SortOrder<AppSortKey> = { key: 'size', direction: 'descending' };

function listSortOptions(): SortOption<AppSortKey>[] {
  return [
    { ...DEFAULT_ORDER, label: t`Size` },
    { key: 'name', label: t`Name`, direction: 'ascending' },
    { key: 'installDate', label: t`Install date`, direction: 'descending' },
    { key: 'lastUse', label: t`Last use`, direction: 'ascending' },
    { key: 'cacheSize', label: t`Cache size`, direction: 'descending' },
  ];
}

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
  const [initialApps] = useState(appsByLabel);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const [order, setOrder] = useState<SortOrder<AppSortKey>>(DEFAULT_ORDER);

  const allApps = attachSizes(appsByLabel, sizesByPackage);
  const unusedApps = allApps.filter(isUnusedApp);
  const unusedBytes = sumTotalBytes(unusedApps);
  const unusedSize = formatBytes(unusedBytes);
  const listedApps = sortApps(searchApps(filter === 'unused' ? unusedApps : allApps, query), order);
  const filterOptions: FilterOption<AppFilter>[] = [
    { value: 'all', label: t({ message: 'All', context: 'apps' }), count: allApps.length },
    {
      value: 'unused',
      label: t({ message: 'Unused', context: 'apps' }),
      count: hasUsageAccess ? unusedApps.length : undefined,
    },
  ];

  function isSizePending({ packageName }: AppEntry): boolean {
    return hasUsageAccess && !sizesByPackage.has(packageName);
  }

  function isMatchUninstalled(): boolean {
    return searchApps(initialApps, query).length > 0 && searchApps(allApps, query).length === 0;
  }

  function describeTotals(): string {
    const appCount = listedApps.length;
    if (listedApps.some(isSizePending)) {
      return plural(appCount, { one: '# app · measuring…', other: '# apps · measuring…' });
    }
    const countText = plural(appCount, { one: '# app', other: '# apps' });
    const totalBytes = sumTotalBytes(listedApps);
    return totalBytes > 0 ? `${formatBytes(totalBytes)} · ${countText}` : countText;
  }

  function changeOrder(nextOrder: SortOrder<AppSortKey>): void {
    setOrder(nextOrder);
    listRef.current?.scrollToTop();
  }

  return (
    <Screen
      title={t`Apps`}
      subtitle={describeTotals()}
      headerActions={<SortMenu options={listSortOptions()} order={order} onChange={changeOrder} />}
    >
      <VirtualList
        ref={listRef}
        data={listedApps}
        keyExtractor={(app) => app.packageName}
        renderItem={({ item }) => <AppRow app={item} isSizePending={isSizePending(item)} />}
        ListHeaderComponent={
          <>
            <SearchField label={t`Search apps`} value={query} onChangeText={setQuery} />
            <FilterBar
              label={t`Apps to show`}
              options={filterOptions}
              selectedValue={filter}
              onSelect={setFilter}
            />
            {!hasUsageAccess && <UsageAccessBanner onReturn={onReload} />}
            {filter === 'unused' && unusedBytes > 0 && (
              <Banner
                icon="sleep"
                accent="orange"
                title={t`You could free up to ${unusedSize}`}
                message={t`Not opened for ${UNUSED_AFTER_DAYS} days. A keyboard or widget may still be in use.`}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <AppListEmptyState
            query={query}
            filter={filter}
            hasUsageAccess={hasUsageAccess}
            isMatchUninstalled={isMatchUninstalled()}
            onClearQuery={() => setQuery('')}
          />
        }
      />
    </Screen>
  );
}
