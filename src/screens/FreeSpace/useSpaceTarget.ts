import { useState } from 'react';

import { useDiskSpace } from '../../context/VolumeContext';

export interface SpaceTarget {
  targetBytes: number | null;
  /** The measured gain in free space since the screen opened, so uninstalls count too. */
  freedBytes: number;
  remainingBytes: number;
  /** Choosing the current target again clears it. */
  toggleTarget: (targetBytes: number) => void;
}

export function useSpaceTarget(): SpaceTarget {
  const freeBytes = useDiskSpace()?.freeBytes;
  const [initialFreeBytes] = useState(freeBytes);
  const [targetBytes, setTargetBytes] = useState<number | null>(null);
  const isMeasured = freeBytes !== undefined && initialFreeBytes !== undefined;
  const freedBytes = isMeasured ? Math.max(0, freeBytes - initialFreeBytes) : 0;

  return {
    targetBytes,
    freedBytes,
    remainingBytes: Math.max(0, (targetBytes ?? 0) - freedBytes),
    toggleTarget: (nextBytes) => setTargetBytes(nextBytes === targetBytes ? null : nextBytes),
  };
}
