import { useEffect, useEffectEvent } from 'react';

import type { CameraPort, CameraPreviewProps } from '../../src/ports/camera';

interface FakeCamera extends CameraPort {
  /** A `busy` camera reports neither readiness nor an error. */
  condition: 'available' | 'busy' | 'failing';
  activePreview: Pick<CameraPreviewProps, 'facing' | 'isTorchEnabled'> | null;
}

const OPEN_DURATION_MS = 400;

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = { condition: 'available', activePreview: null, CameraPreview };

  function setActivePreview(preview: FakeCamera['activePreview']): void {
    camera.activePreview = preview;
  }

  function CameraPreview({ facing, isTorchEnabled, onReady, onError }: CameraPreviewProps) {
    const reportCondition = useEffectEvent(() => {
      if (camera.condition === 'available') {
        onReady();
      } else if (camera.condition === 'failing') {
        onError();
      }
    });
    useEffect(() => {
      setActivePreview({ facing, isTorchEnabled });
      const timer = setTimeout(() => reportCondition(), OPEN_DURATION_MS);
      return () => {
        setActivePreview(null);
        clearTimeout(timer);
      };
    }, [facing, isTorchEnabled]);
    return null;
  }

  return camera;
}
