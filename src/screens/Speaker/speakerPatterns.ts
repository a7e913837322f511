import type { SoundPattern } from '../../domain/audio/synthesis';

export type PatternId = 'sweep' | 'pulse' | 'tone' | 'custom';

export const PATTERN_OPTIONS: { value: PatternId; label: string }[] = [
  { value: 'sweep', label: 'Low sweep 165 Hz' },
  { value: 'pulse', label: 'Pulse' },
  { value: 'tone', label: 'Tone 300 Hz' },
  { value: 'custom', label: 'Custom' },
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
