import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LeaveDialog } from '../../components/LeaveDialog';
import { PillButton, type PillButtonProps } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useJobStore } from '../../context/JobStoreContext';
import { cancelQueue, pauseQueue, resumeQueue } from '../../domain/compressionQueue/queueCommands';
import type { BatchSummary } from '../../domain/compressionQueue/summarizeBatch';
import { useReadyJobs } from '../../hooks/useReadyJobs';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatInteger, formatPercent } from '../../utils/formatNumber';

interface Props {
  summary: BatchSummary;
  /** Of the batch's source bytes, from 0 to 1. */
  fraction: number;
}

export function ActiveQueueCard({ summary, fraction }: Props) {
  const jobStore = useJobStore();
  useScreenAwake();

  const position = formatInteger(summary.totalCount - summary.pendingCount + 1);
  const totalCount = formatInteger(summary.totalCount);
  return (
    <>
      <QueueCard
        title={t`Compressing ${position} of ${totalCount}`}
        note={t`Keep this screen open. The space is freed when you replace the originals.`}
        fraction={fraction}
        action={{ label: t`Pause`, variant: 'secondary', onPress: () => pauseQueue(jobStore) }}
      />
      <LeaveDialog
        title={t`Pause and leave?`}
        message={t`Finished copies stay. The rest continues when you open Compressor again.`}
        leaveAction={{ label: t`Leave` }}
      />
    </>
  );
}

export function PausedQueueCard({ summary: { pendingCount }, fraction }: Props) {
  const jobStore = useJobStore();
  return (
    <QueueCard
      title={t`Paused`}
      note={plural(pendingCount, {
        one: '# item is left. It waits even if you close Sparebyte.',
        other: '# items are left. They wait even if you close Sparebyte.',
      })}
      fraction={fraction}
      action={{ label: t`Resume`, onPress: () => resumeQueue(jobStore) }}
    />
  );
}

/** The queue runs again when the user returns from making room. */
export function BlockedQueueCard({ summary, fraction, onRetry }: Props & { onRetry: () => void }) {
  const navigation = useNavigation();
  const { value: readyJobs = [] } = useReadyJobs();
  const { pendingCount } = summary;
  return (
    <QueueCard
      title={t`Paused: not enough space`}
      note={plural(pendingCount, {
        one: '# item is left. It continues once you make room.',
        other: '# items are left. They continue once you make room.',
      })}
      fraction={fraction}
      action={{ label: t`Retry`, variant: 'text', onPress: onRetry }}
    >
      {readyJobs.length > 0 && (
        <PillButton
          label={t`Replace finished items`}
          onPress={() => navigation.navigate('ReadyToReplace')}
        />
      )}
      <PillButton
        label={t`Free up space`}
        variant={readyJobs.length > 0 ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('FreeSpace')}
      />
    </QueueCard>
  );
}

interface QueueCardProps extends PropsWithChildren {
  title: string;
  note: string;
  fraction: number;
  action: PillButtonProps;
}

function QueueCard({ title, note, fraction, action, children }: QueueCardProps) {
  const styles = useThemedStyles(createStyles);
  const jobStore = useJobStore();
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="heading" aria-live="polite" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="heading" color="primary" aria-hidden>
          {formatPercent(fraction)}
        </AppText>
      </View>
      <ProgressBar label={t`All items`} fraction={fraction} />
      <AppText variant="detail" color="secondaryText">
        {note}
      </AppText>
      {children}
      <View style={styles.row}>
        <PillButton
          label={t`Cancel`}
          variant="text"
          onPress={() => cancelQueue(jobStore)}
          style={styles.button}
        />
        <PillButton {...action} style={styles.button} />
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    title: { flexGrow: 1, flexBasis: '70%' },
    button: { flexGrow: 1 },
  });
