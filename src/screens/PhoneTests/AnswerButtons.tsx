import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import type { AttemptState } from './useTestAttempt';
import { AppText } from '../../components/AppText';
import { PillButton, type PillButtonProps } from '../../components/PillButton';
import type { TestStatus } from '../../domain/phoneTests/testSession';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

interface Props {
  attemptStatus: AttemptState['status'];
  /** The result that is already recorded without an answer, if any. */
  automaticStatus: TestStatus | undefined;
  /** The runner is about to open the next test by itself. */
  isAutoAdvancing: boolean;
  isLastStep: boolean;
  onStart: () => void;
  onAnswer: (status: TestStatus) => void;
}

/** Pass and Fail are never in the bottom row, where a double tap on Start would hit them. */
export function AnswerButtons({
  attemptStatus,
  automaticStatus,
  isAutoAdvancing,
  isLastStep,
  onStart,
  onAnswer,
}: Props) {
  const pass: PillButtonProps = {
    label: t({ message: 'Pass', context: 'answer to a test' }),
    onPress: () => onAnswer('pass'),
  };
  const fail: PillButtonProps = {
    label: t({ message: 'Fail', context: 'answer to a test' }),
    variant: 'danger',
    onPress: () => onAnswer('fail'),
  };
  const skip: PillButtonProps = {
    label: t`Skip`,
    variant: 'secondary',
    onPress: () => onAnswer('skipped'),
  };
  const retry: PillButtonProps = { label: t`Retry`, variant: 'secondary', onPress: onStart };

  if (isAutoAdvancing) {
    // A button here could be replaced by the next test's Skip just before it is tapped.
    return (
      <AppText variant="bodyStrong" align="center">
        {t`On to the next test…`}
      </AppText>
    );
  }
  if (automaticStatus) {
    const next = {
      label: isLastStep ? t`Done` : t`Next`,
      onPress: () => onAnswer(automaticStatus),
    };
    return <ButtonRow buttons={attemptStatus === 'denied' ? [retry, next] : [next]} />;
  }
  switch (attemptStatus) {
    case 'idle':
      return <ButtonRow buttons={[skip, { label: t`Start`, onPress: onStart }]} />;
    case 'completed':
      return (
        <>
          <AppText variant="bodyStrong" align="center">
            {t`Did it work?`}
          </AppText>
          <ButtonRow buttons={[fail, pass]} />
          <ButtonRow buttons={[skip, retry]} />
        </>
      );
    case 'inconclusive':
      return (
        <>
          <ButtonRow buttons={[{ ...fail, variant: 'secondary' }]} />
          <ButtonRow buttons={[skip, { ...retry, variant: 'primary' }]} />
        </>
      );
    default:
      return <ButtonRow buttons={[skip, { ...retry, label: t`Testing…`, disabled: true }]} />;
  }
}

function ButtonRow({ buttons }: { buttons: PillButtonProps[] }) {
  const styles = useThemedStyles(createStyles);
  const widthStyle = useIsFontLarge() ? styles.labelWidth : styles.equalWidth;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <PillButton key={button.label} {...button} style={[styles.button, widthStyle]} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    button: { paddingHorizontal: spacing.xs },
    equalWidth: { flex: 1 },
    labelWidth: { flexGrow: 1 },
  });
