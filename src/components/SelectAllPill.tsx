import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ClampedText } from './ClampedText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

interface Props {
  isAllSelected: boolean;
  onPress: () => void;
}

export function SelectAllPill({ isAllSelected, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={t`Select all`}
      aria-checked={isAllSelected}
      onPress={onPress}
      style={styles.pill}
    >
      <Icon
        name={isAllSelected ? 'check-circle' : 'circle-outline'}
        color={colors.primary}
        size={20}
      />
      <ClampedText variant="label" color="primary">
        {t({ message: 'All', context: 'select all' })}
      </ClampedText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    pill: {
      minHeight: minTouchSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.xl,
      backgroundColor: colors.raisedSurface,
    },
  });
