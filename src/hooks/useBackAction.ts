import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isEnabled`, Android's back button and the header's call `onBack` and keep the screen. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      onBack();
    } else {
      // For example, a tool above this screen returns to Home.
      navigation.dispatch(action);
    }
  });
}
