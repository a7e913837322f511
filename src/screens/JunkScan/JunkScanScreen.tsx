import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import { JunkReview } from './JunkReview';
import { RunningScan } from './RunningScan';
import { ScanIntroduction } from './ScanIntroduction';
import { useJunkScan } from './useJunkScan';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { CleanupResult } from '../../components/storage/CleanupResult';
import { ExcludedPathsGate } from '../../components/storage/ExcludedPathsGate';
import { FreeSpaceCard } from '../../components/storage/FreeSpaceCard';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { StorageUnreadable } from '../../components/storage/StorageUnreadable';

export function JunkScanScreen() {
  return (
    <StorageAccessGate
      title={t`Junk scan`}
      requiredAccess="all"
      explanation={t`Sparebyte needs all-files access to find junk, which is stored outside your photos and videos.`}
    >
      <ExcludedPathsGate title={t`Junk scan`}>
        <JunkScanContent />
      </ExcludedPathsGate>
    </StorageAccessGate>
  );
}

function JunkScanContent() {
  const navigation = useNavigation();
  const { state, startScan, cancelScan, finishCleanup } = useJunkScan();

  switch (state.status) {
    case 'idle':
      return <ScanIntroduction onStart={startScan} />;
    case 'scanning':
      return <RunningScan progress={state.progress} onCancel={cancelScan} />;
    case 'reviewing':
      return (
        <JunkReview scanResult={state.scanResult} onRescan={startScan} onCleaned={finishCleanup} />
      );
    case 'cleaned':
      return (
        <CleanupResult
          title={t`Junk scan`}
          result={state.deletionResult}
          onDone={() => navigation.dispatch(StackActions.popToTop())}
        >
          <FreeSpaceCard />
        </CleanupResult>
      );
    case 'failed':
      return (
        <Screen title={t`Junk scan`}>
          <ScrollContent>
            <StorageUnreadable onRetry={startScan} />
          </ScrollContent>
        </Screen>
      );
  }
}
