import type { ViewCapturePort } from '../ports/viewCapture';

export function createViewCaptureAdapter(): ViewCapturePort {
  return {};
}
