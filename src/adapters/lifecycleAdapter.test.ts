import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createLifecycleAdapter } from './lifecycleAdapter';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

describe('lifecycleAdapter', () => {
  it('maps app states to foreground flags', () => {
    const listener = jest.fn();
    createLifecycleAdapter().addForegroundListener(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState('background');
    emitState('active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('releases one keep-awake request without the other', () => {
    const adapter = createLifecycleAdapter();
    const releaseFirst = adapter.keepScreenAwake();
    adapter.keepScreenAwake();

    releaseFirst();

    const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
    expect(secondTag).not.toBe(firstTag);
    expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  });
});
