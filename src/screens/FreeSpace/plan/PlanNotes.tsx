import { plural, t } from '@lingui/core/macro';

import { Banner } from '../../../components/Banner';
import { useDiskSpace } from '../../../context/VolumeContext';
import { filterSteps, type PlanSteps } from '../../../domain/plan/planSteps';
import { sumSizes } from '../../../domain/storage/storageIndex';
import { getVolumeName } from '../../../i18n/getVolumeName';
import type { Volume } from '../../../ports/fileSystem';
import { formatBytes } from '../../../utils/formatNumber';
import { getBaseName } from '../../../utils/paths';
import { useSpaceTarget } from '../target/useSpaceTarget';

interface Props extends PlanSteps {
  freedBytes: number;
  card?: Volume;
  onDeleteNow: () => void;
}

/** What the user should know before confirming the steps. */
export function PlanNotes({ steps, withheldCount, freedBytes, card, onDeleteNow }: Props) {
  return (
    <>
      <TargetNote steps={steps} freedBytes={freedBytes} onDeleteNow={onDeleteNow} />
      {card && <CardSpaceNote card={card} movedBytes={sumSizes(filterSteps(steps, 'move'))} />}
      {withheldCount > 0 && (
        <Banner
          icon="shield-check-outline"
          message={plural(withheldCount, {
            one: '# selected file is kept, so that you still have a copy of it.',
            other: '# selected files are kept, so that you still have a copy of each.',
          })}
        />
      )}
    </>
  );
}

function TargetNote({
  steps,
  freedBytes,
  onDeleteNow,
}: Pick<Props, 'steps' | 'freedBytes' | 'onDeleteNow'>) {
  const { targetBytes } = useSpaceTarget();
  const freeBytes = useDiskSpace()?.freeBytes;
  if (targetBytes === undefined || freeBytes === undefined || freeBytes >= targetBytes) {
    return null;
  }
  const missingBytes = targetBytes - freeBytes - freedBytes;
  const trashedBytes = sumSizes(filterSteps(steps, 'trash'));
  const targetSize = formatBytes(targetBytes);
  if (missingBytes <= 0) {
    return (
      <Banner
        icon="check-circle-outline"
        accent="green"
        isLiveRegion
        message={t`This plan reaches your target of ${targetSize} free.`}
      />
    );
  }

  const missingSize = formatBytes(missingBytes);
  const trashedSize = formatBytes(trashedBytes);
  return (
    <Banner
      accent="orange"
      isLiveRegion
      title={t`${missingSize} short of ${targetSize} free`}
      message={
        trashedBytes > 0
          ? t`Trash keeps ${trashedSize} of this plan on your phone until you empty it.`
          : t`Go back to add more, or compress your videos.`
      }
      action={trashedBytes > 0 ? { label: t`Delete now instead`, onPress: onDeleteNow } : undefined}
    />
  );
}

function CardSpaceNote({ card, movedBytes }: { card: Volume; movedBytes: number }) {
  const freeBytes = useDiskSpace(card)?.freeBytes;
  if (freeBytes === undefined || freeBytes >= movedBytes) {
    return null;
  }
  const cardName = getVolumeName(card);
  const freeSize = formatBytes(freeBytes);
  return (
    <Banner
      accent="orange"
      message={t`${cardName} has only ${freeSize} free. What doesn't fit stays on your phone.`}
    />
  );
}

export function DroppedFilesBanner({ paths }: { paths: string[] }) {
  const count = paths.length;
  if (count === 0) {
    return null;
  }
  const name = getBaseName(paths[0]);
  return (
    <Banner
      title={plural(count, { one: '# file left your plan', other: '# files left your plan' })}
      message={
        count === 1
          ? t`“${name}” has changed, is gone or is no longer suggested. Sparebyte leaves it alone.`
          : t`“${name}” and others have changed, are gone or are no longer suggested. Sparebyte leaves them alone.`
      }
    />
  );
}
