import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { SuggestionList } from './cards/SuggestionList';
import { DuplicateSearchStatus } from './DuplicateSearchStatus';
import { DroppedFilesBanner } from './plan/PlanNotes';
import type { PlanState } from './plan/usePlan';
import { TargetCard } from './target/TargetCard';
import type { SuggestionState } from './useSuggestions';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LeaveDialog } from '../../components/LeaveDialog';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SelectionButton } from '../../components/SelectionButton';
import { DatabaseFaultBanner } from '../../components/storage/DatabaseFaultBanner';
import { IndexProgress } from '../../components/storage/IndexProgress';
import { StorageUnreadable } from '../../components/storage/StorageUnreadable';
import { useDiskSpace } from '../../context/VolumeContext';
import { isWalking } from '../../domain/storage/storageIndexStore';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import { useIndexStore } from '../../hooks/useStorageIndex';
import type { DiskSpace } from '../../ports/fileSystem';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  suggestionState: SuggestionState;
  planState: PlanState;
  onOpenSuggestion: (suggestion: Suggestion) => void;
  onOpenPlan: () => void;
}

function describeDiskSpace({ freeBytes, totalBytes }: DiskSpace): string {
  const freeSize = formatBytes(freeBytes);
  const totalSize = formatBytes(totalBytes);
  return t`${freeSize} free of ${totalSize}`;
}

export function SuggestionsScreen({
  suggestionState,
  planState,
  onOpenSuggestion,
  onOpenPlan,
}: Props) {
  const navigation = useNavigation();
  const indexStore = useIndexStore();
  const diskSpace = useDiskSpace();
  const { suggestions, indexState, appsStatus, duplicateSearch, keptCopyState } = suggestionState;
  const { plan } = planState;
  const hasFailed = indexState.status === 'failed' || suggestionState.hasFailed;

  function renderSuggestions() {
    if (hasFailed) {
      return <StorageUnreadable onRetry={indexStore.startScan} />;
    }
    const mayFindMore = suggestionState.isSearching || appsStatus === 'loading';
    if (!suggestions || (suggestions.length === 0 && mayFindMore)) {
      return <LoadingState label={t`Looking for space to free…`} />;
    }
    return (
      <>
        {diskSpace && <TargetCard diskSpace={diskSpace} planState={planState} />}
        {!suggestionState.isSearching && <DroppedFilesBanner paths={plan.droppedPaths} />}
        {suggestions.length === 0 && <NoSuggestions suggestionState={suggestionState} />}
        <SuggestionList suggestions={suggestions} planState={planState} onOpen={onOpenSuggestion} />
      </>
    );
  }

  return (
    <Screen
      title={t`Free up space`}
      subtitle={diskSpace ? describeDiskSpace(diskSpace) : undefined}
      headerActions={
        <IconButton
          icon="refresh"
          label={t`Rescan`}
          disabled={isWalking(indexState)}
          onPress={indexStore.startScan}
        />
      }
      footer={
        !hasFailed &&
        !!suggestions?.length && (
          <SelectionButton
            selectedCount={plan.parts.length}
            emptyLabel={t`Select what to clear`}
            label={t`Review plan`}
            detail={formatBytes(plan.sizeBytes)}
            onPress={onOpenPlan}
          />
        )
      }
    >
      <ScrollContent>
        <IndexProgress indexState={indexState} />
        {keptCopyState.status === 'failed' && (
          <DatabaseFaultBanner
            title={t`Your own files are left out`}
            onRetry={keptCopyState.reload}
          />
        )}
        {renderSuggestions()}
        {(appsStatus === 'usageAccessMissing' || appsStatus === 'failed') && (
          <Banner
            message={t`Unused apps are not included, because Sparebyte can't read app usage yet.`}
            action={{
              label: t`Open Apps`,
              onPress: () => navigation.navigate('Apps', { filter: 'unused' }),
            }}
          />
        )}
      </ScrollContent>
      <DuplicateSearchStatus search={duplicateSearch} />
      <LeaveDialog
        isEnabled={planState.hasUserChoices}
        title={t`Leave without finishing your plan?`}
        message={t`Your files stay as they are, but you will have to choose them again.`}
        leaveAction={{ label: t`Leave` }}
      />
    </Screen>
  );
}

function NoSuggestions({ suggestionState }: Pick<Props, 'suggestionState'>) {
  const { duplicateSearch, keptCopyState } = suggestionState;
  if (duplicateSearch.status === 'cancelled' || duplicateSearch.status === 'failed') {
    return (
      <EmptyState
        icon="content-copy"
        title={t`No suggestions so far`}
        description={t`Some files have not been checked for duplicates.`}
      />
    );
  }
  return keptCopyState.status === 'failed' ? null : (
    <EmptyState
      icon="check-circle-outline"
      accent="green"
      title={t`Nothing to suggest`}
      description={t`No junk, duplicates, chat media or old files turned up.`}
    />
  );
}
