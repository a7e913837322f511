import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ClampedText } from '../../components/ClampedText';
import { FilePicture } from '../../components/storage/viewer/FilePicture';
import type { Decision } from '../../domain/swipeReview/decisionTable';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { StorageEntry } from '../../ports/fileSystem';
import type { Theme } from '../../theme/themes';

const DECISION_DISTANCE_DP = 100;
const MIN_FLING_DISTANCE_DP = 30;
/** A fling counts with the distance that it would cover in this time. */
const FLING_PROJECTION_SECONDS = 0.1;

interface Props {
  file: StorageEntry;
  /** False for the card below, which only preloads its picture. */
  isActive: boolean;
  onDecide: (decision: Decision) => void;
}

/** Null for a short drag, and for one that the user flings back. */
export function getSwipeDecision(translationX: number, velocityX: number): Decision | null {
  'worklet';
  const projectedX = translationX + velocityX * FLING_PROJECTION_SECONDS;
  if (translationX > MIN_FLING_DISTANCE_DP && projectedX > DECISION_DISTANCE_DP) {
    return 'keep';
  }
  if (translationX < -MIN_FLING_DISTANCE_DP && projectedX < -DECISION_DISTANCE_DP) {
    return 'discard';
  }
  return null;
}

/** Fills its parent. A swipe to the right keeps the file, and one to the left discards it. */
export function SwipeCard({ file, isActive, onDecide }: Props) {
  const styles = useThemedStyles(createStyles);
  const offsetX = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .enabled(isActive)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      // Android cancels the gesture when it turns out to be the system's back swipe.
      const decision = isCompleted ? getSwipeDecision(translationX, velocityX) : null;
      if (decision) {
        scheduleOnRN(onDecide, decision);
      } else {
        offsetX.set(withSpring(0));
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() / 25}deg` }],
  }));
  const keepStyle = useAnimatedStyle(() => ({
    opacity: clamp(offsetX.get() / DECISION_DISTANCE_DP, 0, 1),
  }));
  const discardStyle = useAnimatedStyle(() => ({
    opacity: clamp(-offsetX.get() / DECISION_DISTANCE_DP, 0, 1),
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View aria-hidden style={[styles.card, cardStyle]}>
        <FilePicture file={file} />
        <Animated.View style={[styles.label, styles.keepLabel, keepStyle]}>
          <ClampedText variant="title" color="onFill">{t`Keep`}</ClampedText>
        </Animated.View>
        <Animated.View style={[styles.label, styles.discardLabel, discardStyle]}>
          <ClampedText variant="title" color="onFill">{t`Discard`}</ClampedText>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      ...StyleSheet.absoluteFill,
      borderWidth: 2,
      borderColor: colors.background,
      borderRadius: radii.xl,
      backgroundColor: colors.raisedSurface,
      overflow: 'hidden',
    },
    label: {
      position: 'absolute',
      top: spacing.lg,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.md,
    },
    keepLabel: { left: spacing.lg, backgroundColor: colors.success },
    discardLabel: { right: spacing.lg, backgroundColor: colors.danger },
  });
