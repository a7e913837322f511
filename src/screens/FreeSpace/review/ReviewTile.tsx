import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ReviewItemProps } from './ReviewRow';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RowSurface } from '../../../components/RowSurface';
import { EntryThumbnail } from '../../../components/storage/EntryThumbnail';
import { Touchable } from '../../../components/Touchable';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatBytes } from '../../../utils/formatNumber';
import { getBaseName } from '../../../utils/paths';

export const ReviewTile = memo(function ReviewTile({
  file,
  isSelected,
  onPress,
  onPreview,
}: ReviewItemProps) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const name = getBaseName(file.path);
  const isKept = isKeptCopy(file);
  const caption = isKept ? 'Stays' : formatBytes(file.sizeBytes);

  return (
    <RowSurface isSelected={isSelected} style={styles.tile}>
      <Touchable
        role={isKept ? 'button' : 'checkbox'}
        aria-label={`${name}, ${caption}`}
        aria-checked={isSelected}
        onPress={() => onPress(file)}
      >
        <EntryThumbnail entry={file} isSelected={isSelected} style={styles.thumbnail} />
      </Touchable>
      <Touchable
        aria-label={`Preview ${name}`}
        onPress={() => onPreview(file)}
        style={styles.caption}
      >
        <AppText variant="label" color={isKept ? 'success' : 'warning'} align="center">
          {caption}
        </AppText>
        <Icon name="eye-outline" color={colors.secondaryText} size={18} />
      </Touchable>
    </RowSurface>
  );
});

const createStyles = ({ spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    tile: { flexDirection: 'column', alignItems: 'stretch', marginHorizontal: spacing.xxs },
    thumbnail: { width: '100%' },
    caption: {
      minHeight: minTouchSize,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
  });
