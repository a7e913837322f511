import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dismissMessage } from '../store/messageSlice';

export function MessageSnackbar() {
  const dispatch = useAppDispatch();
  const { sequenceNumber, text } = useAppSelector((state) => state.message);
  if (text === null) {
    return null;
  }
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={5000}
      onDismiss={() => dispatch(dismissMessage())}
      wrapperStyle={styles.aboveFooter}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { bottom: 76 },
});
