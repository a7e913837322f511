import { plural, t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Replacement } from './useReplacement';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { StatCards, type Statistic } from '../../components/StatCards';
import { RestoreDialog } from '../../components/storage/RestoreDialog';
import { type CompressionJob, hasOutput } from '../../domain/compressionQueue/job';
import { sumSizes } from '../../domain/storage/storageIndex';
import { useRestore } from '../../hooks/useRestore';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { describeTrashed } from '../../i18n/describeDeletion';
import { joinSentences } from '../../i18n/formatText';
import type { Theme } from '../../theme/themes';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  jobs: CompressionJob[];
  replacement: Replacement;
}

/** A copy frees nothing until its original is deleted. Until then, it takes extra space. */
function getSpaceStatistic({ jobs, replacement }: Props): Statistic[] {
  const { freedBytes, trashedItems } = replacement;
  const extraBytes = sumSizes(jobs.filter((job) => job.state === 'done').map((job) => job.output));
  if (freedBytes > 0) {
    return [{ label: t`Freed`, value: formatBytes(freedBytes), color: 'success' }];
  }
  return extraBytes > 0 && trashedItems.length === 0
    ? [{ label: t`Extra used`, value: formatBytes(extraBytes), color: 'warning' }]
    : [];
}

export function ResultSummary({ jobs, replacement }: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const restore = useRestore(replacement.recordUndo);
  const { trashedItems, failures } = replacement;
  const copyJobs = jobs.filter(hasOutput);
  const copyCount = copyJobs.length;
  const replacedCount = copyJobs.filter((job) => job.state === 'replaced').length;
  const failedCount = failures.length;

  if (copyCount === 0) {
    return (
      <Card>
        <ListRow
          icon="information-outline"
          title={t`No copy was saved`}
          description={t`Your originals are unchanged.`}
        />
      </Card>
    );
  }

  const title =
    replacedCount > 0
      ? plural(replacedCount, { one: '# original replaced', other: '# originals replaced' })
      : plural(copyCount, { one: '# copy saved', other: '# copies saved' });
  const description = joinSentences(
    replacedCount === 0 && t`In the Compressed album.`,
    failedCount > 0 &&
      plural(failedCount, {
        one: "# original couldn't be replaced.",
        other: "# originals couldn't be replaced.",
      }),
  );

  return (
    <>
      <Card>
        <ListRow
          icon={failedCount > 0 ? 'alert-outline' : 'check-bold'}
          accent={failedCount > 0 ? 'orange' : 'green'}
          title={title}
          description={description}
        />
        {trashedItems.length > 0 && (
          <>
            <AppText variant="detail" color="secondaryText">
              {joinSentences(
                describeTrashed({ count: trashedItems.length, sizeBytes: sumSizes(trashedItems) }),
                t`Empty the trash to free that space.`,
              )}
            </AppText>
            <View style={styles.actions}>
              <PillButton
                label={t`Undo`}
                variant="text"
                onPress={() => restore.startRestore(trashedItems)}
                style={styles.button}
              />
              <PillButton
                label={t`Open Trash`}
                variant="secondary"
                onPress={() => navigation.dispatch(StackActions.replace('Trash'))}
                style={styles.button}
              />
            </View>
          </>
        )}
      </Card>
      <StatCards
        statistics={[
          { label: t`Before`, value: formatBytes(sumSizes(copyJobs.map((job) => job.source))) },
          { label: t`After`, value: formatBytes(sumSizes(copyJobs.map((job) => job.output))) },
          ...getSpaceStatistic({ jobs, replacement }),
        ]}
      />
      <RestoreDialog restore={restore} />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    button: { flexGrow: 1 },
  });
