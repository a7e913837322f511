import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { CautionList } from './CautionList';
import { listCautions } from './messages';
import { PhotoComparison } from './PhotoComparison';
import type { Replacement } from './useReplacement';
import { AppText } from '../../components/AppText';
import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { EntryRow } from '../../components/storage/EntryRow';
import { describeDeletionFailure } from '../../components/storage/failureMessages';
import type { JobInState } from '../../domain/compressionQueue/job';
import { isSelected } from '../../domain/storage/selection';
import { useOpenFile } from '../../hooks/useOpenFile';
import { getFileCategory } from '../../utils/fileCategories';
import { formatBytes } from '../../utils/formatNumber';
import { getBaseName } from '../../utils/paths';

interface Props {
  job: JobInState<'done' | 'replacing' | 'replaced'>;
  replacement: Replacement;
}

/** The row is a checkbox while Replace is chosen and its original can be replaced. */
export function CopyRow({ job, replacement }: Props) {
  const openFile = useOpenFile();
  const [isComparing, setIsComparing] = useState(false);
  const { source, output } = job;
  const name = getBaseName(output.path);
  const sourceSize = formatBytes(source.sizeBytes);
  const candidate = replacement.isReplacing ? replacement.candidatesByJobId.get(job.id) : undefined;
  const isRowSelected = candidate && isSelected(replacement.selection, candidate);
  const failureReason = replacement.failuresByPath.get(source.path);
  const cause = failureReason && describeDeletionFailure(failureReason);
  const cautions = listCautions(job.losses, job.keepOnlyReason);

  const viewAction: IconButtonProps =
    job.state === 'done' && getFileCategory(name) === 'images'
      ? { icon: 'compare', label: t`Compare ${name}`, onPress: () => setIsComparing(true) }
      : { icon: 'open-in-new', label: t`Open ${name}`, onPress: () => openFile(output.path) };

  return (
    <>
      <EntryRow
        entry={output}
        detail={t`was ${sourceSize}`}
        isSelected={isRowSelected}
        onPress={candidate ? () => replacement.toggleCandidate(candidate) : viewAction.onPress}
        trailing={<IconButton {...viewAction} variant="plain" />}
      >
        {job.state === 'replaced' ? (
          <AppText variant="detail" color="success">{t`Original replaced`}</AppText>
        ) : (
          <CautionList
            cautions={cause ? [[t`Not replaced`, cause].join(' · '), ...cautions] : cautions}
          />
        )}
        {isRowSelected === false && (
          <AppText variant="detail" color="secondaryText">{t`Kept. Tap to replace it.`}</AppText>
        )}
      </EntryRow>
      {isComparing && job.state === 'done' && (
        <PhotoComparison job={job} onClose={() => setIsComparing(false)} />
      )}
    </>
  );
}
