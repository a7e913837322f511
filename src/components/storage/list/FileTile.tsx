import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatList } from '../../../i18n/formatText';
import type { Theme } from '../../../theme/themes';
import { isVisualCategory } from '../../../utils/fileCategories';
import { formatBytes } from '../../../utils/formatNumber';
import { ClampedText } from '../../ClampedText';
import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';
import { type DisplayEntry, getDisplayCategory, getDisplayName } from '../displayEntry';
import { EntryThumbnail } from '../EntryThumbnail';

interface Props<File> {
  file: File;
  /** Undefined for a file that cannot be selected. */
  isSelected: boolean | undefined;
  /** Defaults to the size of a photo or video, and to the name of any other file. */
  caption?: string;
  onOpen: (file: File) => void;
  onToggle: (file: File) => void;
}

/** A square as wide as its parent. A press opens the file; its checkbox or a long press toggles it. */
export function FileTile<File extends DisplayEntry>({
  file,
  isSelected,
  caption,
  onOpen,
  onToggle,
}: Props<File>) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const name = getDisplayName(file);
  const size = formatBytes(file.sizeBytes);

  return (
    <View>
      <Touchable
        aria-label={t`Preview ${name}`}
        onPress={() => onOpen(file)}
        onLongPress={isSelected === undefined ? undefined : () => onToggle(file)}
      >
        <EntryThumbnail entry={file} style={styles.thumbnail} />
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>
          <View style={styles.caption}>
            <ClampedText variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {caption ?? (isVisualCategory(getDisplayCategory(file)) ? size : name)}
            </ClampedText>
          </View>
        </View>
      </Touchable>
      {isSelected !== undefined && (
        <Touchable
          role="checkbox"
          aria-label={formatList([name, caption ?? size])}
          aria-checked={isSelected}
          onPress={() => onToggle(file)}
          style={styles.checkbox}
        >
          <View style={[styles.mark, isSelected && styles.selectedMark]}>
            {isSelected && <Icon name="check-bold" color={colors.onFill} size={14} />}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    thumbnail: { width: '100%', borderRadius: radii.sm },
    frame: {
      ...StyleSheet.absoluteFill,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      padding: 2,
      borderWidth: 3,
      borderColor: 'transparent',
      borderRadius: radii.sm,
    },
    selectedFrame: { borderColor: colors.primary },
    caption: {
      maxWidth: '100%',
      paddingHorizontal: spacing.xxs,
      borderRadius: 6,
      backgroundColor: colors.surface,
    },
    // It extends into the gap between tiles, so that it does not cover the center of a small tile.
    checkbox: {
      position: 'absolute',
      top: -4,
      right: -4,
      width: minTouchSize,
      height: minTouchSize,
      alignItems: 'flex-end',
      padding: 11,
    },
    // White on a dark tint is visible over any picture, in both themes.
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: 'white',
      borderRadius: 12,
      backgroundColor: '#00000073',
    },
    selectedMark: { backgroundColor: colors.primary },
  });
