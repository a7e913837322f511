import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { PillButton, type PillButtonProps } from './PillButton';
import { useDoubleTapGuard } from '../context/DoubleTapGuardContext';
import { useFooterHeight } from '../context/FooterHeightContext';
import { useIsFontLarge } from '../hooks/useIsFontLarge';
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
  const isFontLarge = useIsFontLarge();
  const guardPress = useDoubleTapGuard();
  const { footerHeight } = useFooterHeight();
  // Over the footer, a destructive action could take a repeated tap on the footer's button.
  const isDestructive = actions.some(
    ({ variant }) => variant === 'danger' || variant === 'dangerText',
  );
  const isStacked = actions.length > 1;
  const actionStyle = !isStacked && styles.rowAction;
  return (
    <Overlay>
      <KeyboardAvoidingView behavior="height" style={styles.fill}>
        <Dialog
          visible
          dismissable={isDismissable}
          dismissableBackButton={isDismissable}
          onDismiss={guardPress(onCancel)}
          style={[
            styles.dialog,
            isFontLarge && styles.wideDialog,
            isDestructive && { marginBottom: footerHeight },
          ]}
        >
          <ScrollView
            persistentScrollbar
            style={[styles.scrollView, isFontLarge && styles.dividedScrollView]}
            contentContainerStyle={[styles.content, isFontLarge && styles.dividedContent]}
            keyboardShouldPersistTaps="handled"
          >
            <AppText role="heading" variant={isFontLarge ? 'heading' : 'title'}>
              {title}
            </AppText>
            {message ? <AppText color="secondaryText">{message}</AppText> : null}
            {children}
          </ScrollView>
          <View
            style={[
              styles.actions,
              isFontLarge && styles.compactActions,
              isStacked ? styles.actionColumn : styles.actionRow,
            ]}
          >
            <PillButton
              label={cancelLabel ?? t`Cancel`}
              variant="text"
              onPress={onCancel}
              style={actionStyle}
            />
            {actions.map((action) => (
              <PillButton key={action.label} {...action} style={actionStyle} />
            ))}
          </View>
        </Dialog>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const createStyles = ({ accents, radii, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    dialog: { flexShrink: 1, maxHeight: '90%', marginVertical: spacing.xs, borderRadius: radii.xl },
    wideDialog: { marginHorizontal: spacing.xs },
    scrollView: { flexGrow: 0 },
    // In a large font the content usually overflows, and the divider shows that it scrolls.
    dividedScrollView: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: accents.gray },
    content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
    dividedContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    actions: { gap: spacing.xs, padding: spacing.lg },
    compactActions: { padding: spacing.sm },
    actionColumn: { flexDirection: 'column-reverse' },
    actionRow: { flexDirection: 'row', flexWrap: 'wrap' },
    rowAction: { flexGrow: 1 },
  });
