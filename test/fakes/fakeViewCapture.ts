import type { ViewCapturePort } from '../../src/ports/viewCapture';

export function createFakeViewCapture(): ViewCapturePort {
  return {};
}
