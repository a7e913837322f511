import { render, screen } from '@testing-library/react-native';

import { createCameraAdapter } from './cameraAdapter';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const { CameraPreview } = createCameraAdapter();

describe('cameraAdapter', () => {
  it('passes the facing, the torch and both callbacks to the camera view', () => {
    const onReady = jest.fn();
    const onError = jest.fn();

    render(<CameraPreview facing="back" isTorchEnabled onReady={onReady} onError={onError} />);

    expect(screen.root.props).toMatchObject({
      facing: 'back',
      enableTorch: true,
      onCameraReady: onReady,
      onMountError: onError,
    });
  });
});
