import { StyleSheet, View } from 'react-native';

import { ClampedText } from '../../components/ClampedText';
import { type ButtonAction, PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

interface Props {
  message: string;
  progress?: { label: string; fraction: number };
  action: ButtonAction;
}

/** Sits below a list, so the rows do not move when it disappears. */
export function SearchStatusBar({ message, progress, action }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <ClampedText variant="detail" color="secondaryText">
          {message}
        </ClampedText>
        {progress && <ProgressBar {...progress} />}
      </View>
      <PillButton {...action} variant="text" isClamped />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    progress: { flex: 1, gap: spacing.xxs },
  });
