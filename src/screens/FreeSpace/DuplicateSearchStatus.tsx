import { msg, t } from '@lingui/core/macro';

import { SearchStatusBar } from './SearchStatusBar';
import type { DuplicateSearch } from './useDuplicateSearch';

const STATUS_TEXTS = {
  running: { message: msg`Looking for duplicates…`, actionLabel: msg`Cancel` },
  cancelled: {
    message: msg`Stopped looking for duplicates. Files that may have a copy are left out.`,
    actionLabel: msg`Resume`,
  },
  failed: {
    message: msg`Couldn't finish looking for duplicates. Files that may have a copy are left out.`,
    actionLabel: msg`Retry`,
  },
};

export function DuplicateSearchStatus({ search }: { search: DuplicateSearch }) {
  if (search.status === 'waiting' || search.status === 'finished') {
    return null;
  }
  const { message, actionLabel } = STATUS_TEXTS[search.status];
  const isRunning = search.status === 'running';
  return (
    <SearchStatusBar
      message={t(message)}
      progress={
        isRunning ? { label: t`Looking for duplicates`, fraction: search.fraction } : undefined
      }
      action={{
        label: t(actionLabel),
        onPress: isRunning ? search.cancelSearch : search.restartSearch,
      }}
    />
  );
}
