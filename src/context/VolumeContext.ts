import { createRequiredContext } from './createRequiredContext';
import { findDefaultCard } from '../domain/operations/moveToCard';
import type { DiskSpace, Volume } from '../ports/fileSystem';
import { useAppSelector } from '../store/hooks';

/** The volume that the surrounding tool shows. */
export const [VolumeProvider, useVolume] = createRequiredContext<Volume>('VolumeProvider');

/** The mounted volumes, with the internal one first. */
export function useVolumes(): Volume[] {
  return useAppSelector((state) => state.storageStatus.volumes);
}

/** The target of "Move to SD card". Undefined without a card, and in a tool that shows one. */
export function useTargetCard(): Volume | undefined {
  const volumes = useVolumes();
  return useVolume().kind === 'internal' ? findDefaultCard(volumes) : undefined;
}

/** The figures of `volume`, by default that of `useVolume`. Null until they have been read. */
export function useDiskSpace(volume?: Volume): DiskSpace | null {
  const defaultVolume = useVolume();
  const { rootPath } = volume ?? defaultVolume;
  return useAppSelector((state) => state.storageStatus.diskSpaceByRootPath[rootPath] ?? null);
}
