import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';

import { SystemBreakdown } from './SystemBreakdown';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { CATEGORY_APPEARANCE, getCategoryTitle } from '../../components/storage/categoryAppearance';
import { Touchable } from '../../components/Touchable';
import { useVolume } from '../../context/VolumeContext';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useAppSelector } from '../../store/hooks';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  index: StorageIndex;
  systemBytes: number;
  isComplete: boolean;
}

function describeUnseenFiles(isMediaOnly: boolean, isComplete: boolean): string | undefined {
  if (isMediaOnly) {
    return t`Includes files Sparebyte can't see`;
  }
  return isComplete ? undefined : t`Includes files not scanned yet`;
}

/** The used space that no visible file accounts for. Only the internal volume holds apps. */
export function SystemRow({ index, systemBytes, isComplete }: Props) {
  const { colors } = useTheme();
  const { kind } = useVolume();
  const isMediaOnly = useAppSelector((state) => state.storageStatus.access === 'media');
  const [isExpanded, setIsExpanded] = useState(false);
  const caveat = describeUnseenFiles(isMediaOnly, isComplete);
  const rowProps = { ...CATEGORY_APPEARANCE.system, valueText: formatBytes(systemBytes) };

  if (kind !== 'internal') {
    return <ListRow {...rowProps} title={t`App data and overhead`} description={caveat} />;
  }
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          {...rowProps}
          title={getCategoryTitle('system')}
          description={caveat ?? t`Android, apps and their data`}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color={colors.secondaryText}
              size={20}
            />
          }
        />
      </Touchable>
      {isExpanded && <SystemBreakdown index={index} systemBytes={systemBytes} />}
    </>
  );
}
