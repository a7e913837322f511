import type { CameraPort } from '../../src/ports/camera';

export function createFakeCamera(): CameraPort {
  return {};
}
