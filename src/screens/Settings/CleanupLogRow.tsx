import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { RecordRow } from './RecordRow';
import { formatItemCount } from '../../i18n/formatText';
import type { CleanupLog, CleanupTool } from '../../store/cleanupLogSlice';
import { formatDateTime } from '../../utils/formatDate';
import { formatBytes } from '../../utils/formatNumber';

const TOOL_TITLES: Record<CleanupTool, MessageDescriptor> = {
  junkScan: msg`Junk scan`,
  files: msg`Files`,
  freeSpace: msg`Free up space`,
  compressor: msg`Compressor`,
  trash: msg`Trash`,
};

export function getCleanupTitle({ tool }: CleanupLog): string {
  return tool ? t(TOOL_TITLES[tool]) : t`Cleanup`;
}

function describeSizes({ freedBytes, trashedBytes, restoredBytes }: CleanupLog): string {
  const size = formatBytes(freedBytes);
  if (trashedBytes === undefined) {
    return t`${size} freed`;
  }
  if (restoredBytes === trashedBytes) {
    return freedBytes > 0 ? t`${size} freed` : t`Restored from Trash`;
  }
  const trashedSize = formatBytes(trashedBytes - (restoredBytes ?? 0));
  return freedBytes > 0 ? t`${size} freed, ${trashedSize} to Trash` : t`${trashedSize} to Trash`;
}

function describeCounts({ itemCount, failedCount, restoredBytes = 0 }: CleanupLog): string {
  const size = formatBytes(restoredBytes);
  return [
    formatItemCount(itemCount),
    failedCount > 0 && plural(failedCount, { one: '# not deleted', other: '# not deleted' }),
    restoredBytes > 0 && t`${size} restored`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CleanupLogRow({ log }: { log: CleanupLog }) {
  const navigation = useNavigation();
  const hasFailures = log.failedCount > 0;
  return (
    <RecordRow
      icon={hasFailures ? 'alert-outline' : 'check'}
      accent={hasFailures ? 'orange' : 'green'}
      title={describeSizes(log)}
      description={`${getCleanupTitle(log)} · ${describeCounts(log)}\n${formatDateTime(log.at)}`}
      onPress={() => navigation.navigate('CleanupDetail', { cleanupId: log.id })}
    />
  );
}
