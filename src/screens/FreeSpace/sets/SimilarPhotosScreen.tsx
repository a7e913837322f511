import { plural, t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';

import type { SimilarPhotoSearch } from './useSimilarPhotoSearch';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { DatabaseFaultBanner } from '../../../components/storage/DatabaseFaultBanner';
import { NO_SIMILAR_PHOTOS } from '../../../domain/suggestions/suggestion';
import { useScreenAwake } from '../../../hooks/useScreenAwake';
import { formatInteger } from '../../../utils/formatNumber';
import type { ReviewProps } from '../review/ReviewFooter';
import { ReviewScreen } from '../review/ReviewScreen';
import { SearchStatusBar } from '../SearchStatusBar';
import type { SuggestionState } from '../useSuggestions';

interface SearchProps {
  search: SimilarPhotoSearch;
}

interface Props extends ReviewProps {
  suggestionState: SuggestionState;
}

/** Runs the search while it is open, and shows each set as it is found. */
export function SimilarPhotosScreen({ suggestionState, ...reviewProps }: Props) {
  const { suggestions, isCurrent, keptCopyState, similarSearch: search } = suggestionState;
  const { status, result } = search;
  const skippedCount = result?.skippedCount ?? 0;
  const startSearch = useEffectEvent(search.startSearch);
  const cancelSearch = useEffectEvent(search.cancelSearch);
  useEffect(() => {
    startSearch();
    return () => cancelSearch();
  }, []);

  return (
    <ReviewScreen
      {...reviewProps}
      suggestion={suggestions?.find(({ kind }) => kind === 'similarPhotos') ?? NO_SIMILAR_PHOTOS}
      onChooseCopy={search.choosePhoto}
      emptyState={
        keptCopyState.status === 'failed' ? (
          <DatabaseFaultBanner
            title={t`Your own files are left out`}
            onRetry={keptCopyState.reload}
          />
        ) : (
          <NoSets status={isCurrent ? status : 'running'} onRetry={search.startSearch} />
        )
      }
      banner={
        skippedCount > 0 && (
          <Banner
            message={plural(skippedCount, {
              one: 'Skipped # photo that is damaged, too large or gone.',
              other: 'Skipped # photos that are damaged, too large or gone.',
            })}
          />
        )
      }
    >
      {status === 'running' && <RunningSearch search={search} />}
      {status === 'cancelled' && (
        <SearchStatusBar
          message={t`Stopped. Some photos have not been compared.`}
          action={{ label: t`Resume`, onPress: search.startSearch }}
        />
      )}
    </ReviewScreen>
  );
}

function RunningSearch({ search: { result, cancelSearch } }: SearchProps) {
  useScreenAwake();
  const label = t`Looking for similar photos`;
  const examinedCount = formatInteger(result?.examinedCount ?? 0);
  const message =
    result &&
    plural(result.photoCount, {
      one: `Compared ${examinedCount} of # photo`,
      other: `Compared ${examinedCount} of # photos`,
    });
  return (
    <SearchStatusBar
      message={message ?? label}
      progress={{
        label,
        fraction: result?.photoCount ? result.examinedCount / result.photoCount : 0,
      }}
      action={{ label: t`Cancel`, onPress: cancelSearch }}
    />
  );
}

interface NoSetsProps {
  status: SimilarPhotoSearch['status'];
  onRetry: () => void;
}

function NoSets({ status, onRetry }: NoSetsProps) {
  switch (status) {
    case 'finished':
      return (
        <EmptyState
          icon="check-circle-outline"
          accent="green"
          title={t`No similar photos`}
          description={t`No bursts, retakes or resized copies turned up.`}
        />
      );
    case 'cancelled':
      return (
        <EmptyState
          icon="image-multiple-outline"
          title={t`No similar photos so far`}
          description={t`Resume to compare the rest.`}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          accent="orange"
          title={t`Couldn't compare your photos`}
          description={t`Nothing was changed.`}
          action={{ label: t`Try again`, onPress: onRetry }}
        />
      );
    default:
      return <LoadingState label={t`Sets appear here as they are found.`} />;
  }
}
