/** Resolves in a later event loop task, as a native call does, also for a duration of 0. */
export function delay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
