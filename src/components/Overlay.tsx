import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAppDispatch } from '../store/hooks';
import { dismissMessage } from '../store/messageSlice';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Hides `children` from TalkBack while an `Overlay` is open. Paper does that on iOS only. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** A modal layer. On mount it dismisses the keyboard and snackbar that would cover it. */
export function Overlay({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const setOverlayCount = use(SetOverlayCountContext);

  // A layout effect runs before the portal mounts `children`, so an `autoFocus` field keeps focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    dispatch(dismissMessage());
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [dispatch, setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
