import { t } from '@lingui/core/macro';
import { startOfToday } from 'date-fns/startOfToday';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { AppText } from '../../components/AppText';
import { ClampedText } from '../../components/ClampedText';
import { useDatabase } from '../../context/DatabaseContext';
import { useVolume } from '../../context/VolumeContext';
import { type DailyTotal, readEarlierTotals } from '../../domain/growth/dailyTotals';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { formatDate } from '../../utils/formatDate';
import { formatBytes } from '../../utils/formatNumber';
import { GB, MB } from '../../utils/units';

const CHART_WIDTH = 280;
const CHART_HEIGHT = 96;
const LINE_TOP = 4;
const LINE_HEIGHT = 72;
/** The vertical axis spans at least this, so that a small change looks small. */
const MIN_RANGE_BYTES = GB;

/** The chart of the stored daily totals, which ends with the current `usedBytes`. */
export function UsedSpaceHistory({ dayCount, usedBytes }: { dayCount: number; usedBytes: number }) {
  const database = useDatabase();
  const { rootPath } = useVolume();
  const { status, value: totals } = useAsyncResult(
    'readDailyTotals',
    useCallback(async () => {
      const earlierTotals = await readEarlierTotals(database, rootPath, dayCount);
      return [...earlierTotals, { dayMs: startOfToday().getTime(), usedBytes }];
    }, [database, dayCount, rootPath, usedBytes]),
  );

  if (status === 'failed' || totals?.length === 1) {
    return (
      <AppText variant="detail" color="secondaryText">
        {status === 'failed'
          ? t`Couldn't read the used space of earlier days.`
          : t`Sparebyte notes your used space on each day that you open it. A chart appears here from the second day.`}
      </AppText>
    );
  }
  if (!totals) {
    return null;
  }

  const firstSize = formatBytes(totals[0].usedBytes);
  const currentSize = formatBytes(usedBytes);
  return (
    <View accessible style={styles.history}>
      <AppText variant="label">{describeChange(totals[0], usedBytes)}</AppText>
      <AreaChart totals={totals} />
      <View style={styles.axis}>
        <ClampedText variant="caption" color="secondaryText">{t`${firstSize} then`}</ClampedText>
        <ClampedText variant="caption" color="secondaryText">{t`${currentSize} today`}</ClampedText>
      </View>
    </View>
  );
}

function describeChange(firstTotal: DailyTotal, usedBytes: number): string {
  const changeBytes = usedBytes - firstTotal.usedBytes;
  const size = formatBytes(Math.abs(changeBytes));
  const date = formatDate(firstTotal.dayMs);
  if (Math.abs(changeBytes) < MB) {
    return t`Used space is as on ${date}`;
  }
  return changeBytes > 0
    ? t`${size} more used than on ${date}`
    : t`${size} less used than on ${date}`;
}

/** `totals` covers at least two days, oldest first. */
function AreaChart({ totals }: { totals: DailyTotal[] }) {
  const { accents } = useTheme();
  const startMs = totals[0].dayMs;
  const durationMs = totals[totals.length - 1].dayMs - startMs;
  const sizes = totals.map((total) => total.usedBytes);
  const minBytes = Math.min(...sizes);
  const rangeBytes = Math.max(Math.max(...sizes) - minBytes, MIN_RANGE_BYTES);
  const points = totals.flatMap(({ dayMs, usedBytes }) => [
    (CHART_WIDTH * (dayMs - startMs)) / durationMs,
    LINE_TOP + LINE_HEIGHT * (1 - (usedBytes - minBytes) / rangeBytes),
  ]);
  return (
    <Svg
      width="100%"
      height={CHART_HEIGHT}
      viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Polygon
        points={[...points, CHART_WIDTH, CHART_HEIGHT, 0, CHART_HEIGHT].join(' ')}
        fill={accents.blue}
        fillOpacity={0.13}
      />
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={accents.blue}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  history: { gap: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
