import { StyleSheet, View } from 'react-native';

import { ClampedText } from '../../components/ClampedText';
import { type FilterOption, formatOption } from '../../components/FilterBar';
import { Touchable } from '../../components/Touchable';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

/** Three Spanish labels with their counts fill 360 dp at this scale. */
const MAX_FONT_SCALE = 1.15;

interface Props<Value> {
  tabs: readonly FilterOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A fixed row of tabs below the header. */
export function TopTabs<Value>({ tabs, selectedValue, onSelect }: Props<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={styles.row}>
      {tabs.map((tab) => {
        const isSelected = tab.value === selectedValue;
        return (
          <Touchable
            key={tab.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <ClampedText
              variant="label"
              color={isSelected ? 'primary' : 'secondaryText'}
              align="center"
              maxFontScale={MAX_FONT_SCALE}
            >
              {formatOption(tab)}
            </ClampedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      paddingHorizontal: spacing.lg,
      borderBottomWidth: 1,
      borderBottomColor: colors.raisedSurface,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: minTouchSize,
      justifyContent: 'center',
      paddingHorizontal: spacing.xxs,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: colors.primary },
  });
