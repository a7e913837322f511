import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToolTiles } from './useToolTiles';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import type { Theme } from '../../theme/themes';
import { useThemedStyles } from '../../theme/useThemedStyles';

/** Above this font scale, the longest title no longer fits half of a 360 dp screen. */
const TWO_COLUMN_MAX_FONT_SCALE = 1.15;

export function ToolGrid() {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const isSingleColumn = useWindowDimensions().fontScale > TWO_COLUMN_MAX_FONT_SCALE;
  const tiles = useToolTiles();

  return (
    <View style={styles.grid}>
      {tiles.map(({ route, title, detail, icon, accent }) => (
        <Card key={route} style={[styles.tile, isSingleColumn && styles.fullWidth]}>
          <Touchable
            aria-label={`${title}, ${detail}`}
            onPress={() =>
              route === 'Reports'
                ? navigation.navigate('Tabs', { screen: route })
                : navigation.navigate(route)
            }
            style={styles.content}
          >
            <IconBadge icon={icon} accent={accent} />
            <View>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="secondaryText">
                {detail}
              </AppText>
            </View>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: { flexGrow: 1, flexBasis: '40%', padding: 0 },
    fullWidth: { flexBasis: '100%' },
    content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  });
