import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AUDIO_OUTCOMES } from './audioOutcomes';
import { LiveReading } from './LiveReading';
import { useServices } from '../../../context/ServicesContext';
import { playThroughSpeaker } from '../../../domain/audio/speakerPlayback';
import { CHIME_FREQUENCIES_HZ, synthesizeChime } from '../../../domain/audio/synthesis';
import { type TestProps, useTestProcedure } from '../testProcedure';

const NOTE_COUNT = CHIME_FREQUENCIES_HZ.length;

export function SpeakerTest({ onOutcome }: TestProps) {
  const { speaker } = useServices();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const noteIndex = Math.min(Math.floor(elapsedSeconds), NOTE_COUNT - 1);
  const noteNumber = noteIndex + 1;
  const frequencyHz = CHIME_FREQUENCIES_HZ[noteIndex];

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
    const volumeFraction = volume.index / volume.maxIndex;
    return {
      status: 'completed',
      measured: { kind: 'chime', noteCount: NOTE_COUNT, volumeFraction },
    };
  }, onOutcome);

  return (
    <LiveReading value={t`${frequencyHz} Hz`} caption={t`Note ${noteNumber} of ${NOTE_COUNT}`} />
  );
}
