import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { TransferProgressDialog } from './TransferProgressDialog';
import { VolumePicker } from './VolumeSwitch';
import { useVolumes } from '../../context/VolumeContext';
import type { TransferResult } from '../../domain/operations/transferEntries';
import type { TransferProgress } from '../../domain/operations/transferProgress';
import { sumSizes } from '../../domain/storage/storageIndex';
import { findVolume } from '../../domain/storage/volumes';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { describeKinds } from '../../i18n/describeDeletion';
import { joinSentences } from '../../i18n/formatText';
import { getVolumeName } from '../../i18n/getVolumeName';
import type { StorageEntry, Volume } from '../../ports/fileSystem';
import type { CleanupTool } from '../../store/cleanupLogSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runCardMove } from '../../store/transferOperations';
import { formatBytes } from '../../utils/formatNumber';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';

interface Props {
  tool: CleanupTool;
  /** Exactly what will be moved: each directory is already expanded into its entries. */
  entries: readonly StorageEntry[];
  defaultCard: Volume;
  note?: string;
  /** Called if the user declines. Nothing has been moved. */
  onCancel: () => void;
  /** Called after a confirmed move, also one that was cancelled midway. */
  onFinished: (result: TransferResult) => void;
}

/** Confirms the count, size and target of a move to a card, then shows the progress. */
export function CardMoveDialog({ tool, entries, defaultCard, note, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const cards = useVolumes().slice(1);
  const [card, setCard] = useState(defaultCard);
  const [run, setRun] = useState<{ progress: TransferProgress | null }>();
  const freeBytes = useAppSelector(
    (state) => state.storageStatus.diskSpaceByRootPath[card.rootPath]?.freeBytes,
  );

  function startMove(): void {
    runTask(async (signal) => {
      const onProgress = (progress: TransferProgress | null) => setRun({ progress });
      onProgress(null);
      onFinished(await dispatch(runCardMove(tool, entries, { card, signal, onProgress })));
    });
  }

  const actions = [{ label: t`Move`, onPress: startMove }];
  if (run) {
    return (
      <TransferProgressDialog
        title={t`Moving…`}
        progress={run.progress}
        actions={actions}
        onCancel={abortTask}
      />
    );
  }

  const files = entries.filter((entry) => entry.type === 'file');
  const fileCount = files.length;
  const sizeBytes = sumSizes(files);
  const size = formatBytes(sizeBytes);
  const freeSize = formatBytes(freeBytes ?? 0);
  const cardName = getVolumeName(card);
  return (
    <AppDialog
      title={plural(fileCount, {
        one: `Move # file to ${cardName}?`,
        other: `Move # files to ${cardName}?`,
      })}
      actions={actions}
      onCancel={onCancel}
    >
      <VolumePicker
        volumes={cards}
        selectedVolume={findVolume(cards, card.rootPath) ?? card}
        onSelect={setCard}
      />
      <AppText variant="bodyStrong">{`${describeKinds(files)} · ${size}`}</AppText>
      <AppText color="secondaryText">
        {joinSentences(
          t`Files keep their folders, and leave your phone only after their copies are checked.`,
          note,
        )}
      </AppText>
      {freeBytes !== undefined && freeBytes < sizeBytes && (
        <AppText color="warning">{t`Only ${freeSize} is free there, so not everything will fit.`}</AppText>
      )}
    </AppDialog>
  );
}
