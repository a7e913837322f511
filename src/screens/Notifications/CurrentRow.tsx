import { t } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { NotificationContent } from './NotificationContent';
import { NotificationMenu } from './NotificationMenu';
import { formatDay } from './relativeDay';
import { IconButton } from '../../components/IconButton';
import { RowSurface } from '../../components/RowSurface';
import type { PostedNotification } from '../../ports/notifications';
import { formatTime } from '../../utils/formatDate';

const SWIPE_THRESHOLD_DP = 110;

interface Props {
  notification: PostedNotification;
  todayMs: number;
  /** Resolves to false if the notification stays. */
  onDismiss: () => Promise<boolean>;
}

/** As wide as the row, so that a swipe moves the row out of view. */
function renderSwipeArea() {
  return <View style={styles.swipeArea} />;
}

export function CurrentRow({ notification, todayMs, onDismiss }: Props) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { key, appLabel, title, text, postedMs, isClearable } = notification;

  // A recycled row or a new post under the same key must not inherit the offset of a swipe.
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [key, postedMs]);

  if (!isClearable) {
    return (
      <RowSurface>
        <NotificationContent
          title={title}
          text={text}
          caption={t`Ongoing · stays in the notification shade, even when muted`}
        />
        <NotificationMenu notification={notification} />
      </RowSurface>
    );
  }

  async function dismissAfterSwipe(): Promise<void> {
    if (!(await onDismiss())) {
      swipeableRef.current?.close();
    }
  }

  const day = formatDay(postedMs, todayMs);
  const time = formatTime(postedMs);
  const name = title || appLabel;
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
        <NotificationContent title={title} text={text} caption={t`${day}, ${time}`} />
        <NotificationMenu notification={notification} />
        <IconButton icon="close" variant="plain" label={t`Dismiss ${name}`} onPress={onDismiss} />
      </RowSurface>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  swipeArea: { flex: 1 },
});
