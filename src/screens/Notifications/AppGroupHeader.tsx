import { StyleSheet, View } from 'react-native';

import type { AppGroup } from './appGroups';
import { AppSummary } from './AppSummary';
import { MuteButton } from './MuteButton';
import { PillButton } from '../../components/PillButton';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatCount } from '../../utils/formatNumber';

interface Props {
  group: AppGroup;
  onClear: () => void;
  onMute: () => void;
}

export function AppGroupHeader({ group, onClear, onMute }: Props) {
  const styles = useThemedStyles(createStyles);
  const hasClearable = group.notifications.some((notification) => notification.isClearable);
  return (
    <View style={styles.header}>
      <AppSummary app={group} detail={formatCount(group.notifications.length, 'notification')} />
      <View style={styles.actions}>
        {hasClearable && <PillButton label="Clear all" variant="text" onPress={onClear} />}
        {!group.isMuted && <MuteButton appLabel={group.appLabel} onPress={onMute} />}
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
