import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { type DisplayEntry, getDisplayCategory } from './displayEntry';
import { useServices } from '../../context/ServicesContext';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { createTint, type Theme } from '../../theme/themes';
import { isVisualCategory } from '../../utils/fileCategories';
import { Icon } from '../Icon';

const DIRECTORY_APPEARANCE = { icon: 'folder', accent: 'blue' } as const;

interface Props {
  entry: DisplayEntry;
  isSelected?: boolean;
  /** Overrides the size, which is 56 dp, or 36 dp if the font is large. */
  style?: StyleProp<ViewStyle>;
}

/** The picture of a photo or video, over the icon of the entry's category. */
export function EntryThumbnail({ entry, isSelected, style }: Props) {
  const styles = useThemedStyles(createStyles);
  const { accents, colors } = useTheme();
  const isFontLarge = useIsFontLarge();
  const { mediaPreview } = useServices();
  const category = entry.type === 'directory' ? null : getDisplayCategory(entry);
  const { icon, accent } = category ? CATEGORY_APPEARANCE[category] : DIRECTORY_APPEARANCE;

  return (
    <View
      style={[
        styles.thumbnail,
        isFontLarge && styles.compact,
        { backgroundColor: createTint(accents[accent]) },
        style,
      ]}
    >
      <Icon name={icon} color={accents[accent]} size={28} />
      {category && isVisualCategory(category) && (
        <mediaPreview.MediaImage file={entry} contentFit="cover" />
      )}
      {category === 'videos' && (
        <View style={[styles.badge, styles.videoBadge]}>
          <Icon name="play" color={colors.text} size={14} />
        </View>
      )}
      {isSelected && (
        <View style={[styles.badge, styles.checkBadge]}>
          <Icon name="check-bold" color={colors.onFill} size={14} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    thumbnail: {
      width: 56,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 18,
      overflow: 'hidden',
    },
    compact: { width: 36, borderRadius: radii.sm },
    badge: { position: 'absolute', padding: 3, borderRadius: 10 },
    videoBadge: { bottom: 5, left: 5, backgroundColor: colors.surface },
    checkBadge: { top: 5, right: 5, backgroundColor: colors.primary },
  });
