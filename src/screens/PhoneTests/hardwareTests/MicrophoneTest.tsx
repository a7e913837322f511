import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { AUDIO_OUTCOMES } from './audioOutcomes';
import { LiveReading } from './LiveReading';
import { ProgressBar } from '../../../components/ProgressBar';
import { useServices } from '../../../context/ServicesContext';
import { concatenateClips, getPeakLevelDb } from '../../../domain/audio/audioClip';
import { findAudioConflict, playThroughSpeaker } from '../../../domain/audio/speakerPlayback';
import type { AudioClip, MicrophonePort } from '../../../ports/microphone';
import { waitForResult } from '../../../utils/waitForResult';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const RECORDING_DURATION_MS = 4000;
/** The level at which the meter is empty. */
const METER_FLOOR_DB = -60;

const SILENCE_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: { kind: 'recording', peakLevelDb: null },
  message: msg`The microphone picked up nothing. Check that "Mic access" is on in Quick Settings.`,
};

async function recordChunks(
  microphone: MicrophonePort,
  signal: AbortSignal,
  onLevel: (levelDb: number) => void,
) {
  const chunks: AudioClip[] = [];
  let peakLevelDb = -Infinity;
  function onChunk(chunk: AudioClip): void {
    const levelDb = getPeakLevelDb(chunk);
    chunks.push(chunk);
    peakLevelDb = Math.max(peakLevelDb, levelDb);
    onLevel(levelDb);
  }
  await waitForResult((_resolve, reject) => microphone.record({ onChunk, onError: reject }), {
    signal,
    timeoutMs: RECORDING_DURATION_MS,
  });
  return { chunks, peakLevelDb };
}

export function MicrophoneTest({ onOutcome }: TestProps) {
  const { microphone, speaker } = useServices();
  const [levelDb, setLevelDb] = useState(METER_FLOOR_DB);
  const [isPlaying, setIsPlaying] = useState(false);

  useTestProcedure(async (signal) => {
    // With a headset connected, the recording would come from the headset's microphone.
    const conflict = findAudioConflict(speaker);
    if (conflict || speaker.getMediaVolume().index === 0) {
      return AUDIO_OUTCOMES[conflict ?? 'muted'];
    }
    const { chunks, peakLevelDb } = await recordChunks(microphone, signal, setLevelDb);
    if (peakLevelDb === -Infinity) {
      return SILENCE_OUTCOME;
    }
    setIsPlaying(true);
    const endReason = await playThroughSpeaker(speaker, concatenateClips(chunks), { signal });
    return endReason === 'finished'
      ? {
          status: 'completed',
          measured: { kind: 'recording', peakLevelDb: Math.round(peakLevelDb) },
        }
      : AUDIO_OUTCOMES[endReason];
  }, onOutcome);

  if (isPlaying) {
    return <LiveReading value={t`Listen`} caption={t`Playing your recording`} />;
  }
  return (
    <LiveReading value={t`Speak now`} caption={t`The bar moves with your voice`}>
      <ProgressBar
        label={t`Microphone level`}
        fraction={Math.max(0, 1 - levelDb / METER_FLOOR_DB)}
        height={18}
      />
    </LiveReading>
  );
}
