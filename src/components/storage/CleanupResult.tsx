import type { PropsWithChildren } from 'react';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { DELETION_FAILURE_LABELS } from './failureMessages';
import { FailureRow } from './FailureRow';
import { useDiskSpace } from '../../context/VolumeContext';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import {
  formatBytes,
  formatCount,
  formatInteger,
  UNAVAILABLE_TEXT,
} from '../../utils/formatNumber';
import { PillButton } from '../PillButton';
import { Screen } from '../Screen';
import { StatCards } from '../StatCards';
import { VirtualList } from '../VirtualList';

interface Props extends PropsWithChildren {
  /** The tool's screen title. */
  title: string;
  result: DeletionResult;
  onDone: () => void;
}

function describeResult({ failures, cancelledCount }: DeletionResult): string {
  if (cancelledCount > 0) {
    return `You cancelled, so ${formatCount(cancelledCount, 'item')} stayed untouched.`;
  }
  return failures.length > 0
    ? `${formatCount(failures.length, 'item')} could not be deleted.`
    : 'Everything you selected was deleted.';
}

/** The screen after a deletion. Deleted bytes and measured free space are separate figures. */
export function CleanupResult({ title, result, onDone, children }: Props) {
  const diskSpace = useDiskSpace();
  const hasDeleted = result.deletedPaths.length > 0;

  const summary = (
    <>
      <EmptyState
        icon={hasDeleted ? 'check-bold' : 'alert-outline'}
        accent={hasDeleted ? 'green' : 'orange'}
        title={hasDeleted ? `${formatBytes(result.freedBytes)} freed` : 'Nothing was deleted'}
        description={describeResult(result)}
      />
      <StatCards
        statistics={[
          { label: 'Items deleted', value: formatInteger(result.deletedPaths.length) },
          {
            label: 'Free space now',
            value: diskSpace ? formatBytes(diskSpace.freeBytes) : UNAVAILABLE_TEXT,
            color: 'success',
          },
        ]}
      />
      {children}
      {result.failures.length > 0 && (
        <AppText role="heading" variant="heading">
          Not deleted
        </AppText>
      )}
    </>
  );

  return (
    <Screen title={title} footer={<PillButton label="Done" onPress={onDone} />}>
      <VirtualList
        data={result.failures}
        keyExtractor={(failure) => failure.path}
        renderItem={({ item }) => (
          <FailureRow path={item.path} message={DELETION_FAILURE_LABELS[item.reason]} />
        )}
        ListHeaderComponent={summary}
      />
    </Screen>
  );
}
