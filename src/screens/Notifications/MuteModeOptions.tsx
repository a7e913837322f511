import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { MUTE_MODES, type MuteMode } from '../../ports/notifications';
import type { Theme } from '../../theme/themes';

const MODE_LABELS: Record<MuteMode, MessageDescriptor> = {
  always: msg`Always`,
  except: msg`Except when it contains…`,
  only: msg`Only when it contains…`,
};

interface Props {
  selectedMode: MuteMode;
  onSelect: (mode: MuteMode) => void;
}

export function MuteModeOptions({ selectedMode, onSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t`When to mute`}>
      {MUTE_MODES.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={styles.option}
        >
          <Icon
            name={mode === selectedMode ? 'radiobox-marked' : 'radiobox-blank'}
            color={colors.primary}
          />
          <AppText variant="label" style={styles.label}>
            {t(MODE_LABELS[mode])}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: minTouchSize,
    },
    label: { flex: 1 },
  });
