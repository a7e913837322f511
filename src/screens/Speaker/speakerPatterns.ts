import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { SoundPattern } from '../../domain/audio/synthesis';

export type PatternId = 'sweep' | 'pulse' | 'tone' | 'custom';

export const PATTERN_OPTIONS: { value: PatternId; label: MessageDescriptor }[] = [
  { value: 'sweep', label: msg`Low sweep 165 Hz` },
  { value: 'pulse', label: msg`Pulse` },
  { value: 'tone', label: msg`Tone 300 Hz` },
  { value: 'custom', label: msg`Custom` },
];

export function getSoundPattern(patternId: PatternId, customFrequencyHz: number): SoundPattern {
  const patterns: Record<PatternId, SoundPattern> = {
    sweep: { shape: 'sweep', frequencyHz: 165 },
    pulse: { shape: 'pulse', frequencyHz: 165 },
    tone: { shape: 'tone', frequencyHz: 300 },
    custom: { shape: 'tone', frequencyHz: customFrequencyHz },
  };
  return patterns[patternId];
}
