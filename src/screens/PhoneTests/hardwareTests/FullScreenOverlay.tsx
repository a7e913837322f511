import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { StatusBar } from 'react-native';

import { Overlay } from '../../../components/Overlay';
import type { ScreenProps } from '../../../routes';

/** Gives its children the whole display, with the system bars hidden. */
export function FullScreenOverlay({ children }: PropsWithChildren) {
  const navigation = useNavigation<ScreenProps<'TestRunner'>['navigation']>();

  useEffect(() => {
    navigation.setOptions({ navigationBarHidden: true });
    return () => navigation.setOptions({ navigationBarHidden: false });
  }, [navigation]);

  // The `statusBarHidden` option would leave the status bar's icons white on every later screen.
  return (
    <Overlay>
      <StatusBar hidden />
      {children}
    </Overlay>
  );
}
