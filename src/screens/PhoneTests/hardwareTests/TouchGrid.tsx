import { type NativeTouchEvent, StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';

/** A cell is about as wide as a fingertip. */
const COLUMN_COUNT = 6;
const ROW_COUNT = 12;
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;

const CELL_INDEXES_BY_ROW = Array.from({ length: ROW_COUNT }, (_row, rowIndex) =>
  Array.from(
    { length: COLUMN_COUNT },
    (_cell, columnIndex) => rowIndex * COLUMN_COUNT + columnIndex,
  ),
);

export interface GridSize {
  width: number;
  height: number;
}

/** Clamps `fraction`, because a touch at the edge can be reported just outside the display. */
function getSegmentIndex(fraction: number, segmentCount: number): number {
  return Math.min(Math.max(Math.floor(fraction * segmentCount), 0), segmentCount - 1);
}

export function getCellIndex({ pageX, pageY }: NativeTouchEvent, gridSize: GridSize): number {
  const rowIndex = getSegmentIndex(pageY / gridSize.height, ROW_COUNT);
  return rowIndex * COLUMN_COUNT + getSegmentIndex(pageX / gridSize.width, COLUMN_COUNT);
}

/** Fills its parent, and draws a square in each cell that has not been touched. */
export function TouchGrid({ touchedCells }: { touchedCells: ReadonlySet<number> }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[StyleSheet.absoluteFill, styles.grid]}>
      {CELL_INDEXES_BY_ROW.map((cellIndexes, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cellIndexes.map((cellIndex) => (
            <View key={cellIndex} style={styles.cell}>
              {!touchedCells.has(cellIndex) && (
                <View testID="untouched-cell" style={styles.square} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ accents, radii }: Theme) =>
  StyleSheet.create({
    grid: { pointerEvents: 'none' },
    row: { flex: 1, flexDirection: 'row' },
    cell: { flex: 1, padding: 2 },
    square: { flex: 1, borderRadius: radii.sm, backgroundColor: accents.blue, opacity: 0.3 },
  });
