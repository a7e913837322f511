import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTargetOptions } from './targetAmounts';
import { TargetDialog } from './TargetDialog';
import { useSpaceTarget } from './useSpaceTarget';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FilterBar } from '../../../components/FilterBar';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { useDiskSpace, useTargetCard } from '../../../context/VolumeContext';
import { findPart } from '../../../domain/plan/plan';
import { sumSizes } from '../../../domain/storage/storageIndex';
import type { DiskSpace } from '../../../ports/fileSystem';
import { formatBytes } from '../../../utils/formatNumber';
import type { PlanState } from '../plan/usePlan';

interface Props {
  diskSpace: DiskSpace;
  planState: PlanState;
}

export function TargetCard(props: Props) {
  const { diskSpace } = props;
  const { targetBytes, freedBytes, setTarget } = useSpaceTarget();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const targetSize = formatBytes(targetBytes ?? 0);
  const freedSize = formatBytes(freedBytes);
  const options = listTargetOptions(diskSpace, targetBytes).map((value) => ({
    value,
    label: formatBytes(value),
  }));
  const openDialog = () => setIsDialogOpen(true);

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {targetBytes ? t`I need ${targetSize} free` : t`How much do you need free?`}
        </AppText>
        {options.length > 0 && (
          <View style={styles.amounts}>
            <View style={styles.presets}>
              <FilterBar
                label={t`Free space needed`}
                isWrapping
                options={options}
                selectedValue={targetBytes ?? null}
                onSelect={(sizeBytes) =>
                  setTarget(sizeBytes === targetBytes ? undefined : sizeBytes)
                }
              />
            </View>
            <IconButton
              icon="pencil-outline"
              variant="plain"
              label={t`Other amount`}
              onPress={openDialog}
            />
          </View>
        )}
      </View>
      {options.length === 0 && (
        <PillButton label={t`Enter an amount`} variant="secondary" onPress={openDialog} />
      )}
      {targetBytes ? <TargetProgress {...props} targetBytes={targetBytes} /> : null}
      {freedBytes > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t`Sparebyte has freed ${freedSize} since you set this target.`}
        </AppText>
      )}
      {isDialogOpen && (
        <TargetDialog
          totalBytes={diskSpace.totalBytes}
          onSubmit={setTarget}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}

function describeProgress(freeBytes: number, plannedBytes: number, targetBytes: number): string {
  const freeSize = formatBytes(freeBytes);
  if (freeBytes >= targetBytes) {
    return t`Target reached: ${freeSize} is free.`;
  }
  const reachedSize = formatBytes(freeBytes + plannedBytes);
  const missingBytes = targetBytes - freeBytes - plannedBytes;
  if (missingBytes <= 0) {
    return t`Your plan is enough: it can get you to ${reachedSize} free.`;
  }
  const missingSize = formatBytes(missingBytes);
  return plannedBytes > 0
    ? t`Your plan can get you to ${reachedSize} free, ${missingSize} short.`
    : t`${freeSize} is free, ${missingSize} to go.`;
}

function TargetProgress({
  diskSpace: { freeBytes },
  planState: { plan, addSuggestions, findAdditions },
  targetBytes,
}: Props & { targetBytes: number }) {
  const cardFreeBytes = useDiskSpace(useTargetCard())?.freeBytes ?? Infinity;
  const movedBytes = findPart(plan, 'movableFiles')?.sizeBytes ?? 0;
  // What does not fit on the card stays on the phone.
  const plannedBytes = plan.sizeBytes - Math.max(0, movedBytes - cardFreeBytes);
  const missingBytes = targetBytes - freeBytes - plannedBytes;
  const additions = findAdditions(missingBytes);
  return (
    <>
      <ProgressBar
        label={t`Free space toward your target`}
        height={12}
        fraction={Math.min(1, freeBytes / targetBytes)}
        plannedFraction={Math.min(1, (freeBytes + plannedBytes) / targetBytes)}
      />
      <AppText
        variant="detail"
        color={missingBytes > 0 ? 'secondaryText' : 'success'}
        aria-live="polite"
      >
        {describeProgress(freeBytes, plannedBytes, targetBytes)}
      </AppText>
      {additions.length > 0 && (
        <PillButton
          label={t`Add the safest`}
          detail={formatBytes(sumSizes(additions))}
          variant="secondary"
          onPress={() => addSuggestions(additions)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  presets: { flex: 1 },
});
