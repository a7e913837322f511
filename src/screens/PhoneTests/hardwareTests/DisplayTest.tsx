import { msg, t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FullScreenOverlay } from './FullScreenOverlay';
import { Touchable } from '../../../components/Touchable';
import type { TestProps } from '../testProcedure';

const COLOR_DURATION_MS = 4000;

const TEST_COLORS = [
  { hexColor: '#FF0000', label: msg`The screen is red. Continue` },
  { hexColor: '#00FF00', label: msg`The screen is green. Continue` },
  { hexColor: '#0000FF', label: msg`The screen is blue. Continue` },
  { hexColor: '#FFFFFF', label: msg`The screen is white. Continue` },
  { hexColor: '#000000', label: msg`The screen is black. Continue` },
];

/** Draws no text and no pressed state, because both would hide faulty pixels. */
export function DisplayTest({ onOutcome }: TestProps) {
  const [colorIndex, setColorIndex] = useState(0);
  const [isPressed, setIsPressed] = useState(false);
  const { hexColor, label } = TEST_COLORS[colorIndex];

  function showNextColor(): void {
    const colorCount = TEST_COLORS.length;
    if (colorIndex < colorCount - 1) {
      setColorIndex(colorIndex + 1);
    } else {
      onOutcome({ status: 'completed', measured: { kind: 'colors', colorCount } });
    }
  }

  const handleTimeout = useEffectEvent(showNextColor);
  useEffect(() => {
    if (isPressed) {
      return;
    }
    const timer = setTimeout(() => handleTimeout(), COLOR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [colorIndex, isPressed]);

  return (
    <FullScreenOverlay>
      <Touchable
        isDimmedOnPress={false}
        aria-label={t(label)}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        onPress={showNextColor}
        style={[StyleSheet.absoluteFill, { backgroundColor: hexColor }]}
      />
    </FullScreenOverlay>
  );
}
