import { useState } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, View } from 'react-native';

import { FullScreenOverlay } from './FullScreenOverlay';
import { AppText } from '../../../components/AppText';
import { PillButton } from '../../../components/PillButton';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createTint, type Theme } from '../../../theme/themes';
import type { TestOutcome, TestProps } from '../testProcedure';

/** Wider than a fingertip, so that the marker shows around it. */
const MARKER_SIZE = 104;

function createOutcome(maxTouchCount: number): TestOutcome {
  const measured = `touch points: ${maxTouchCount}`;
  return maxTouchCount >= 2
    ? { status: 'completed', measured }
    : { status: 'inconclusive', measured, message: 'The screen never sensed two fingers at once.' };
}

export function MultiTouchTest({ onOutcome }: TestProps) {
  const styles = useThemedStyles(createStyles);
  const [touches, setTouches] = useState<NativeTouchEvent[]>([]);
  const [maxTouchCount, setMaxTouchCount] = useState(0);
  const [isFinished, setIsFinished] = useState(false);

  function trackTouches({ nativeEvent }: GestureResponderEvent): void {
    const activeTouches = Array.from(nativeEvent.touches);
    setTouches(activeTouches);
    setMaxTouchCount((count) => Math.max(count, activeTouches.length));
  }

  function finishTest(): void {
    setIsFinished(true);
    onOutcome(createOutcome(maxTouchCount));
  }

  if (isFinished) {
    return null;
  }
  return (
    <FullScreenOverlay>
      <View
        aria-label="Touch area"
        onTouchStart={trackTouches}
        onTouchMove={trackTouches}
        onTouchEnd={trackTouches}
        onTouchCancel={() => setTouches([])}
        style={styles.touchArea}
      >
        <AppText variant="display" aria-live="polite">
          {maxTouchCount}
        </AppText>
        <AppText color="secondaryText" align="center">
          Most fingers at once
        </AppText>
        <PillButton label="Done" onPress={finishTest} />
        {touches.map(({ identifier, pageX, pageY }) => (
          <View
            key={identifier}
            testID="touch-marker"
            style={[styles.marker, { left: pageX - MARKER_SIZE / 2, top: pageY - MARKER_SIZE / 2 }]}
          />
        ))}
      </View>
    </FullScreenOverlay>
  );
}

const createStyles = ({ accents, colors, spacing }: Theme) =>
  StyleSheet.create({
    touchArea: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      backgroundColor: colors.background,
    },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderWidth: 4,
      borderColor: accents.blue,
      borderRadius: MARKER_SIZE / 2,
      backgroundColor: createTint(accents.blue),
      pointerEvents: 'none',
    },
  });
