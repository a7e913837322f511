import { View } from 'react-native';

import type { SpaceTarget } from './useSpaceTarget';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FilterBar } from '../../components/FilterBar';
import { ProgressBar } from '../../components/ProgressBar';
import { formatBytes } from '../../utils/formatNumber';
import { GB } from '../../utils/units';

const TARGET_OPTIONS = [GB, 5 * GB, 10 * GB].map((value) => ({ value, label: formatBytes(value) }));

interface Props {
  target: SpaceTarget;
  /** The total of all suggestions. */
  availableBytes: number;
}

function describeProgress(
  { freedBytes, remainingBytes }: SpaceTarget,
  availableBytes: number,
): string {
  if (remainingBytes === 0) {
    return `Target reached: ${formatBytes(freedBytes)} freed.`;
  }
  const progress = `${formatBytes(freedBytes)} freed, ${formatBytes(remainingBytes)} to go.`;
  return availableBytes < remainingBytes
    ? `${progress} These suggestions cover ${formatBytes(availableBytes)} of it.`
    : progress;
}

export function TargetCard({ target, availableBytes }: Props) {
  const { targetBytes, freedBytes, remainingBytes, toggleTarget } = target;
  return (
    <Card>
      <View>
        <AppText variant="heading">How much do you need?</AppText>
        <FilterBar
          label="Space to free"
          isWrapping
          options={TARGET_OPTIONS}
          selectedValue={targetBytes}
          onSelect={toggleTarget}
        />
      </View>
      {targetBytes !== null && (
        <>
          <ProgressBar label="Space freed" fraction={Math.min(1, freedBytes / targetBytes)} />
          <AppText variant="detail" color={remainingBytes === 0 ? 'success' : 'secondaryText'}>
            {describeProgress(target, availableBytes)}
          </AppText>
        </>
      )}
    </Card>
  );
}
