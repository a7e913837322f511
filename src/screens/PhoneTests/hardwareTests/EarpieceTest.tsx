import { msg, t } from '@lingui/core/macro';

import { AUDIO_OUTCOMES } from './audioOutcomes';
import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import { encodeWav } from '../../../domain/audio/audioClip';
import { findAudioConflict } from '../../../domain/audio/speakerPlayback';
import { synthesizeChime } from '../../../domain/audio/synthesis';
import type { SpeakerPort } from '../../../ports/speaker';
import { waitForResult } from '../../../utils/waitForResult';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const PLAYBACK_DURATION_MS = 6000;

const UNCONFIRMED_ROUTE_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: { kind: 'earpiece', isRouteConfirmed: false },
  message: msg`Android didn't keep the sound in the earpiece, so you may have heard the speaker.`,
};

async function testEarpiece(speaker: SpeakerPort, signal: AbortSignal): Promise<TestOutcome> {
  const initialConflict = findAudioConflict(speaker);
  if (initialConflict) {
    return AUDIO_OUTCOMES[initialConflict];
  }

  let timeoutOutcome = UNCONFIRMED_ROUTE_OUTCOME;
  const earlyOutcome = await waitForResult<TestOutcome>(
    (resolve, reject) =>
      speaker.playThroughEarpiece(encodeWav(synthesizeChime()), {
        onError: reject,
        onRoute(isEarpiece) {
          const conflict = findAudioConflict(speaker);
          if (conflict) {
            resolve(AUDIO_OUTCOMES[conflict]);
          } else if (isEarpiece) {
            timeoutOutcome = {
              status: 'completed',
              measured: { kind: 'earpiece', isRouteConfirmed: true },
            };
          } else {
            resolve(UNCONFIRMED_ROUTE_OUTCOME);
          }
        },
      }),
    { signal, timeoutMs: PLAYBACK_DURATION_MS },
  );
  return earlyOutcome ?? timeoutOutcome;
}

export function EarpieceTest({ onOutcome }: TestProps) {
  const { speaker } = useServices();
  useTestProcedure((signal) => testEarpiece(speaker, signal), onOutcome);
  return <LoadingState label={t`Playing through the earpiece…`} />;
}
