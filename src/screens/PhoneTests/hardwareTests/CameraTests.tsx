import { msg, t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveReading } from './LiveReading';
import { useServices } from '../../../context/ServicesContext';
import type { Reading } from '../../../domain/phoneTests/reading';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { CameraPreviewProps } from '../../../ports/camera';
import type { Theme } from '../../../theme/themes';
import type { TestOutcome, TestProps } from '../testProcedure';

const CAMERA_OPEN_TIMEOUT_MS = 10_000;

const UNAVAILABLE_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: { kind: 'camera', openDurationMs: null },
  message: msg`The camera didn't open. Close other apps that use it, and check that "Camera access" is on in Quick Settings.`,
};

type Props = TestProps & Pick<CameraPreviewProps, 'facing' | 'isTorchEnabled'>;

function CameraTest({ facing, isTorchEnabled, onOutcome }: Props) {
  const styles = useThemedStyles(createStyles);
  const { CameraPreview } = useServices().camera;
  const [startMs] = useState(() => performance.now());
  const [isOpen, setIsOpen] = useState(false);

  const reportTimeout = useEffectEvent(() => onOutcome(UNAVAILABLE_OUTCOME));
  useEffect(() => {
    if (isOpen) {
      return;
    }
    const timer = setTimeout(() => reportTimeout(), CAMERA_OPEN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  function reportFirstOpen(): void {
    if (!isOpen) {
      setIsOpen(true);
      const measured: Reading = {
        kind: isTorchEnabled ? 'torch' : 'camera',
        openDurationMs: Math.round(performance.now() - startMs),
      };
      onOutcome({ status: 'completed', measured, keepsRunning: true });
    }
  }

  return (
    <View>
      {/* The torch needs a mounted preview, which the card covers. */}
      <View style={isTorchEnabled ? styles.hiddenPreview : styles.preview}>
        <CameraPreview
          facing={facing}
          isTorchEnabled={isTorchEnabled}
          onReady={reportFirstOpen}
          onError={() => onOutcome(UNAVAILABLE_OUTCOME)}
        />
      </View>
      {isTorchEnabled && (
        <LiveReading
          value={isOpen ? t`Look now` : t`Starting…`}
          caption={t`The light stays on until you answer`}
        />
      )}
    </View>
  );
}

export function FrontCameraTest({ onOutcome }: TestProps) {
  return <CameraTest facing="front" isTorchEnabled={false} onOutcome={onOutcome} />;
}

export function BackCameraTest({ onOutcome }: TestProps) {
  return <CameraTest facing="back" isTorchEnabled={false} onOutcome={onOutcome} />;
}

export function FlashlightTest({ onOutcome }: TestProps) {
  return <CameraTest facing="back" isTorchEnabled onOutcome={onOutcome} />;
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    preview: {
      aspectRatio: 1,
      overflow: 'hidden',
      borderRadius: radii.xl,
      backgroundColor: colors.raisedSurface,
    },
    hiddenPreview: { position: 'absolute', top: '50%', left: '50%', width: 1, height: 1 },
  });
