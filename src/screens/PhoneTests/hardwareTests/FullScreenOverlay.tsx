import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import type { ScreenProps } from '../../../routes';

/** Gives its children the whole display, with the system bars hidden. */
export function FullScreenOverlay({ children }: PropsWithChildren) {
  const navigation = useNavigation<ScreenProps<'TestRunner'>['navigation']>();

  useEffect(() => {
    Keyboard.dismiss();
    navigation.setOptions({ statusBarHidden: true, navigationBarHidden: true });
    return () => navigation.setOptions({ statusBarHidden: false, navigationBarHidden: false });
  }, [navigation]);

  return <Portal>{children}</Portal>;
}
