import { useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { FilterPill } from './FilterPill';
import { ScrollRow } from './ScrollRow';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';
import { formatInteger } from '../utils/formatNumber';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface FilterProps<Value> {
  /** Names the filter for TalkBack. */
  label: string;
  options: readonly FilterOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

interface Props<Value> extends FilterProps<Value> {
  /** Continues on further lines instead of scrolling, so that every pill is visible. */
  isWrapping?: boolean;
}

export function formatOption({ label, count }: FilterOption<unknown>): string {
  return count === undefined ? label : `${label} · ${formatInteger(count)}`;
}

/** A row of pills of which one is chosen. It scrolls sideways when the pills do not fit. */
export function FilterBar<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  isWrapping,
}: Props<Value>) {
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToPill({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Half a pill's width before it stays visible, which shows that the row scrolls.
    scrollViewRef.current?.scrollTo({ x: layout.x - layout.width / 2, animated: false });
  }

  const pills = options.map((option) => {
    const isSelected = option.value === selectedValue;
    return (
      <FilterPill
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(option.value)}
        onLayout={isSelected ? scrollToPill : undefined}
        text={formatOption(option)}
        isSelected={isSelected}
        isClamped={!isWrapping}
      />
    );
  });

  return (
    <View role="radiogroup" aria-label={label}>
      {isWrapping ? (
        <View style={styles.wrappingOptions}>{pills}</View>
      ) : (
        <ScrollRow ref={scrollViewRef}>{pills}</ScrollRow>
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    wrappingOptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  });
