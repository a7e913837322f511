import { t } from '@lingui/core/macro';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PRIVATE_INPUT_PROPS } from './TextField';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

interface Props {
  /** The placeholder, also read by TalkBack. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors, clampedFontScale } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.secondaryText} />
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        {...inputProps}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholderText}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={clampedFontScale}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={t`Clear search`}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, typography, minTouchSize }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: colors.raisedSurface,
    },
    input: {
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      flex: 1,
      minWidth: 0,
      minHeight: minTouchSize,
      color: colors.text,
    },
  });
