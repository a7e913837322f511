import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPort, CameraPreviewProps } from '../ports/camera';

function CameraPreview({ facing, isTorchEnabled, onReady, onError }: CameraPreviewProps) {
  return (
    <CameraView
      facing={facing}
      enableTorch={isTorchEnabled}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createCameraAdapter(): CameraPort {
  return { CameraPreview };
}
