import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SwipeDeck } from './SwipeDeck';
import type { SwipeSession } from './swipeSession';
import { SwipeSummary } from './SwipeSummary';
import { useSwipeSession } from './useSwipeSession';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { CleanupResult } from '../../components/storage/CleanupResult';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { useBackAction } from '../../hooks/useBackAction';
import type { CleanupTool } from '../../store/cleanupLogSlice';

interface Props {
  title: string;
  tool: CleanupTool;
  /** Read on mount only, so the cards keep their order when storage changes. */
  initialSession: SwipeSession;
}

/** The cards, then the summary of what was discarded, then the result. */
export function SwipeFlow({ title, tool, initialSession }: Props) {
  const navigation = useNavigation();
  const controller = useSwipeSession(initialSession);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const [result, setResult] = useState<DeletionResult | null>(null);
  const { files, decisions } = controller.session;
  const isComplete = decisions.length === files.length;

  if (isComplete && !isSummaryOpen && decisions.includes('discard')) {
    setIsSummaryOpen(true);
  }
  useBackAction(isSummaryOpen && !isComplete && !result, () => setIsSummaryOpen(false));

  function undoLastDecision(): void {
    controller.undoDecision();
    setIsSummaryOpen(false);
  }
  const undoButton = <IconButton icon="undo" label={t`Undo`} onPress={undoLastDecision} />;

  if (result) {
    return <CleanupResult title={title} result={result} onDone={navigation.goBack} />;
  }
  if (isSummaryOpen) {
    return (
      <SwipeSummary
        title={title}
        tool={tool}
        controller={controller}
        headerActions={isComplete && undoButton}
        onDeleted={setResult}
      />
    );
  }
  if (!isComplete) {
    return (
      <SwipeDeck title={title} controller={controller} onFinish={() => setIsSummaryOpen(true)} />
    );
  }
  return (
    <Screen
      title={title}
      headerActions={files.length > 0 && undoButton}
      footer={<PillButton label={t`Done`} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        {files.length > 0 ? (
          <EmptyState
            icon="check-bold"
            accent="green"
            title={t`All reviewed`}
            description={t`You kept every photo and video that is here.`}
          >
            <PillButton
              label={t`Review again`}
              variant="text"
              onPress={controller.restartSession}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="image-outline"
            title={t`Nothing to review`}
            description={t`Hidden files, backups and excluded items are left out.`}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
