import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { FileTile } from '../../../components/storage/list/FileTile';
import { Touchable } from '../../../components/Touchable';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { useIsFontLarge } from '../../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { getBaseName } from '../../../utils/paths';

export interface MemberActions {
  onOpen: (file: SuggestedFile) => void;
  onToggle: (file: SuggestedFile) => void;
  /** Makes `file` the one of its set that stays. */
  onKeep: (file: SuggestedFile) => void;
}

export interface MemberProps extends MemberActions {
  file: SuggestedFile;
  /** Undefined for the kept copy, which cannot be selected. */
  isSelected: boolean | undefined;
}

export function PhotoTile({ onKeep, ...tileProps }: MemberProps) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const { file } = tileProps;
  const name = getBaseName(file.path);

  return (
    <View style={[styles.cell, useIsFontLarge() && styles.wideCell]}>
      <FileTile {...tileProps} />
      {isKeptCopy(file) ? (
        <View style={styles.label}>
          <Icon name="star" color={colors.success} size={18} />
          <AppText variant="label" color="success" style={styles.text}>
            {t({ message: 'Stays', comment: 'Below the photo that is not removed' })}
          </AppText>
        </View>
      ) : (
        <Touchable
          aria-label={t`Keep ${name} instead`}
          onPress={() => onKeep(file)}
          style={styles.label}
        >
          <Icon name="star-outline" color={colors.primary} size={18} />
          <AppText variant="label" color="primary" style={styles.text}>{t`Keep this`}</AppText>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    cell: { width: '33.33%', paddingHorizontal: 3 },
    wideCell: { width: '50%' },
    label: {
      minHeight: minTouchSize,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    text: { flexShrink: 1 },
  });
