import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { type ButtonAction, PillButton } from './PillButton';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { AccentName, Theme } from '../theme/themes';

interface Props extends PropsWithChildren {
  icon: IconName;
  accent?: AccentName;
  title: string;
  description: string;
  action?: ButtonAction;
}

/** An empty, error, explainer or result state. Put it in `ScrollContent` or `VirtualList`. */
export function EmptyState({ icon, accent = 'blue', title, description, action, children }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} accent={accent} shape="circle" />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {description}
      </AppText>
      {action && <PillButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.lg,
    },
    action: { marginTop: spacing.xs },
  });
