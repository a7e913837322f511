// The main entry of moti would also load React Native's deprecated SafeAreaView.
import { useMotify } from 'moti/author';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

// A view can keep its initial style if the app pauses, so that style must leave it visible.
const INITIAL_STYLE = { translateY: 12 };
const FINAL_STYLE = { translateY: 0 };
const TRANSITION = { type: 'timing', duration: 250 } as const;

/** Animates when it mounts, so it does not suit the rows of a virtualized list. */
export function Card({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const motion = useMotify({
    from: isMotionReduced ? FINAL_STYLE : INITIAL_STYLE,
    animate: FINAL_STYLE,
    transition: TRANSITION,
  });
  return <Animated.View style={[styles.card, style, motion.style]}>{children}</Animated.View>;
}

const createStyles = ({ colors, radii, spacing, cardShadow }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.xl,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
  });
