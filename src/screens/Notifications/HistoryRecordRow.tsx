import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { NotificationContent } from './NotificationContent';
import { NotificationMenu } from './NotificationMenu';
import { AppIcon } from '../../components/AppIcon';
import { RowSurface } from '../../components/RowSurface';
import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppSelector } from '../../store/hooks';
import type { Theme } from '../../theme/themes';
import { formatTime } from '../../utils/formatDate';

interface Props {
  record: NotificationRecord;
  onMute: () => void;
}

export function HistoryRecordRow({ record, onMute }: Props) {
  const styles = useThemedStyles(createStyles);
  const { packageName, appLabel, title, text, postedAt } = record;
  const isMuted = useAppSelector((state) =>
    state.mutedApps.apps.some((app) => app.packageName === packageName),
  );
  const time = formatTime(postedAt);

  return (
    <RowSurface style={styles.row}>
      <AppIcon packageName={packageName} label={appLabel} />
      <NotificationContent
        title={title}
        text={text}
        caption={
          record.state === 'dismissed'
            ? t`${appLabel} · ${time} · Dismissed`
            : `${appLabel} · ${time}`
        }
      />
      <NotificationMenu
        notification={record}
        extraOptions={[
          {
            icon: 'bell-off-outline',
            label: isMuted ? t`Edit mute` : t`Mute app`,
            onPress: onMute,
          },
        ]}
      />
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { paddingLeft: spacing.sm },
  });
