import { createFakeEvent } from './fakeEvent';
import type { LifecyclePort } from '../../src/ports/lifecycle';

interface FakeLifecycle extends LifecyclePort {
  setForeground(isForeground: boolean): void;
  isScreenKeptAwake(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEvent = createFakeEvent<boolean>();
  let awakeRequestCount = 0;
  return {
    addForegroundListener: foregroundEvent.addListener,
    setForeground: foregroundEvent.emit,
    keepScreenAwake() {
      awakeRequestCount += 1;
      return () => {
        awakeRequestCount -= 1;
      };
    },
    isScreenKeptAwake: () => awakeRequestCount > 0,
  };
}
