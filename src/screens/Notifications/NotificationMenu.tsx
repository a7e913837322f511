import { t } from '@lingui/core/macro';

import type { MenuOption } from '../../components/AnchoredMenu';
import { OptionsMenu } from '../../components/OptionsMenu';
import { useServices } from '../../context/ServicesContext';
import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import type { PostedNotification } from '../../ports/notifications';
import { useAppDispatch } from '../../store/hooks';
import { showError, showMessage } from '../../store/messageSlice';

interface Props {
  notification: PostedNotification | NotificationRecord;
  extraOptions?: MenuOption[];
}

export function NotificationMenu({ notification, extraOptions = [] }: Props) {
  const { installedApps, notifications, sharing } = useServices();
  const dispatch = useAppDispatch();
  const { packageName, appLabel, channelId, title, text } = notification;
  const name = title || appLabel;

  function copyText(): void {
    sharing.copyText(`${name}\n${text}`.trim()).then(
      () => dispatch(showMessage(t`Notification copied.`)),
      (error) => dispatch(showError('copyText', error, t`Couldn't copy. Try again.`)),
    );
  }

  function openApp(): void {
    installedApps.openApp(packageName).catch((error) => {
      const message = t`Couldn't open ${appLabel}. It was uninstalled or has no screen to open.`;
      dispatch(showError('openApp', error, message));
    });
  }

  function openChannelSettings(): void {
    notifications.openChannelSettings(packageName, channelId).catch((error) => {
      const message = t`Open Android Settings, then Apps, ${appLabel}, Notifications.`;
      dispatch(showError('openChannelSettings', error, message));
    });
  }

  return (
    <OptionsMenu
      icon="dots-vertical"
      variant="plain"
      label={t`Options for ${name}`}
      options={[
        { icon: 'content-copy', label: t({ message: 'Copy', context: 'text' }), onPress: copyText },
        { icon: 'open-in-new', label: t`Open app`, onPress: openApp },
        { icon: 'volume-off', label: t`Sound settings`, onPress: openChannelSettings },
        ...extraOptions,
      ]}
    />
  );
}
