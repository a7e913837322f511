import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { AccentName } from '../../theme/themes';

export function Swatch({ accent }: { accent: AccentName }) {
  const { accents } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: accents[accent] }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 8, height: 8, borderRadius: 4 } });
