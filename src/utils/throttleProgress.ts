const PROGRESS_INTERVAL_MS = 100;

/** Forwards the first call, then at most 10 calls a second. The other calls are dropped. */
export function throttleProgress<Progress>(
  onProgress: ((progress: Progress) => void) | undefined,
): (progress: Progress) => void {
  let lastCallMs = -Infinity;
  return (progress) => {
    const nowMs = performance.now();
    if (nowMs - lastCallMs >= PROGRESS_INTERVAL_MS) {
      lastCallMs = nowMs;
      onProgress?.(progress);
    }
  };
}
