import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type ButtonAction, PillButton } from './PillButton';
import { useIsFontLarge } from '../hooks/useIsFontLarge';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { type AccentName, createTint, type Theme } from '../theme/themes';

/** The action moves below a message with more characters. */
const MAX_INLINE_MESSAGE_LENGTH = 100;

interface Props {
  icon?: IconName;
  accent?: AccentName;
  title?: string;
  message: string;
  action?: ButtonAction;
  /** Makes TalkBack read the banner when it appears or changes. */
  isLiveRegion?: boolean;
}

export function Banner({
  icon = 'information-outline',
  accent = 'blue',
  title,
  message,
  action,
  isLiveRegion,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const color = useTheme().accents[accent];
  const isFullWidth = !action || isFontLarge || message.length > MAX_INLINE_MESSAGE_LENGTH;
  return (
    <View
      collapsable={false}
      aria-live={isLiveRegion ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor: createTint(color) }]}
    >
      <View style={[styles.content, isFullWidth && styles.fullWidth]}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText variant="detail" color="secondaryText">
            {message}
          </AppText>
        </View>
      </View>
      {action && <PillButton {...action} variant="text" />}
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      padding: spacing.xxs,
      borderRadius: radii.lg,
    },
    content: {
      flexGrow: 1,
      flexBasis: '68%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      paddingLeft: spacing.sm,
      paddingRight: spacing.xxs,
    },
    fullWidth: { flexBasis: '100%', paddingRight: spacing.sm },
    text: { flex: 1 },
  });
