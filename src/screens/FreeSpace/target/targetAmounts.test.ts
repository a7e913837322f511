import { listTargetOptions, parseTargetBytes } from './targetAmounts';
import { GB } from '../../../utils/units';

describe('parseTargetBytes', () => {
  it.each(['12.5', '12,5', ' 12.50 GB '])('reads "%s"', (text) => {
    expect(parseTargetBytes(text, 64 * GB)).toBe(12.5 * GB);
  });

  it.each(['', '.', '0', '0.09', '-5', '65', '1e1', '1.2.3', 'ten'])('refuses "%s"', (text) => {
    expect(parseTargetBytes(text, 64 * GB)).toBeNull();
  });
});

describe('listTargetOptions', () => {
  const diskSpace = { totalBytes: 32 * GB, freeBytes: 6 * GB };

  it('offers only amounts between the free and the total space', () => {
    expect(listTargetOptions(diskSpace)).toEqual([10 * GB, 20 * GB]);
  });

  it('keeps a target that has been reached', () => {
    expect(listTargetOptions(diskSpace, 5 * GB)).toEqual([5 * GB, 10 * GB, 20 * GB]);
  });
});
