import { msg } from '@lingui/core/macro';

import type { PlaybackEndReason } from '../../../domain/audio/speakerPlayback';
import { INTERRUPTED_OUTCOME, type TestOutcome } from '../testProcedure';

/** None of these says anything about the hardware, so none has a measurement. */
export const AUDIO_OUTCOMES: Record<Exclude<PlaybackEndReason, 'finished'> | 'muted', TestOutcome> =
  {
    interrupted: INTERRUPTED_OUTCOME,
    externalOutput: {
      status: 'inconclusive',
      measured: null,
      message: msg`Disconnect headphones and Bluetooth audio, then tap Retry.`,
    },
    call: {
      status: 'inconclusive',
      measured: null,
      message: msg`Finish your call, then tap Retry.`,
    },
    muted: {
      status: 'inconclusive',
      measured: null,
      message: msg`The media volume is off. Turn it up, then tap Retry.`,
    },
  };
