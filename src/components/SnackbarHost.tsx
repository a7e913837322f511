import { createContext, type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dismissMessage } from '../store/messageSlice';
import type { Theme } from '../theme/themes';
import { useThemedStyles } from '../theme/useThemedStyles';

/** The height of the tab bar at 200% font scale. */
const MIN_BOTTOM_OFFSET = 80;

export const SetFooterHeightContext = createContext<(height: number) => void>(() => undefined);

/** Shows the text of `showMessage` over `children`, above the footer of the focused screen. */
export function SnackbarHost({ children }: PropsWithChildren) {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const { sequenceNumber, text } = useAppSelector((state) => state.message);
  const [footerHeight, setFooterHeight] = useState(0);

  function closeSnackbar(): void {
    dispatch(dismissMessage());
  }

  return (
    <SetFooterHeightContext value={setFooterHeight}>
      {children}
      {text !== null && (
        <Snackbar
          key={sequenceNumber}
          visible
          duration={5000}
          onDismiss={closeSnackbar}
          onIconPress={closeSnackbar}
          iconAccessibilityLabel="Hide message"
          wrapperStyle={{ bottom: Math.max(footerHeight, MIN_BOTTOM_OFFSET) }}
          style={styles.snackbar}
        >
          {text}
        </Snackbar>
      )}
    </SetFooterHeightContext>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.md },
  });
