import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { AnswerButtons } from './AnswerButtons';
import { NoteField } from './NoteField';
import { OutcomeBanner } from './OutcomeBanner';
import { TEST_DEFINITIONS } from './testDefinitions';
import { type AttemptState, useTestAttempt } from './useTestAttempt';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TEST_TITLES, type TestId } from '../../domain/phoneTests/testCatalog';
import type { TestResult, TestStatus } from '../../domain/phoneTests/testSession';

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

const PERMISSION_DENIED_NOTE = 'permission denied';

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
  onResult: (result: Omit<TestResult, 'at'>) => void;
  onNext: () => void;
}

export function TestStep({ testId, stepIndex, stepCount, isSupported, onResult, onNext }: Props) {
  const { Component, icon, accent, summary, instructions, permission } = TEST_DEFINITIONS[testId];
  const { state, attemptCount, isActive, startAttempt, reportOutcome } = useTestAttempt(
    permission,
    isSupported,
  );
  const [note, setNote] = useState('');
  // On a small phone, the answer buttons and the keyboard together leave no room for the note.
  const isKeyboardVisible = useIsKeyboardVisible();
  const automaticStatus = AUTOMATIC_STATUSES[state.status];

  function saveResult(status: TestStatus): void {
    const noteParts = state.status === 'denied' ? [PERMISSION_DENIED_NOTE, note.trim()] : [note];
    const measured = 'measured' in state ? state.measured : null;
    onResult({ testId, status, measured, note: noteParts.filter(Boolean).join('; ') });
  }

  const saveAutomaticResult = useEffectEvent(saveResult);
  useEffect(() => {
    if (automaticStatus) {
      saveAutomaticResult(automaticStatus);
    }
  }, [automaticStatus]);

  return (
    <Screen
      title={TEST_TITLES[testId]}
      subtitle={stepCount > 1 ? `Test ${stepIndex + 1} of ${stepCount}` : undefined}
      footer={
        !isKeyboardVisible && (
          <AnswerButtons
            attemptStatus={state.status}
            automaticStatus={automaticStatus}
            isLastStep={stepIndex === stepCount - 1}
            onStart={startAttempt}
            onAnswer={(status) => {
              saveResult(status);
              onNext();
            }}
          />
        )
      }
    >
      <ScrollContent>
        {stepCount > 1 && <ProgressBar label="Tests done" fraction={stepIndex / stepCount} />}
        {state.status === 'idle' && (
          <EmptyState icon={icon} accent={accent} title={summary} description={instructions} />
        )}
        {state.status === 'unsupported' && (
          <EmptyState
            icon={icon}
            accent="gray"
            title="Not supported"
            description="This phone doesn't have the hardware for this test."
          />
        )}
        {state.status !== 'idle' && state.status !== 'unsupported' && (
          <AppText color="secondaryText">{instructions}</AppText>
        )}
        {isActive && <Component key={attemptCount} onOutcome={reportOutcome} />}
        <OutcomeBanner state={state} />
        {isSupported && <NoteField note={note} onChange={setNote} />}
      </ScrollContent>
    </Screen>
  );
}
