import { useFocusEffect } from '@react-navigation/native';
import { type PropsWithChildren, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFooterHeight } from '../context/FooterHeightContext';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

/** Reports its height while its screen has focus, so that overlays can stay clear of it. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useThemedStyles(createStyles);
  const { setFooterHeight } = useFooterHeight();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );

  return (
    <View style={styles.footer} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  });
