import { plural, t } from '@lingui/core/macro';

import { formatDuration, joinSentences } from './formatText';
import type { TransferResult } from '../domain/operations/transferEntries';
import type { TransferMode } from '../domain/operations/transferFile';
import type { TransferProgress } from '../domain/operations/transferProgress';
import type { Volume } from '../ports/fileSystem';
import { formatBytes } from '../utils/formatNumber';

export function getCardMoveLabel(card: Volume): string {
  return card.kind === 'usbDrive' ? t`Move to USB drive` : t`Move to SD card`;
}

/** "24 MB/s · 3 min 5 s left". */
export function describeEstimate({ estimate }: TransferProgress): string {
  if (!estimate) {
    return t`Measuring the speed…`;
  }
  const size = formatBytes(estimate.bytesPerSecond);
  const duration = formatDuration(estimate.remainingMs);
  return t`${size}/s · ${duration} left`;
}

function describeCompleted(mode: TransferMode, { moves, freedBytes }: TransferResult): string {
  const count = moves.length;
  if (mode === 'copy') {
    return count > 0
      ? plural(count, { one: 'Copied # item.', other: 'Copied # items.' })
      : t`Nothing was copied.`;
  }
  if (freedBytes) {
    const size = formatBytes(freedBytes);
    return plural(count, {
      one: `Moved # item and freed ${size} on your phone.`,
      other: `Moved # items and freed ${size} on your phone.`,
    });
  }
  return count > 0
    ? plural(count, { one: 'Moved # item.', other: 'Moved # items.' })
    : t`Nothing was moved.`;
}

export function describeTransfer(mode: TransferMode, result: TransferResult): string {
  const { skippedCount, cancelledCount, hasLostTimes } = result;
  return joinSentences(
    describeCompleted(mode, result),
    skippedCount > 0 && plural(skippedCount, { one: 'Skipped # item.', other: 'Skipped # items.' }),
    cancelledCount > 0 &&
      plural(cancelledCount, {
        one: '# item stayed untouched.',
        other: '# items stayed untouched.',
      }),
    hasLostTimes && t`The card or drive didn't keep the files' dates, so they show today's date.`,
  );
}
