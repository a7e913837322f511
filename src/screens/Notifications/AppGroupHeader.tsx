import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import type { AppGroup } from './appGroups';
import { AppSummary } from './AppSummary';
import { MuteButton } from './MuteButton';
import { PillButton } from '../../components/PillButton';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

interface Props {
  group: AppGroup;
  onClear: () => void;
  onMute: () => void;
}

export function AppGroupHeader({ group, onClear, onMute }: Props) {
  const styles = useThemedStyles(createStyles);
  const hasClearable = group.notifications.some((notification) => notification.isClearable);
  const count = group.notifications.length;
  const detail = group.isMuted
    ? plural(count, { one: 'Muted · # let through', other: 'Muted · # let through' })
    : plural(count, { one: '# notification', other: '# notifications' });
  return (
    <View style={styles.header}>
      <AppSummary app={group} detail={detail} />
      <View style={styles.actions}>
        {hasClearable && <PillButton label={t`Clear all`} variant="text" onPress={onClear} />}
        <MuteButton appLabel={group.appLabel} isMuted={group.isMuted} onPress={onMute} />
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      paddingVertical: spacing.xs,
    },
    actions: { flexDirection: 'row', alignItems: 'center' },
  });
