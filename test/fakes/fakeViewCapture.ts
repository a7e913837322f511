import type { ViewCapturePort } from '../../src/ports/viewCapture';

export function createFakeViewCapture(): ViewCapturePort {
  return { captureView: async (_viewRef, fileName) => `/cache/temporary/${fileName}` };
}
