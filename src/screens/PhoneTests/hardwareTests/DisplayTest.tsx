import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FullScreenOverlay } from './FullScreenOverlay';
import { Touchable } from '../../../components/Touchable';
import type { TestProps } from '../testProcedure';

const TEST_COLORS = [
  { name: 'red', hexColor: '#FF0000' },
  { name: 'green', hexColor: '#00FF00' },
  { name: 'blue', hexColor: '#0000FF' },
  { name: 'white', hexColor: '#FFFFFF' },
  { name: 'black', hexColor: '#000000' },
];

/** Draws no text and no pressed state, because both would hide faulty pixels. */
export function DisplayTest({ onOutcome }: TestProps) {
  const [colorIndex, setColorIndex] = useState(0);
  const color = TEST_COLORS.at(colorIndex);

  function showNextColor(): void {
    setColorIndex(colorIndex + 1);
    if (colorIndex === TEST_COLORS.length - 1) {
      const colorNames = TEST_COLORS.map(({ name }) => name).join(', ');
      onOutcome({ status: 'completed', measured: `colors shown: ${colorNames}` });
    }
  }

  if (!color) {
    return null;
  }
  return (
    <FullScreenOverlay>
      <Touchable
        isDimmedOnPress={false}
        aria-label={`The screen is ${color.name}. Continue`}
        onPress={showNextColor}
        style={[StyleSheet.absoluteFill, { backgroundColor: color.hexColor }]}
      />
    </FullScreenOverlay>
  );
}
