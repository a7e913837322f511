import { useEffect, useEffectEvent, useState } from 'react';

import { INTERRUPTED_OUTCOME, SOFTWARE_ERROR_OUTCOME, type TestOutcome } from './testProcedure';
import { useServices } from '../../context/ServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { HardwarePermission } from '../../ports/hardware';
import { reportError } from '../../utils/errors';

/** With `starting`, the first attempt begins on mount. */
export type InitialStatus = 'idle' | 'starting' | 'unsupported';

export type AttemptState =
  | TestOutcome
  | { status: InitialStatus | 'running' }
  | { status: 'denied'; permission: HardwarePermission };

/** The state of one test in the runner, from its start or a retry to its outcome. */
export function useTestAttempt(
  permission: HardwarePermission | undefined,
  initialStatus: InitialStatus,
) {
  const { hardware, lifecycle } = useServices();
  const { runTask } = useExclusiveTask();
  const isScreenVisible = useIsScreenVisible();
  const [state, setState] = useState<AttemptState>({ status: initialStatus });
  const [attemptCount, setAttemptCount] = useState(0);

  // A permission prompt also leaves the foreground, while the status is still `starting`.
  useEffect(
    () =>
      lifecycle.addForegroundListener((isForeground) => {
        if (!isForeground) {
          setState((current) => (current.status === 'running' ? INTERRUPTED_OUTCOME : current));
        }
      }),
    [lifecycle],
  );

  async function activateTest(): Promise<void> {
    setState({ status: 'starting' });
    if (permission && !(await hardware.requestPermission(permission))) {
      setState({ status: 'denied', permission });
      return;
    }
    setAttemptCount((count) => count + 1);
    setState({ status: 'running' });
  }

  function startAttempt(): void {
    runTask(activateTest).catch((error) => {
      reportError('startPhoneTest', error);
      setState(SOFTWARE_ERROR_OUTCOME);
    });
  }

  const startFirstAttempt = useEffectEvent(startAttempt);
  useEffect(() => {
    if (initialStatus === 'starting') {
      startFirstAttempt();
    }
  }, [initialStatus]);

  const keepsRunning = state.status === 'completed' && state.keepsRunning === true;
  return {
    state,
    attemptCount,
    /** The test's component, which holds the hardware, is mounted only while this is true. */
    isActive: state.status === 'running' || (keepsRunning && isScreenVisible),
    startAttempt,
    reportOutcome: (outcome: TestOutcome) => setState(outcome),
  };
}
