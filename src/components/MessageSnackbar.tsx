import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useTheme } from 'styled-components/native';

import { ClampedText } from './ClampedText';
import { useDoubleTapGuard } from '../context/DoubleTapGuardContext';
import { useFooterHeight } from '../context/FooterHeightContext';
import type { TrashItem } from '../domain/trash/trashLayout';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { describeNotice } from '../i18n/describeNotice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dismissMessage } from '../store/messageSlice';
import type { Theme } from '../theme/themes';

/** The height of the tab bar at 200% font scale. */
const MIN_BOTTOM_OFFSET = 80;
const DURATION_MS = 5000;
const UNDO_DURATION_MS = 10_000;

/** Shows the text of `showMessage` above the footer of the focused screen. */
export function MessageSnackbar({ onUndo }: { onUndo: (items: TrashItem[]) => void }) {
  const styles = useThemedStyles(createStyles);
  const { clampedFontScale } = useTheme();
  const dispatch = useAppDispatch();
  const { sequenceNumber, content } = useAppSelector((state) => state.message);
  const guardPress = useDoubleTapGuard();
  const { footerHeight } = useFooterHeight();

  function closeSnackbar(): void {
    dispatch(dismissMessage());
  }

  if (content === null) {
    return null;
  }
  const isDeletion = typeof content !== 'string' && content.code === 'deletionFinished';
  const trashedItems = isDeletion ? content.result.trashedItems : [];
  const undoAction =
    trashedItems.length > 0
      ? {
          label: t`Undo`,
          contentStyle: styles.action,
          maxFontSizeMultiplier: clampedFontScale,
          onPress: guardPress(() => onUndo(trashedItems)),
        }
      : undefined;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={undoAction ? UNDO_DURATION_MS : DURATION_MS}
      action={undoAction}
      onDismiss={closeSnackbar}
      onIconPress={guardPress(closeSnackbar)}
      iconAccessibilityLabel={t`Hide message`}
      wrapperStyle={{ bottom: Math.max(footerHeight, MIN_BOTTOM_OFFSET) }}
      style={styles.snackbar}
    >
      <ClampedText variant="detail" color="background">
        {typeof content === 'string' ? content : describeNotice(content)}
      </ClampedText>
    </Snackbar>
  );
}

const createStyles = ({ radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    // The opacity overrides Paper's fade, so the text is visible without an animation.
    snackbar: { opacity: 1, marginHorizontal: spacing.lg, borderRadius: radii.md },
    action: { minHeight: minTouchSize },
  });
