import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ClampedText } from '../../../components/ClampedText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';

/** Makes the file `name` the one of its set that stays. */
export function KeepButton({ name, onPress }: { name: string; onPress: () => void }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable aria-label={t`Keep ${name} instead`} onPress={onPress} style={styles.column}>
      <Icon name="star-outline" color={colors.primary} size={20} />
      <ClampedText variant="caption" color="primary" align="center">{t`Keep this`}</ClampedText>
    </Touchable>
  );
}

/** Replaces `KeepButton` below the photo that stays. */
export function KeptMark() {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.column}>
      <Icon name="star" color={colors.success} size={20} />
      <ClampedText variant="caption" color="success" align="center">
        {t({ message: 'Stays', comment: 'Below the photo that is not removed' })}
      </ClampedText>
    </View>
  );
}

const createStyles = ({ minTouchSize }: Theme) =>
  StyleSheet.create({
    column: {
      minWidth: minTouchSize,
      minHeight: minTouchSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
