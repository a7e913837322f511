import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updateSettings } from '../../../store/settingsSlice';

interface SpaceTarget {
  /** The free space that the user needs. */
  targetBytes: number | undefined;
  /** What Sparebyte's own cleanups have freed on internal storage since the target was set. */
  freedBytes: number;
  setTarget: (targetBytes: number | undefined) => void;
}

export function useSpaceTarget(): SpaceTarget {
  const dispatch = useAppDispatch();
  const target = useAppSelector((state) => state.settings.spaceTarget);
  const cleanups = useAppSelector((state) => state.cleanupLog.entries);
  return {
    targetBytes: target?.freeBytes,
    freedBytes: cleanups
      .filter((cleanup) => target && cleanup.at >= target.setAt)
      .reduce(
        (total, { freedBytes, cardFreedBytes = 0 }) => total + freedBytes - cardFreedBytes,
        0,
      ),
    setTarget(freeBytes) {
      const setAt = new Date().toISOString();
      dispatch(updateSettings({ spaceTarget: freeBytes ? { freeBytes, setAt } : undefined }));
    },
  };
}
