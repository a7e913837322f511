import { useState } from 'react';

import { CautionList } from './CautionList';
import { listCautions } from './messages';
import { PhotoComparison } from './PhotoComparison';
import type { Replacement } from './useReplacement';
import { AppText } from '../../components/AppText';
import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { EntryRow } from '../../components/storage/EntryRow';
import { describeDeletionFailure } from '../../components/storage/failureMessages';
import type { DoneJob } from '../../domain/media/compressionJob';
import { useOpenFile } from '../../hooks/useOpenFile';
import { formatBytes } from '../../utils/formatNumber';
import { getBaseName } from '../../utils/paths';

/** The row is a checkbox while Replace is chosen and its original can be replaced. */
export function DoneJobRow({ job, replacement }: { job: DoneJob; replacement: Replacement }) {
  const openFile = useOpenFile();
  const [isComparing, setIsComparing] = useState(false);
  const { source, output } = job;
  const name = getBaseName(output.path);
  const isReplaced = replacement.replacedJobs.includes(job);
  const isCheckbox = replacement.isReplacing && replacement.replaceableJobs.includes(job);
  const isSelected = replacement.selectedJobs.includes(job);
  const failureMessages = replacement.failures
    .filter(({ path }) => path === source.entry.path)
    .map(({ reason }) => `Not replaced. ${describeDeletionFailure(reason)}.`);

  const viewAction: IconButtonProps =
    source.kind === 'image' && !isReplaced
      ? { icon: 'compare', label: `Compare ${name}`, onPress: () => setIsComparing(true) }
      : { icon: 'open-in-new', label: `Open ${name}`, onPress: () => openFile(output.path) };

  return (
    <>
      <EntryRow
        entry={output}
        detail={`was ${formatBytes(source.entry.sizeBytes)}`}
        isSelected={isCheckbox ? isSelected : undefined}
        onPress={isCheckbox ? () => replacement.toggleJob(job) : viewAction.onPress}
        trailing={<IconButton {...viewAction} variant="plain" />}
      >
        {isReplaced ? (
          <AppText variant="detail" color="success">
            Original deleted
          </AppText>
        ) : (
          <CautionList
            cautions={[...failureMessages, ...listCautions(job.losses, job.keepOnlyReason)]}
          />
        )}
        {isCheckbox && !isSelected && (
          <AppText variant="detail" color="secondaryText">
            Kept. Tap to replace it.
          </AppText>
        )}
      </EntryRow>
      {isComparing && <PhotoComparison job={job} onClose={() => setIsComparing(false)} />}
    </>
  );
}
