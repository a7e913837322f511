import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';

import type { Reading } from '../../domain/phoneTests/reading';
import type { SettingsPage } from '../../ports/hardware';
import { createErrorHandler } from '../../utils/errors';

/** What one attempt found. Only `verified` becomes a result without the user's answer. */
export type TestOutcome =
  /** The readings prove that the hardware works. */
  | { status: 'verified'; measured: Reading }
  /** The user answers Pass or Fail. With `keepsRunning`, the hardware stays on until then. */
  | { status: 'completed'; measured: Reading; keepsRunning?: boolean }
  /** Nothing supports a Pass: the user answers Retry, Fail or Skip. */
  | {
      status: 'inconclusive';
      measured: Reading | null;
      message: MessageDescriptor;
      settingsPage?: SettingsPage;
    };

export interface TestProps {
  onOutcome: (outcome: TestOutcome) => void;
}

export const SOFTWARE_ERROR_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: null,
  message: msg`Sparebyte couldn't run this test. That doesn't mean your phone is faulty.`,
};

export const INTERRUPTED_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: null,
  message: msg`The test was interrupted before it finished.`,
};

/** Runs `procedure` once on mount. Unmounting aborts it, which releases its hardware. */
export function useTestProcedure(
  procedure: (signal: AbortSignal) => Promise<TestOutcome>,
  onOutcome: TestProps['onOutcome'],
): void {
  const runProcedure = useEffectEvent(procedure);
  const reportOutcome = useEffectEvent(onOutcome);

  useEffect(() => {
    const controller = new AbortController();
    runProcedure(controller.signal)
      .catch(createErrorHandler('runPhoneTest', SOFTWARE_ERROR_OUTCOME))
      .then((outcome) => {
        if (!controller.signal.aborted) {
          reportOutcome(outcome);
        }
      });
    return () => controller.abort();
  }, []);
}
