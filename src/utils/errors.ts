/** Returns the `code` that Expo modules and the file system port put on their errors. */
export function getErrorCode(error: unknown): string | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : undefined;
}

type ErrorListener = (operation: string, error: unknown) => void;

const errorListeners = new Set<ErrorListener>();

/** Returns a function that removes `listener`. */
export function addErrorListener(listener: ErrorListener): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

/** Passes a caught error to the listeners. `operation` is a fixed name, never user data. */
export function reportError(operation: string, error: unknown): void {
  errorListeners.forEach((listener) => listener(operation, error));
}
