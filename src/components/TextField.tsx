import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

/** Keeps typed text away from the phone's autofill service. */
export const PRIVATE_INPUT_PROPS = { autoComplete: 'off', importantForAutofill: 'no' } as const;

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage, ...inputProps }: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.placeholderText}
        cursorColor={colors.primary}
        style={[styles.input, errorMessage ? styles.invalidInput : null]}
      />
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" variant="detail" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ accents, colors, radii, spacing, typography, minTouchSize }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.xxs },
    input: {
      ...typography.body,
      minHeight: minTouchSize,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: accents.gray,
      borderRadius: radii.md,
      backgroundColor: colors.surface,
      color: colors.text,
    },
    invalidInput: { borderColor: colors.danger },
  });
