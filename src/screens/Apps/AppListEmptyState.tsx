import type { AppFilter } from './appListQuery';
import { EmptyState } from '../../components/EmptyState';
import { UNUSED_AFTER_DAYS } from '../../domain/apps/unusedApps';

interface Props {
  query: string;
  filter: AppFilter;
  hasUsageAccess: boolean;
}

export function AppListEmptyState({ query, filter, hasUsageAccess }: Props) {
  if (filter === 'unused' && !hasUsageAccess) {
    return (
      <EmptyState
        icon="clock-outline"
        title="Last use is unknown"
        description="Unused apps appear here once you allow usage access."
      />
    );
  }
  if (query.trim() !== '') {
    return (
      <EmptyState
        icon="magnify"
        title={filter === 'unused' ? 'No unused app matches' : 'No app matches'}
        description="Check the spelling. Apps that came with your phone aren't listed."
      />
    );
  }
  if (filter === 'unused') {
    return (
      <EmptyState
        icon="check"
        accent="green"
        title="No unused apps"
        description={`An app appears here ${UNUSED_AFTER_DAYS} days after you last opened it.`}
      />
    );
  }
  return (
    <EmptyState
      icon="view-grid-outline"
      accent="orange"
      title="No apps yet"
      description="Apps that you install appear here."
    />
  );
}
