import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';
import { formatInteger } from '../utils/formatNumber';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface Props<Value> {
  /** Names the group for TalkBack. */
  label: string;
  options: readonly FilterOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  /** Continues on further lines instead of scrolling, so that every pill is visible. */
  isWrapping?: boolean;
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
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(option.value)}
        onLayout={isSelected ? scrollToPill : undefined}
        style={styles.touchArea}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <AppText variant="label" color={isSelected ? 'onFill' : 'text'}>
            {option.label}
            {option.count !== undefined && ` · ${formatInteger(option.count)}`}
          </AppText>
        </View>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label={label}>
      {isWrapping ? (
        <View style={styles.wrappingOptions}>{pills}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.options}
        >
          {pills}
        </ScrollView>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    options: { gap: spacing.xs },
    wrappingOptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
    touchArea: { minHeight: minTouchSize, justifyContent: 'center', paddingVertical: spacing.xxs },
    pill: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.xl,
      backgroundColor: colors.raisedSurface,
    },
    selectedPill: { backgroundColor: colors.primary },
  });
