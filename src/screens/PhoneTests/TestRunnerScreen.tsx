import { t } from '@lingui/core/macro';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { TestStep } from './TestStep';
import { useUnsupportedTestIds } from './useUnsupportedTestIds';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { readPhoneFacts } from '../../domain/phoneTests/phoneFacts';
import { TEST_IDS } from '../../domain/phoneTests/testCatalog';
import { findResult, listRemainingTestIds } from '../../domain/phoneTests/testSession';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordTestResult, selectTestSession } from '../../store/testSessionsSlice';

/** Runs `testIds` in order, and adds their results to the session `sessionId`. */
export function TestRunnerScreen({ navigation, route }: ScreenProps<'TestRunner'>) {
  const { sessionId } = route.params;
  const services = useServices();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectTestSession(state, sessionId));
  const unsupportedTestIds = useUnsupportedTestIds();
  const loadPhoneFacts = useCallback(() => readPhoneFacts(services), [services]);
  const { value: phoneFacts } = useAsyncResult('readPhoneFacts', loadPhoneFacts);
  const [stepIndex, setStepIndex] = useState(0);
  const testIds = TEST_IDS.filter((id) => route.params.testIds.includes(id));
  const testId = testIds.at(stepIndex);
  useScreenAwake();

  const closeRunner = useEffectEvent(() => {
    if (session && listRemainingTestIds(session).length > 0) {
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
  if (!unsupportedTestIds || !phoneFacts) {
    return (
      <Screen title={t`Phone tests`}>
        <LoadingState label={t`Checking what this phone has…`} />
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
      recordedResult={session && findResult(session, testId)}
      onResult={(result) =>
        dispatch(recordTestResult({ sessionId, phoneFacts, unsupportedTestIds }, result))
      }
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
