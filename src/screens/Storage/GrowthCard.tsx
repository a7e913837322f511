import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { UsedSpaceHistory } from './UsedSpaceHistory';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FilterBar } from '../../components/FilterBar';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { useVolume } from '../../context/VolumeContext';
import { type DirectoryGrowth, findDirectoryGrowth } from '../../domain/growth/directoryGrowth';
import { type StorageIndex, sumSizes } from '../../domain/storage/storageIndex';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { formatFileCount } from '../../i18n/formatText';
import { getVolumeName } from '../../i18n/getVolumeName';
import { formatBytes } from '../../utils/formatNumber';
import { getRelativePath } from '../../utils/paths';

const DAY_COUNTS = [7, 30];
const ROWS_PER_STEP = 5;

interface Props {
  /** Null until the first walk has ended. */
  index: StorageIndex | null;
  usedBytes: number;
}

export function GrowthCard({ index, usedBytes }: Props) {
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">{t`What grew`}</AppText>
        <FilterBar
          label={t`Period`}
          isWrapping
          options={DAY_COUNTS.map((count) => ({
            value: count,
            label: plural(count, { one: 'Last # day', other: 'Last # days' }),
          }))}
          selectedValue={dayCount}
          onSelect={setDayCount}
        />
      </View>
      <UsedSpaceHistory dayCount={dayCount} usedBytes={usedBytes} />
      {/* The key keeps the rows of one period from showing while those of the other load. */}
      <GrowthList key={dayCount} index={index} dayCount={dayCount} />
    </Card>
  );
}

function GrowthList({ index, dayCount }: Pick<Props, 'index'> & { dayCount: number }) {
  const [rowLimit, setRowLimit] = useState(ROWS_PER_STEP);
  const { value: rows } = useAsyncResult(
    'findDirectoryGrowth',
    useCallback(
      async (signal: AbortSignal) => index && findDirectoryGrowth(index, dayCount, signal),
      [dayCount, index],
    ),
  );

  return (
    <>
      <AppText variant="label">{describeGrowth(rows)}</AppText>
      {rows?.slice(0, rowLimit).map((growth) => (
        <GrowthRow key={growth.filter.directoryPath} growth={growth} />
      ))}
      {rows && rows.length > rowLimit && (
        <PillButton
          label={t`Show more folders`}
          variant="text"
          onPress={() => setRowLimit(rowLimit + ROWS_PER_STEP)}
        />
      )}
    </>
  );
}

function describeGrowth(rows: DirectoryGrowth[] | null | undefined): string {
  if (!rows) {
    return t`Looking for new files…`;
  }
  const size = formatBytes(sumSizes(rows));
  return rows.length > 0 ? t`${size} of files added or changed` : t`No files added or changed`;
}

function GrowthRow({ growth: { filter, count, sizeBytes } }: { growth: DirectoryGrowth }) {
  const navigation = useNavigation();
  const volume = useVolume();
  const { rootPath } = volume;
  const [name, parentName] = getRelativePath(rootPath, filter.directoryPath).split('/').reverse();
  const fileCount = formatFileCount(count);
  return (
    <ListRow
      title={name || getVolumeName(volume)}
      description={parentName ? `${fileCount} · ${parentName}` : fileCount}
      valueText={`+${formatBytes(sizeBytes)}`}
      onPress={() => navigation.navigate('Files', { growth: filter, rootPath })}
    />
  );
}
