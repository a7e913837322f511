import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { StorageGradient } from './StorageGradient';
import { formatPercent } from '../utils/formatNumber';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** A lighter bar continues up to this fraction. */
  plannedFraction?: number;
  /** Read by TalkBack. */
  label: string;
  height?: number;
  isWarning?: boolean;
}

export function ProgressBar({ fraction, plannedFraction, label, height = 8, isWarning }: Props) {
  const { accents, colors } = useTheme();
  const gradientId = useId();
  const shape = { height, rx: height / 2 };
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={formatPercent(fraction)}>
      <Svg width="100%" height={height}>
        <StorageGradient id={gradientId} />
        <Rect {...shape} width="100%" fill={colors.text} fillOpacity={0.09} />
        {plannedFraction !== undefined && (
          <Rect
            {...shape}
            width={`${plannedFraction * 100}%`}
            fill={accents.green}
            fillOpacity={0.35}
          />
        )}
        <Rect
          {...shape}
          width={`${fraction * 100}%`}
          fill={isWarning ? accents.orange : `url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}
