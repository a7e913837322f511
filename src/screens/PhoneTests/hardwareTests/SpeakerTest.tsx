import { useState } from 'react';

import { AUDIO_OUTCOMES } from './audioOutcomes';
import { LiveReading } from './LiveReading';
import { useServices } from '../../../context/ServicesContext';
import { playThroughSpeaker } from '../../../domain/audio/speakerPlayback';
import { CHIME_FREQUENCIES_HZ, synthesizeChime } from '../../../domain/audio/synthesis';
import { formatPercent } from '../../../utils/formatNumber';
import { type TestProps, useTestProcedure } from '../testProcedure';

const NOTE_COUNT = CHIME_FREQUENCIES_HZ.length;

export function SpeakerTest({ onOutcome }: TestProps) {
  const { speaker } = useServices();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const noteIndex = Math.min(Math.floor(elapsedSeconds), NOTE_COUNT - 1);

  useTestProcedure(async (signal) => {
    const volume = speaker.getMediaVolume();
    if (volume.index === 0) {
      return AUDIO_OUTCOMES.muted;
    }
    const endReason = await playThroughSpeaker(speaker, synthesizeChime(), {
      signal,
      onProgress: setElapsedSeconds,
    });
    if (endReason !== 'finished') {
      return AUDIO_OUTCOMES[endReason];
    }
    const volumeText = formatPercent(volume.index / volume.maxIndex);
    return { status: 'completed', measured: `notes played: ${NOTE_COUNT}, volume: ${volumeText}` };
  }, onOutcome);

  return (
    <LiveReading
      value={`${CHIME_FREQUENCIES_HZ[noteIndex]} Hz`}
      caption={`Note ${noteIndex + 1} of ${NOTE_COUNT}`}
    />
  );
}
