import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { type CleanupAction, type CleanupCallbacks, CleanupDialog } from './CleanupDialog';
import { describeKindsAndSize } from './deletionMessages';
import { VolumePicker } from './VolumeSwitch';
import { useDiskSpace, useVolumes } from '../../context/VolumeContext';
import { startMovePhase } from '../../domain/operations/cleanupProgress';
import type { TransferResult } from '../../domain/operations/transferEntries';
import { sumSizes } from '../../domain/storage/storageIndex';
import { findVolume } from '../../domain/storage/volumes';
import { joinSentences } from '../../i18n/formatText';
import { getVolumeName } from '../../i18n/getVolumeName';
import type { StorageEntry, Volume } from '../../ports/fileSystem';
import type { CleanupTool } from '../../store/cleanupLogSlice';
import { runCardMove } from '../../store/transferOperations';
import { formatBytes } from '../../utils/formatNumber';
import { AppText } from '../AppText';

interface Props extends CleanupCallbacks<TransferResult> {
  tool: CleanupTool;
  /** Exactly what will be moved: each directory is already expanded into its entries. */
  entries: readonly StorageEntry[];
  defaultCard: Volume;
  note?: string;
}

/** Confirms the count, size and target of a move to a card. */
export function CardMoveDialog({ tool, entries, defaultCard, note, ...callbacks }: Props) {
  const cards = useVolumes().slice(1);
  const [card, setCard] = useState(defaultCard);
  const freeBytes = useDiskSpace(card)?.freeBytes;

  const moveAction: CleanupAction<TransferResult> = {
    label: t`Move`,
    createThunk: (options) => runCardMove(tool, entries, { card, ...startMovePhase(options) }),
  };
  const files = entries.filter((entry) => entry.type === 'file');
  const fileCount = files.length;
  const sizeBytes = sumSizes(files);
  const freeSize = formatBytes(freeBytes ?? 0);
  const cardName = getVolumeName(card);
  return (
    <CleanupDialog
      {...callbacks}
      title={plural(fileCount, {
        one: `Move # file to ${cardName}?`,
        other: `Move # files to ${cardName}?`,
      })}
      actions={[moveAction]}
    >
      <VolumePicker
        volumes={cards}
        selectedVolume={findVolume(cards, card.rootPath) ?? card}
        onSelect={setCard}
      />
      <AppText variant="bodyStrong">{describeKindsAndSize(files)}</AppText>
      <AppText color="secondaryText">
        {joinSentences(
          t`Files keep their folders, and leave your phone only after their copies are checked.`,
          note,
        )}
      </AppText>
      {freeBytes !== undefined && freeBytes < sizeBytes && (
        <AppText color="warning">{t`Only ${freeSize} is free there, so not everything will fit.`}</AppText>
      )}
    </CleanupDialog>
  );
}
