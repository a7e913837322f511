import type { Unsubscribe } from '../../src/ports/lifecycle';

/** One event of a fake port. */
export function createFakeEvent<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    addListener(listener: (payload: Payload) => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(payload: Payload): void {
      [...listeners].forEach((listener) => listener(payload));
    },
    getListenerCount: () => listeners.size,
  };
}
