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

const DURATION_OPTIONS = [15, 30, 60].map((seconds) => ({ value: seconds, label: `${seconds} s` }));
const FREQUENCY_RANGE = { minimumValue: MIN_FREQUENCY_HZ, maximumValue: MAX_FREQUENCY_HZ, step: 5 };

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
      title="Speaker"
      subtitle="May clear water or dust. Results vary."
      footer={
        isPlaying ? (
          <PillButton label="Stop" variant="danger" onPress={stopPlayback} />
        ) : (
          <PillButton label="Start" onPress={startPlayback} />
        )
      }
    >
      {/* The key scrolls a new notice into view. */}
      <ScrollContent key={isPlaying ? undefined : state.notice}>
        {!isPlaying && state.notice && <PlaybackBanner notice={state.notice} />}
        <RingChart
          segments={[{ fraction: remainingSeconds / durationSeconds }]}
          value={`${Math.ceil(remainingSeconds)} s`}
          caption={isPlaying ? 'left' : 'ready'}
        />
        <Card>
          <MaxVolumeSwitch onChange={stopPlayback} />
          {!isPlaying && (
            <>
              <View>
                <AppText variant="bodyStrong">Pattern</AppText>
                <FilterBar
                  label="Pattern"
                  isWrapping
                  options={PATTERN_OPTIONS}
                  selectedValue={patternId}
                  onSelect={setPatternId}
                />
              </View>
              {patternId === 'custom' && (
                <SliderField
                  title="Frequency"
                  unit="Hz"
                  range={FREQUENCY_RANGE}
                  value={customFrequencyHz}
                  onValueChange={setCustomFrequencyHz}
                />
              )}
              <View>
                <AppText variant="bodyStrong">Duration</AppText>
                <FilterBar
                  label="Duration"
                  isWrapping
                  options={DURATION_OPTIONS}
                  selectedValue={durationSeconds}
                  onSelect={setDurationSeconds}
                />
              </View>
            </>
          )}
        </Card>
        <Banner
          icon="water-outline"
          message="Point the speaker down, away from your ears. Sound can't dry the inside of a wet phone."
        />
      </ScrollContent>
    </Screen>
  );
}
