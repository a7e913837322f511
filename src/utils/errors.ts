/** Returns the `code` that Expo modules and the file system port put on their errors. */
export function getErrorCode(error: unknown): string | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : undefined;
}

/** The rejection of an operation that was cancelled through its `AbortSignal`. */
export class AbortError extends Error {
  override name = 'AbortError';

  constructor() {
    super('The operation was aborted through its signal');
  }
}

type ErrorListener = (operation: string, error: unknown) => void;

const errorListeners = new Set<ErrorListener>();

/** Returns a function that removes `listener`. */
export function addErrorListener(listener: ErrorListener): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

/**
 * Passes a caught error to the listeners, unless it is an `AbortError`. `operation` is a fixed
 * identifier, never user data.
 */
export function reportError(operation: string, error: unknown): void {
  if (!(error instanceof AbortError)) {
    errorListeners.forEach((listener) => listener(operation, error));
  }
}

/** Returns a handler for `Promise.catch` that reports the error and returns `fallbackValue`. */
export function createErrorHandler(operation: string): (error: unknown) => undefined;
export function createErrorHandler<const Value>(
  operation: string,
  fallbackValue: Value,
): (error: unknown) => Value;
export function createErrorHandler(operation: string, fallbackValue?: unknown) {
  return (error: unknown) => {
    reportError(operation, error);
    return fallbackValue;
  };
}
