import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { AnswerButtons } from './AnswerButtons';
import { NoteField } from './NoteField';
import { OutcomeBanner } from './OutcomeBanner';
import { TEST_DEFINITIONS } from './testDefinitions';
import { type AttemptState, type InitialStatus, useTestAttempt } from './useTestAttempt';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { TestId } from '../../domain/phoneTests/testCatalog';
import type { TestResult, TestStatus } from '../../domain/phoneTests/testSession';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { TEST_TITLES } from '../../i18n/phoneTestText';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}

/** Long enough to read a result that needs no answer. */
const AUTO_ADVANCE_DELAY_MS = 2000;

/** The only results that are recorded without the user's answer. */
const AUTOMATIC_STATUSES: Partial<Record<AttemptState['status'], TestStatus>> = {
  verified: 'pass',
  denied: 'skipped',
  unsupported: 'unsupported',
};

interface Props {
  testId: TestId;
  stepIndex: number;
  stepCount: number;
  isSupported: boolean;
  /** What the session has for this test, from an earlier run or from this one. */
  recordedResult: TestResult | undefined;
  onResult: (result: Omit<TestResult, 'at'>) => void;
  onNext: () => void;
}

function getInitialStatus({ testId, stepCount, isSupported }: Props): InitialStatus {
  if (!isSupported) {
    return 'unsupported';
  }
  return stepCount === 1 || TEST_DEFINITIONS[testId].needsManualStart ? 'idle' : 'starting';
}

export function TestStep(props: Props) {
  const { testId, stepIndex, stepCount, isSupported, recordedResult, onResult, onNext } = props;
  const { Component, icon, accent, summary, instructions, permission } = TEST_DEFINITIONS[testId];
  const { state, attemptCount, isActive, startAttempt, reportOutcome } = useTestAttempt(
    permission,
    getInitialStatus(props),
  );
  const recordedNote = recordedResult?.note ?? '';
  const [note, setNote] = useState(recordedNote);
  // On a small phone, the answer buttons and the keyboard together leave no room for the note.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isScreenVisible = useIsScreenVisible();
  const automaticStatus = AUTOMATIC_STATUSES[state.status];
  const stepNumber = stepIndex + 1;
  const isLastStep = stepNumber === stepCount;
  const isResultFinal = state.status === 'verified' || state.status === 'unsupported';
  const isAutoAdvancing = isResultFinal && !isLastStep && isScreenVisible && !isKeyboardVisible;

  function saveResult(status: TestStatus): void {
    const measured = 'measured' in state ? state.measured : null;
    onResult({ testId, status, measured, note, isPermissionDenied: state.status === 'denied' });
  }

  function finishStep(status: TestStatus): void {
    saveResult(status);
    onNext();
  }

  const saveAutomaticResult = useEffectEvent(saveResult);
  useEffect(() => {
    if (automaticStatus) {
      saveAutomaticResult(automaticStatus);
    }
  }, [automaticStatus]);

  const finishAutomatically = useEffectEvent(finishStep);
  useEffect(() => {
    if (!automaticStatus || !isAutoAdvancing) {
      return;
    }
    const timer = setTimeout(() => finishAutomatically(automaticStatus), AUTO_ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [automaticStatus, isAutoAdvancing]);

  // It leads once the test has stopped, because long instructions would push it out of view.
  const outcomeBanner = <OutcomeBanner state={state} recordedStatus={recordedResult?.status} />;

  return (
    <Screen
      title={t(TEST_TITLES[testId])}
      subtitle={stepCount > 1 ? t`Test ${stepNumber} of ${stepCount}` : undefined}
      footer={
        !isKeyboardVisible && (
          <AnswerButtons
            attemptStatus={state.status}
            automaticStatus={automaticStatus}
            isAutoAdvancing={isAutoAdvancing}
            isLastStep={isLastStep}
            onStart={startAttempt}
            onAnswer={finishStep}
          />
        )
      }
    >
      <ScrollContent>
        {stepCount > 1 && <ProgressBar label={t`Tests done`} fraction={stepIndex / stepCount} />}
        {state.status === 'idle' && (
          <EmptyState
            icon={icon}
            accent={accent}
            title={t(summary)}
            description={t(instructions)}
          />
        )}
        {state.status === 'unsupported' && (
          <EmptyState
            icon={icon}
            accent="gray"
            title={t`Not supported`}
            description={t`This phone doesn't have the hardware for this test.`}
          />
        )}
        {!isActive && outcomeBanner}
        {state.status !== 'idle' && state.status !== 'unsupported' && (
          <AppText color="secondaryText">{t(instructions)}</AppText>
        )}
        {isActive && <Component key={attemptCount} onOutcome={reportOutcome} />}
        {isActive && outcomeBanner}
        {isSupported && (
          <NoteField note={note} isUnsaved={note.trim() !== recordedNote} onChange={setNote} />
        )}
      </ScrollContent>
    </Screen>
  );
}
