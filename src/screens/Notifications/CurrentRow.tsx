import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatDay, formatTimeOfDay } from './formatPostedTime';
import { NotificationContent } from './NotificationContent';
import { IconButton } from '../../components/IconButton';
import { RowSurface } from '../../components/RowSurface';
import type { PostedNotification } from '../../ports/notifications';

const SWIPE_THRESHOLD_DP = 110;

interface Props {
  notification: PostedNotification;
  /** Resolves to false if the notification stays. */
  onDismiss: () => Promise<boolean>;
}

/** As wide as the row, so that a swipe moves the row out of view. */
function renderSwipeArea() {
  return <View style={styles.swipeArea} />;
}

export function CurrentRow({ notification, onDismiss }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { key, appLabel, title, text, postedMs, isClearable } = notification;

  // A recycled row or a new post under the same key must not inherit the offset of a swipe.
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [key, postedMs]);

  if (!isClearable) {
    return (
      <RowSurface>
        <NotificationContent title={title} text={text} caption="Ongoing · can't be dismissed" />
      </RowSurface>
    );
  }

  async function dismissAfterSwipe(): Promise<void> {
    if (!(await onDismiss())) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD_DP}
      rightThreshold={SWIPE_THRESHOLD_DP}
      renderLeftActions={renderSwipeArea}
      renderRightActions={renderSwipeArea}
      onSwipeableWillOpen={dismissAfterSwipe}
    >
      <RowSurface>
        <NotificationContent
          title={title}
          text={text}
          caption={`${formatDay(postedMs)}, ${formatTimeOfDay(postedMs)}`}
        />
        <IconButton
          icon="close"
          variant="plain"
          label={`Dismiss ${title || appLabel}`}
          onPress={onDismiss}
        />
      </RowSurface>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  swipeArea: { flex: 1 },
});
