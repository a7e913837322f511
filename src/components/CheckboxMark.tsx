import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';
import { useTheme } from 'styled-components/native';

import type { SelectionState } from '../domain/storage/selection';

/** Only draws a checkbox. The touchable around it has the `checkbox` role and handles the press. */
export function CheckboxMark({ selectionState }: { selectionState: SelectionState }) {
  const { colors } = useTheme();
  const twoStateStatus = selectionState ? 'checked' : 'unchecked';
  return (
    <View aria-hidden style={styles.mark}>
      <Checkbox.Android
        status={selectionState === 'mixed' ? 'indeterminate' : twoStateStatus}
        uncheckedColor={selectionState ? colors.primary : colors.secondaryText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
