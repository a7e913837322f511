import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

interface Props<Value> {
  label: string;
  options: { value: Value; title: string; description: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function RadioCard<Value>({ label, options, selectedValue, onSelect }: Props<Value>) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Card>
      <AppText role="heading" variant="label" color="secondaryText">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(({ value, title, description }) => {
          const isSelected = value === selectedValue;
          const mark = (
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? colors.primary : colors.secondaryText}
            />
          );
          return (
            <Touchable
              key={title}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
            >
              <ListRow title={title} description={description} trailing={mark} />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    options: { gap: spacing.sm },
  });
