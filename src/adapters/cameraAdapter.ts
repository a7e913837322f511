import type { CameraPort } from '../ports/camera';

export function createCameraAdapter(): CameraPort {
  return {};
}
