// The main entry of moti would also load React Native's deprecated SafeAreaView.
import { useMotify } from 'moti/author';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Theme } from '../theme/themes';
import { useThemedStyles } from '../theme/useThemedStyles';

const HIDDEN = { opacity: 0, translateY: 12 };
const SHOWN = { opacity: 1, translateY: 0 };
const TRANSITION = { type: 'timing', duration: 250 } as const;

/** Animates when it mounts, so it does not suit the rows of a virtualized list. */
export function Card({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const motion = useMotify({
    from: isMotionReduced ? SHOWN : HIDDEN,
    animate: SHOWN,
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
