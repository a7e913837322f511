import { describeMove } from './actionMessages';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { describeMoveFailure } from '../../../components/storage/failureMessages';
import { FailureRow } from '../../../components/storage/FailureRow';
import { VirtualList } from '../../../components/VirtualList';
import type { MoveResult } from '../../../domain/operations/moveEntries';
import { useBackAction } from '../../../hooks/useBackAction';
import { formatCount } from '../../../utils/formatNumber';

export function MoveFailureReport({ result, onDone }: { result: MoveResult; onDone: () => void }) {
  useBackAction(true, onDone);
  return (
    <Screen title="Move" footer={<PillButton label="Done" onPress={onDone} />}>
      <VirtualList
        data={result.failures}
        keyExtractor={(failure) => failure.path}
        renderItem={({ item }) => (
          <FailureRow path={item.path} message={describeMoveFailure(item.reason)} />
        )}
        ListHeaderComponent={
          <EmptyState
            icon="alert-outline"
            accent="orange"
            title={`${formatCount(result.failures.length, 'item')} could not be moved`}
            description={`${describeMove(result)} Everything listed below was left as it was.`}
          />
        }
      />
    </Screen>
  );
}
