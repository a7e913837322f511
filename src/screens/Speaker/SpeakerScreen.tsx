import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { MaxVolumeSwitch } from './MaxVolumeSwitch';
import { PlaybackBanner } from './PlaybackBanner';
import { getSoundPattern, PATTERN_OPTIONS, type PatternId } from './speakerPatterns';
import { usePatternPlayback } from './usePatternPlayback';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FilterBar } from '../../components/FilterBar';
import { PillButton } from '../../components/PillButton';
import { RingChart } from '../../components/RingChart';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SliderField } from '../../components/SliderField';
import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '../../domain/audio/synthesis';

const DURATIONS_SECONDS = [15, 30, 60];
const FREQUENCY_RANGE = { minimumValue: MIN_FREQUENCY_HZ, maximumValue: MAX_FREQUENCY_HZ, step: 5 };

function formatSeconds(seconds: number): string {
  return t`${seconds} s`;
}

export function SpeakerScreen() {
  const [patternId, setPatternId] = useState<PatternId>('sweep');
  const [customFrequencyHz, setCustomFrequencyHz] = useState(440);
  const [durationSeconds, setDurationSeconds] = useState(30);
  const pattern = getSoundPattern(patternId, customFrequencyHz);
  const { state, startPlayback, stopPlayback } = usePatternPlayback(pattern, durationSeconds);
  const isPlaying = state.status === 'playing';
  const remainingSeconds = Math.max(0, durationSeconds - (isPlaying ? state.elapsedSeconds : 0));

  return (
    <Screen
      title={t`Speaker`}
      subtitle={t`May clear water or dust. Results vary.`}
      footer={
        isPlaying ? (
          <PillButton label={t`Stop`} variant="danger" onPress={stopPlayback} />
        ) : (
          <PillButton label={t`Start`} onPress={startPlayback} />
        )
      }
    >
      {/* The key scrolls a new notice into view. */}
      <ScrollContent key={isPlaying ? undefined : state.notice}>
        {!isPlaying && state.notice && <PlaybackBanner notice={state.notice} />}
        <RingChart
          segments={[{ fraction: remainingSeconds / durationSeconds }]}
          value={formatSeconds(Math.ceil(remainingSeconds))}
          caption={isPlaying ? t({ message: 'left', context: 'remaining time' }) : t`ready`}
        />
        <Card>
          <MaxVolumeSwitch onChange={stopPlayback} />
          {!isPlaying && (
            <>
              <View>
                <AppText variant="bodyStrong">{t`Pattern`}</AppText>
                <FilterBar
                  label={t`Pattern`}
                  isWrapping
                  options={PATTERN_OPTIONS.map(({ value, label }) => ({ value, label: t(label) }))}
                  selectedValue={patternId}
                  onSelect={setPatternId}
                />
              </View>
              {patternId === 'custom' && (
                <SliderField
                  title={t`Frequency`}
                  unit={t`Hz`}
                  range={FREQUENCY_RANGE}
                  value={customFrequencyHz}
                  onValueChange={setCustomFrequencyHz}
                />
              )}
              <View>
                <AppText variant="bodyStrong">{t`Duration`}</AppText>
                <FilterBar
                  label={t`Duration`}
                  isWrapping
                  options={DURATIONS_SECONDS.map((value) => ({
                    value,
                    label: formatSeconds(value),
                  }))}
                  selectedValue={durationSeconds}
                  onSelect={setDurationSeconds}
                />
              </View>
            </>
          )}
        </Card>
        <Banner
          icon="water-outline"
          message={t`Point the speaker down, away from your ears. Sound can't dry the inside of a wet phone.`}
        />
      </ScrollContent>
    </Screen>
  );
}
