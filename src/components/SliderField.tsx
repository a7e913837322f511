import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ListRow, type ListRowProps } from './ListRow';
import { formatInteger } from '../utils/formatNumber';

interface Props extends Omit<ListRowProps, 'valueText' | 'trailing' | 'onPress'> {
  value: number;
  unit: string;
  range: { minimumValue: number; maximumValue: number; step: number };
  onValueChange: (value: number) => void;
}

export function SliderField({ value, unit, range, onValueChange, ...rowProps }: Props) {
  const { accents, colors, minTouchSize } = useTheme();
  const valueText = `${formatInteger(value)} ${unit}`;
  return (
    <View>
      <ListRow {...rowProps} valueText={valueText} />
      <Slider
        {...range}
        value={value}
        onValueChange={(nextValue) => onValueChange(Math.round(nextValue))}
        accessibilityLabel={`${rowProps.title}, ${valueText}`}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={accents.gray}
        thumbTintColor={colors.primary}
        style={{ height: minTouchSize }}
      />
    </View>
  );
}
