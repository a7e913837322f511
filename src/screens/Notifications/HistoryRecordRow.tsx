import { StyleSheet } from 'react-native';

import { formatTimeOfDay } from './formatPostedTime';
import { MuteButton } from './MuteButton';
import { NotificationContent } from './NotificationContent';
import { AppIcon } from '../../components/AppIcon';
import { RowSurface } from '../../components/RowSurface';
import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppSelector } from '../../store/hooks';
import type { Theme } from '../../theme/themes';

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
  const caption = `${appLabel} · ${formatTimeOfDay(postedAt)}`;

  return (
    <RowSurface style={styles.row}>
      <AppIcon packageName={packageName} label={appLabel} />
      <NotificationContent
        title={title}
        text={text}
        caption={record.state === 'dismissed' ? `${caption} · Dismissed` : caption}
      />
      {!isMuted && <MuteButton appLabel={appLabel} onPress={onMute} />}
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { paddingLeft: spacing.sm },
  });
