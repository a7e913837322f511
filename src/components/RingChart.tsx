import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { ClampedText } from './ClampedText';
import { StorageGradient } from './StorageGradient';
import type { AccentName } from '../theme/themes';

const SIZE = 200;
const STROKE_WIDTH = 18;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Larger text would not fit inside the ring. */
const MAX_FONT_SCALE = 1.15;

export interface RingSegment {
  /** From 0 to 1. */
  fraction: number;
  /** Without an accent, the segment is a progress arc in the storage gradient. */
  accent?: AccentName;
}

interface Props {
  segments: RingSegment[];
  value: string;
  caption: string;
}

/** A donut chart, or a progress ring if it has one segment. Segments run clockwise from the top. */
export function RingChart({ segments, value, caption }: Props) {
  const { colors, accents } = useTheme();
  const gradientId = useId();
  const visibleSegments = segments.filter(({ fraction }) => fraction > 0);

  function getStartDegrees(segmentIndex: number): number {
    const earlierSegments = visibleSegments.slice(0, segmentIndex);
    return earlierSegments.reduce((degrees, { fraction }) => degrees + fraction * 360, -90);
  }

  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.chart}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <StorageGradient id={gradientId} />
        <Circle {...RING} stroke={colors.raisedSurface} />
        {visibleSegments.map(({ fraction, accent }, segmentIndex) => (
          <Circle
            key={segmentIndex}
            {...RING}
            stroke={accent ? accents[accent] : `url(#${gradientId})`}
            strokeLinecap={accent ? 'butt' : 'round'}
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(${getStartDegrees(segmentIndex)} ${RING.cx} ${RING.cy})`}
          />
        ))}
      </Svg>
      <ClampedText variant="display" maxFontScale={MAX_FONT_SCALE}>
        {value}
      </ClampedText>
      <ClampedText variant="detail" color="secondaryText" maxFontScale={MAX_FONT_SCALE}>
        {caption}
      </ClampedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
