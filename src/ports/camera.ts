import type { ComponentType } from 'react';

export interface CameraPreviewProps {
  facing: 'front' | 'back';
  isTorchEnabled: boolean;
  /** Never called while another app holds the camera. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraPort {
  /** Fills its parent. Holds the camera and the torch for as long as it is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
