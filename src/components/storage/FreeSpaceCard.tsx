import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The link to Free up space. */
export function FreeSpaceCard() {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => navigation.navigate('FreeSpace')}>
      <LinearGradient
        colors={[colors.primary, colors.success]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.card}
      >
        {!isFontLarge && <Icon name="creation" color={colors.onFill} size={28} />}
        <View style={styles.text}>
          <AppText variant="heading" color="onFill">
            {t`Free up space`}
          </AppText>
          <AppText variant="detail" color="onFill">
            {t`Duplicates, chat media, old files and unused apps`}
          </AppText>
        </View>
        {!isFontLarge && <Icon name="chevron-right" color={colors.onFill} />}
      </LinearGradient>
    </Touchable>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.xl,
    },
    text: { flex: 1 },
  });
