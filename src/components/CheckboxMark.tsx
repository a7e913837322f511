import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';
import { useTheme } from 'styled-components/native';

export type CheckedState = boolean | 'mixed';

/** Only draws a checkbox. The touchable around it has the `checkbox` role and handles the press. */
export function CheckboxMark({ checked }: { checked: CheckedState }) {
  const { colors } = useTheme();
  const twoStateStatus = checked ? 'checked' : 'unchecked';
  return (
    <View aria-hidden style={styles.mark}>
      <Checkbox.Android
        status={checked === 'mixed' ? 'indeterminate' : twoStateStatus}
        uncheckedColor={checked ? colors.primary : colors.secondaryText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
