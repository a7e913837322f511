import { useNavigation } from '@react-navigation/native';

import { DuplicateSearchStatus } from './DuplicateSearchStatus';
import type { ReviewScreenProps } from './review/ReviewScreen';
import { SuggestionList } from './SuggestionList';
import { TargetCard } from './TargetCard';
import { useFileSuggestions } from './useFileSuggestions';
import { useSpaceTarget } from './useSpaceTarget';
import { useUnusedApps } from './useUnusedApps';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { DatabaseFaultBanner } from '../../components/storage/DatabaseFaultBanner';
import { IndexProgress } from '../../components/storage/IndexProgress';
import { StorageUnreadable } from '../../components/storage/StorageUnreadable';
import { TrashLink } from '../../components/storage/TrashRow';
import { sumSizes } from '../../domain/storage/storageIndex';
import { getFinishedIndex, isWalking } from '../../domain/storage/storageIndexStore';
import { rankSuggestions } from '../../domain/suggestions/suggestion';
import { useIndexStore, useStorageIndex } from '../../hooks/useStorageIndex';
import { formatBytes } from '../../utils/formatNumber';

export function SuggestionsScreen({ onReview }: { onReview: (review: ReviewScreenProps) => void }) {
  const navigation = useNavigation();
  const indexStore = useIndexStore();
  const indexState = useStorageIndex();
  const index = getFinishedIndex(indexState);
  const { fileSuggestions, isSearching, hasFailed, duplicateSearch, keptCopyState } =
    useFileSuggestions(index);
  const unusedApps = useUnusedApps();
  const target = useSpaceTarget();
  const suggestions =
    fileSuggestions && rankSuggestions([...fileSuggestions, unusedApps.suggestion]);
  const isJunkOnly = keptCopyState.status === 'failed';
  const isSearchIncomplete = ['cancelled', 'failed'].includes(duplicateSearch.status);

  function openUnusedApps(): void {
    navigation.navigate('Apps', { filter: 'unused' });
  }

  function renderSuggestions() {
    if (indexState.status === 'failed' || hasFailed) {
      return <StorageUnreadable onRetry={indexStore.startScan} />;
    }
    const mayFindMore = isSearching || unusedApps.status === 'loading';
    if (!suggestions || (suggestions.length === 0 && mayFindMore)) {
      return <LoadingState label="Looking for space to free…" />;
    }
    if (suggestions.length === 0 && isSearchIncomplete) {
      return (
        <EmptyState
          icon="content-copy"
          title="No suggestions so far"
          description="Some files have not been checked for duplicates."
        />
      );
    }
    if (suggestions.length === 0) {
      return isJunkOnly ? null : (
        <EmptyState
          icon="check-circle-outline"
          accent="green"
          title="Nothing to suggest"
          description="No junk, duplicates, chat media or old files turned up."
        />
      );
    }
    return (
      <>
        <TargetCard target={target} availableBytes={sumSizes(suggestions)} />
        <SuggestionList
          suggestions={suggestions}
          target={target}
          onOpen={(suggestion) =>
            suggestion.apps
              ? openUnusedApps()
              : onReview({ suggestion, onChooseCopy: keptCopyState.chooseCopy })
          }
        />
      </>
    );
  }

  return (
    <Screen
      title="Free up space"
      subtitle={suggestions?.length ? `Up to ${formatBytes(sumSizes(suggestions))}` : undefined}
      headerActions={
        <IconButton
          icon="refresh"
          label="Rescan"
          disabled={isWalking(indexState)}
          onPress={indexStore.startScan}
        />
      }
    >
      <ScrollContent>
        <IndexProgress indexState={indexState} />
        {isJunkOnly && (
          <DatabaseFaultBanner title="Your own files are left out" onRetry={keptCopyState.reload} />
        )}
        {renderSuggestions()}
        <TrashLink />
        {(unusedApps.status === 'usageAccessMissing' || unusedApps.status === 'failed') && (
          <Banner
            message="Unused apps are not included, because Sparebyte can't read app usage yet."
            action={{ label: 'Open Apps', onPress: openUnusedApps }}
          />
        )}
      </ScrollContent>
      <DuplicateSearchStatus search={duplicateSearch} />
    </Screen>
  );
}
