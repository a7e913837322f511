import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import { TestStep } from './TestStep';
import { useUnsupportedTestIds } from './useUnsupportedTestIds';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { TEST_IDS } from '../../domain/phoneTests/testCatalog';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordTestResult, selectUnfinishedSession } from '../../store/testSessionsSlice';

/** Runs `testIds` in order, and adds their results to the unfinished session or to a new one. */
export function TestRunnerScreen({ navigation, route }: ScreenProps<'TestRunner'>) {
  const dispatch = useAppDispatch();
  const unfinishedSession = useAppSelector(selectUnfinishedSession);
  const unsupportedTestIds = useUnsupportedTestIds();
  const [sessionId] = useState(() => unfinishedSession?.id ?? nanoid());
  const [stepIndex, setStepIndex] = useState(0);
  const testIds = TEST_IDS.filter((id) => route.params.testIds.includes(id));
  const testId = testIds.at(stepIndex);
  useScreenAwake();

  const closeRunner = useEffectEvent(() => {
    if (unfinishedSession) {
      navigation.goBack();
    } else {
      navigation.replace('ReportDetail', { sessionId });
    }
  });
  // Runs after the last step has unmounted, because a step with a note blocks navigation.
  useEffect(() => {
    if (!testId) {
      closeRunner();
    }
  }, [testId]);

  if (!testId) {
    return null;
  }
  if (!unsupportedTestIds) {
    return (
      <Screen title="Phone tests">
        <LoadingState label="Checking what this phone has…" />
      </Screen>
    );
  }
  return (
    <TestStep
      key={testId}
      testId={testId}
      stepIndex={stepIndex}
      stepCount={testIds.length}
      isSupported={!unsupportedTestIds.includes(testId)}
      onResult={(result) => dispatch(recordTestResult(sessionId, result))}
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
