import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, View } from 'react-native';

import { FullScreenOverlay } from './FullScreenOverlay';
import { CELL_COUNT, getCellIndex, type GridSize, TouchGrid } from './TouchGrid';
import { ClampedText } from '../../../components/ClampedText';
import { PillButton } from '../../../components/PillButton';
import type { Reading } from '../../../domain/phoneTests/reading';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createTint, type Theme } from '../../../theme/themes';
import type { TestProps } from '../testProcedure';

/** Wider than a fingertip, so that the marker shows around it. */
const MARKER_SIZE = 104;

const SINGLE_TOUCH_MESSAGE = msg`The screen never sensed two fingers at once.`;

/** Finishes by itself once every cell and two simultaneous touches have been sensed. */
export function MultiTouchTest({ onOutcome }: TestProps) {
  const styles = useThemedStyles(createStyles);
  const [gridSize, setGridSize] = useState<GridSize | null>(null);
  const [touches, setTouches] = useState<NativeTouchEvent[]>([]);
  const [touchedCells, setTouchedCells] = useState<ReadonlySet<number>>(new Set());
  const [maxTouchCount, setMaxTouchCount] = useState(0);
  const isGridComplete = touchedCells.size === CELL_COUNT;
  const hasMultiTouch = maxTouchCount >= 2;

  function finishTest(): void {
    const measured: Reading = {
      kind: 'touch',
      maxTouchCount,
      touchedCellCount: touchedCells.size,
      cellCount: CELL_COUNT,
    };
    onOutcome(
      hasMultiTouch
        ? { status: 'completed', measured }
        : { status: 'inconclusive', measured, message: SINGLE_TOUCH_MESSAGE },
    );
  }

  function trackTouches({ nativeEvent }: GestureResponderEvent): void {
    const activeTouches = Array.from(nativeEvent.touches);
    const cellIndexes = gridSize ? activeTouches.map((touch) => getCellIndex(touch, gridSize)) : [];
    setTouches(activeTouches);
    setMaxTouchCount((count) => Math.max(count, activeTouches.length));
    if (cellIndexes.some((cellIndex) => !touchedCells.has(cellIndex))) {
      setTouchedCells((cells) => new Set([...cells, ...cellIndexes]));
    }
    if (activeTouches.length === 0 && isGridComplete && hasMultiTouch) {
      finishTest();
    }
  }

  return (
    <FullScreenOverlay>
      <View
        aria-label={t`Touch area`}
        onLayout={({ nativeEvent }) => setGridSize(nativeEvent.layout)}
        onTouchStart={trackTouches}
        onTouchMove={trackTouches}
        onTouchEnd={trackTouches}
        onTouchCancel={() => setTouches([])}
        style={styles.touchArea}
      >
        <TouchGrid touchedCells={touchedCells} />
        <ClampedText variant="title" align="center">
          {isGridComplete
            ? t`Touch with several fingers, then let go`
            : t`Wipe away every square with several fingers`}
        </ClampedText>
        <ClampedText align="center">{t`A square that stays is a dead area.`}</ClampedText>
        <ClampedText variant="bodyStrong" align="center" aria-live="polite">
          {t`Most fingers at once: ${maxTouchCount}`}
        </ClampedText>
        <PillButton label={t`Done`} onPress={finishTest} />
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
      padding: spacing.lg,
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
