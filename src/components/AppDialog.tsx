import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { PillButton, type PillButtonProps } from './PillButton';
import { useDoubleTapGuard } from '../context/DoubleTapGuardContext';
import { useFooterHeight } from '../context/FooterHeightContext';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  /** The last one is the main action. Two or more are stacked, with that one on top. */
  actions?: PillButtonProps[];
  /** Called by the Cancel button and, if `isDismissable`, by the back button and the backdrop. */
  onCancel: () => void;
  cancelLabel?: string;
  isDismissable?: boolean;
}

/** A modal dialog with a Cancel button. It is open for as long as it is mounted. */
export function AppDialog({
  title,
  message,
  actions = [],
  onCancel,
  cancelLabel,
  isDismissable = true,
  children,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const guardPress = useDoubleTapGuard();
  const { footerHeight } = useFooterHeight();
  // Over the footer, a destructive action could take a repeated tap on the footer's button.
  const isDestructive = actions.some(
    ({ variant }) => variant === 'danger' || variant === 'dangerText',
  );
  return (
    <Overlay>
      <KeyboardAvoidingView behavior="height" style={styles.fill}>
        <Dialog
          visible
          dismissable={isDismissable}
          dismissableBackButton={isDismissable}
          onDismiss={guardPress(onCancel)}
          style={[styles.dialog, isDestructive && { marginBottom: footerHeight }]}
        >
          <ScrollView
            persistentScrollbar
            style={styles.scrollView}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? <AppText color="secondaryText">{message}</AppText> : null}
            {children}
          </ScrollView>
          <View
            style={[styles.actions, actions.length > 1 ? styles.actionColumn : styles.actionRow]}
          >
            <PillButton label={cancelLabel ?? t`Cancel`} variant="text" onPress={onCancel} />
            {actions.map((action) => (
              <PillButton key={action.label} {...action} />
            ))}
          </View>
        </Dialog>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    dialog: { flexShrink: 1, maxHeight: '90%', marginVertical: spacing.xs, borderRadius: radii.xl },
    scrollView: { flexGrow: 0 },
    content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
    actions: { gap: spacing.xs, padding: spacing.lg },
    actionColumn: { flexDirection: 'column-reverse' },
    actionRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
  });
