import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useToolTiles } from './useToolTiles';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

export function ToolGrid() {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const isSingleColumn = useIsFontLarge();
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
            style={[styles.content, isSingleColumn && styles.row]}
          >
            <IconBadge icon={icon} accent={accent} />
            <View style={styles.text}>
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
    row: { flexDirection: 'row', alignItems: 'center' },
    text: { flexShrink: 1 },
  });
