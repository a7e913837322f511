import { useRecyclingState } from '@shopify/flash-list';

import { RecordRow } from './RecordRow';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { useVolume } from '../../context/VolumeContext';
import type { CleanupLog } from '../../store/cleanupLogSlice';
import { formatDateTime } from '../../utils/formatDate';
import { formatBytes, formatCount, formatInteger } from '../../utils/formatNumber';
import { getRelativePath } from '../../utils/paths';

export function CleanupLogRow({ log }: { log: CleanupLog }) {
  const { rootPath } = useVolume();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [log.id]);
  const hasFailures = log.failedCount > 0;
  const unlistedCount = log.failedCount - log.failedPaths.length;

  return (
    <RecordRow
      icon={hasFailures ? 'alert-outline' : 'check'}
      accent={hasFailures ? 'orange' : 'green'}
      title={`${formatBytes(log.freedBytes)} · ${formatCount(log.itemCount, 'item')}`}
      description={formatDateTime(log.at)}
    >
      {isExpanded && (
        <AppText variant="detail" color="secondaryText">
          {log.failedPaths.map((path) => getRelativePath(rootPath, path)).join('\n')}
          {unlistedCount > 0 && `\nand ${formatInteger(unlistedCount)} more`}
        </AppText>
      )}
      {hasFailures && (
        <PillButton
          label={isExpanded ? 'Hide' : `Show ${formatInteger(log.failedCount)} not deleted`}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RecordRow>
  );
}
