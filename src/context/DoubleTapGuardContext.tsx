import { type PropsWithChildren, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { createRequiredContext } from './createRequiredContext';

/** From one release to the next: Android's double-tap timeout of 300 ms, plus one slow tap. */
const DOUBLE_TAP_TIMEOUT_MS = 450;
/** Less than a touch target, so a quick tap on the neighboring control is accepted. */
const DOUBLE_TAP_RADIUS_DP = 40;

interface Tap {
  pageX: number;
  pageY: number;
  timestampMs: number;
  isRepeatable: boolean;
}

/**
 * Returns a press handler that calls `onPress` unless the press repeats the previous tap, whichever
 * control received that one. A press by TalkBack or the back button is always accepted.
 */
type GuardPress = <Args extends [event?: GestureResponderEvent]>(
  onPress: (...args: Args) => void,
  options?: { isRepeatable: boolean },
) => (...args: Args) => void;

function isDoubleTap(first: Tap, second: Tap): boolean {
  if (first.isRepeatable && second.isRepeatable) {
    return false;
  }
  return (
    second.timestampMs - first.timestampMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_RADIUS_DP
  );
}

function createDoubleTapGuard(): GuardPress {
  let previousTap: Tap | null = null;

  return (onPress, options) =>
    (...args) => {
      const [event] = args;
      if (event?.nativeEvent.pageX === undefined) {
        onPress(...args);
        return;
      }
      // The event's own time is monotonic, and a slow render between two taps does not change it.
      const { pageX, pageY, timestamp } = event.nativeEvent;
      const tap = {
        pageX,
        pageY,
        timestampMs: timestamp,
        isRepeatable: options?.isRepeatable ?? false,
      };
      const isIgnored = previousTap !== null && isDoubleTap(previousTap, tap);
      previousTap = tap;
      if (!isIgnored) {
        onPress(...args);
      }
    };
}

const [GuardProvider, useDoubleTapGuard] =
  createRequiredContext<GuardPress>('DoubleTapGuardProvider');

export { useDoubleTapGuard };

export function DoubleTapGuardProvider({ children }: PropsWithChildren) {
  const [guardPress] = useState(createDoubleTapGuard);
  return <GuardProvider value={guardPress}>{children}</GuardProvider>;
}
