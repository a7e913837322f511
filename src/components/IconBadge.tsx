import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { useIsFontLarge } from '../hooks/useIsFontLarge';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { type AccentName, createTint, type Theme } from '../theme/themes';

interface Props {
  icon: IconName;
  accent: AccentName;
  /** `circle` is the large badge above a title. */
  shape?: 'square' | 'circle';
}

export function IconBadge({ icon, accent, shape = 'square' }: Props) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const color = useTheme().accents[accent];
  return (
    <View
      style={[
        styles.badge,
        styles[shape],
        shape === 'square' && isFontLarge && styles.compactSquare,
        { backgroundColor: createTint(color) },
      ]}
    >
      <Icon name={icon} color={color} size={shape === 'circle' ? 44 : 24} />
    </View>
  );
}

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
    square: { width: 48, height: 48, borderRadius: radii.md },
    compactSquare: { width: 32, height: 32, borderRadius: radii.sm },
    circle: { width: 96, height: 96, borderRadius: 48 },
  });
