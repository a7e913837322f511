import { plural, t } from '@lingui/core/macro';
import { type ComponentProps, type PropsWithChildren, useState } from 'react';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { describeDeletionFailure } from './failureMessages';
import { FailureRow } from './FailureRow';
import { RestoreDialog } from './RestoreDialog';
import { useDiskSpace } from '../../context/VolumeContext';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { countPermanentDeletions } from '../../domain/operations/deletionResults';
import type { RestoreResult } from '../../domain/operations/restoreItems';
import { sumSizes } from '../../domain/storage/storageIndex';
import { useRestore } from '../../hooks/useRestore';
import { describeRestore, describeTrashed } from '../../i18n/describeDeletion';
import { joinSentences } from '../../i18n/formatText';
import { formatBytes, formatInteger, UNAVAILABLE_TEXT } from '../../utils/formatNumber';
import { PillButton } from '../PillButton';
import { Screen } from '../Screen';
import { StatCards } from '../StatCards';
import { VirtualList } from '../VirtualList';

interface Props extends PropsWithChildren {
  /** The tool's screen title. */
  title: string;
  result: DeletionResult;
  /** Replaces the headline of `result`, for a cleanup that did more than delete. */
  headline?: Headline;
  onDone: () => void;
}

export type Headline = ComponentProps<typeof EmptyState>;

function describeResult({ trashedItems, failures, cancelledCount }: DeletionResult): string {
  const failedCount = failures.length;
  const description = joinSentences(
    trashedItems.length > 0 &&
      describeTrashed({ count: trashedItems.length, sizeBytes: sumSizes(trashedItems) }),
    trashedItems.length > 0 && t`Empty the trash to free that space.`,
    failedCount > 0 &&
      plural(failedCount, {
        one: '# item could not be deleted.',
        other: '# items could not be deleted.',
      }),
    cancelledCount > 0 &&
      plural(cancelledCount, {
        one: 'You cancelled, so # item stayed untouched.',
        other: 'You cancelled, so # items stayed untouched.',
      }),
  );
  return description || t`Everything you selected was deleted.`;
}

function getHeadline(result: DeletionResult, deletedCount: number): Headline {
  const description = describeResult(result);
  const size = formatBytes(result.freedBytes);
  if (deletedCount > 0) {
    return { icon: 'check-bold', accent: 'green', title: t`${size} freed`, description };
  }
  return result.trashedItems.length > 0
    ? { icon: 'trash-can-outline', accent: 'blue', title: t`Moved to Trash`, description }
    : { icon: 'alert-outline', accent: 'orange', title: t`Nothing was deleted`, description };
}

function getUndoHeadline(undoResult: RestoreResult, deletedCount: number): Headline {
  const isComplete = undoResult.failures.length === 0 && undoResult.cancelledCount === 0;
  const completeTitle = deletedCount > 0 ? t`Restored from Trash` : t`Your files are back`;
  return {
    icon: 'restore',
    accent: isComplete ? 'green' : 'orange',
    title: isComplete ? completeTitle : t`Not everything was restored`,
    description: describeRestore(undoResult),
  };
}

/** The screen after a deletion. Freed bytes and measured free space are separate figures. */
export function CleanupResult({ title, result, headline, onDone, children }: Props) {
  const diskSpace = useDiskSpace();
  const [undoResult, setUndoResult] = useState<RestoreResult | null>(null);
  const restore = useRestore(setUndoResult);
  const { trashedItems, failures } = result;
  const deletedCount = countPermanentDeletions(result);
  const trashedCount = trashedItems.length - (undoResult?.restoredCount ?? 0);

  const summary = (
    <>
      <EmptyState
        {...(undoResult
          ? getUndoHeadline(undoResult, deletedCount)
          : (headline ?? getHeadline(result, deletedCount)))}
      />
      <StatCards
        statistics={[
          deletedCount === 0 && trashedCount > 0
            ? { label: t`Items moved`, value: formatInteger(trashedCount) }
            : { label: t`Items deleted`, value: formatInteger(deletedCount) },
          {
            label: t`Free space now`,
            value: diskSpace ? formatBytes(diskSpace.freeBytes) : UNAVAILABLE_TEXT,
            color: 'success',
          },
        ]}
      />
      {children}
      {failures.length > 0 && (
        <AppText role="heading" variant="heading">
          {t`Not deleted`}
        </AppText>
      )}
    </>
  );

  const footer = (
    <>
      {trashedCount > 0 && !undoResult && (
        <PillButton
          label={deletedCount > 0 ? t`Undo the move to Trash` : t`Undo`}
          variant="secondary"
          onPress={() => restore.startRestore(trashedItems)}
        />
      )}
      <PillButton label={t`Done`} onPress={onDone} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <VirtualList
        data={failures}
        keyExtractor={(_failure, index) => String(index)}
        renderItem={({ item }) => (
          <FailureRow path={item.path} message={describeDeletionFailure(item.reason)} />
        )}
        ListHeaderComponent={summary}
      />
      <RestoreDialog restore={restore} />
    </Screen>
  );
}
