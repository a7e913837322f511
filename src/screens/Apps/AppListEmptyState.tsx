import { t } from '@lingui/core/macro';

import type { AppFilter } from './appListQuery';
import { EmptyState } from '../../components/EmptyState';
import { UNUSED_AFTER_DAYS } from '../../domain/apps/unusedApps';

interface Props {
  query: string;
  filter: AppFilter;
  hasUsageAccess: boolean;
  /** True if every app that matched `query` has been uninstalled since the list opened. */
  isMatchUninstalled: boolean;
  onClearQuery: () => void;
}

export function AppListEmptyState({
  query,
  filter,
  hasUsageAccess,
  isMatchUninstalled,
  onClearQuery,
}: Props) {
  const hasQuery = query.trim() !== '';
  if (filter === 'unused' && !hasUsageAccess) {
    return (
      <EmptyState
        icon="clock-outline"
        title={t`Last use is unknown`}
        description={t`Unused apps appear here once you allow usage access.`}
      />
    );
  }
  if (hasQuery && isMatchUninstalled) {
    return (
      <EmptyState
        icon="delete-outline"
        accent="green"
        title={t`No longer installed`}
        description={t`This app has been removed from your phone.`}
        action={{ label: t`Back to apps`, onPress: onClearQuery }}
      />
    );
  }
  if (hasQuery) {
    return (
      <EmptyState
        icon="magnify"
        title={filter === 'unused' ? t`No unused app matches` : t`No app matches`}
        description={t`Check the spelling. Apps that came with your phone aren't listed.`}
      />
    );
  }
  if (filter === 'unused') {
    return (
      <EmptyState
        icon="check"
        accent="green"
        title={t`No unused apps`}
        description={t`An app appears here ${UNUSED_AFTER_DAYS} days after you last opened it.`}
      />
    );
  }
  return (
    <EmptyState
      icon="view-grid-outline"
      accent="orange"
      title={t`No apps yet`}
      description={t`Apps that you install appear here.`}
    />
  );
}
