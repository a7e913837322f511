import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { LifecyclePort } from '../ports/lifecycle';
import { createErrorHandler } from '../utils/errors';

export function createLifecycleAdapter(): LifecyclePort {
  let requestCount = 0;
  return {
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    keepScreenAwake() {
      requestCount += 1;
      const tag = `sparebyte-${requestCount}`;
      // Both calls reject only when there is no activity, and so no window to keep on.
      activateKeepAwakeAsync(tag).catch(createErrorHandler('activateKeepAwake'));
      return () => {
        deactivateKeepAwake(tag).catch(createErrorHandler('deactivateKeepAwake'));
      };
    },
  };
}
