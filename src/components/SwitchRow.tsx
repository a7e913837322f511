import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for TalkBack. */
export function SwitchRow({ value, onValueChange, ...rowProps }: Props) {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onValueChange(!value)}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
