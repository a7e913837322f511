import { createCodedError } from './codedError';
import { createFakeEvent } from './fakeEvent';
import { CARD_ROOT_PATH, ROOT_PATH } from './fileTree';
import { findVolume } from '../../src/domain/storage/volumes';
import type { DiskSpace, Volume } from '../../src/ports/fileSystem';
import { GB } from '../../src/utils/units';

const FAT_TIME_RESOLUTION_MS = 2000;

export const CARD_VOLUME: Volume = { rootPath: CARD_ROOT_PATH, kind: 'sdCard', label: 'SD card' };

/** The volume functions of `FileSystemPort` for one card slot, which starts empty. */
export function createFakeCardSlot(cardVolume: Volume) {
  const volumeEvent = createFakeEvent<void>();
  let volumes: Volume[] = [];

  function setVolumes(nextVolumes: Volume[]): void {
    volumes = nextVolumes;
    volumeEvent.emit();
  }

  return {
    listRemovableVolumes: async () => volumes,
    addVolumeListener: volumeEvent.addListener,
    mountCard: (overrides?: Partial<Volume>) => setVolumes([{ ...cardVolume, ...overrides }]),
    /** The card keeps its content for the next `mountCard`. */
    removeCard: () => setVolumes([]),
    /** Throws, as a FUSE mount without its device does, for a path on a removed card. */
    assertMounted(path: string): void {
      if (volumes.length === 0 && findVolume([cardVolume], path)) {
        throw createCodedError('EIO', path);
      }
    },
  };
}

/** The internal volume and a FAT32 card of the in-memory file system. `card` steers its faults. */
export function createFakeVolumes(internalSpace: DiskSpace) {
  const { assertMounted, ...cardSlot } = createFakeCardSlot(CARD_VOLUME);
  const internalVolume: Volume = { rootPath: ROOT_PATH, kind: 'internal' };
  const internal = { diskSpace: { ...internalSpace } };
  const card = {
    diskSpace: { totalBytes: 64 * GB, freeBytes: 60 * GB },
    rejectsWrites: false,
    corruptsWrites: false,
    ignoresModifiedTime: false,
  };

  const isOnCard = (path: string) => path.startsWith(CARD_ROOT_PATH);
  const findDiskSpace = (path: string) => (isOnCard(path) ? card : internal).diskSpace;

  const rules = {
    assertMounted,
    isOnCard,
    addFreeBytes(path: string, sizeBytes: number): void {
      findDiskSpace(path).freeBytes += sizeBytes;
    },
    assertWritable(path: string): void {
      if (isOnCard(path) && card.rejectsWrites) {
        throw createCodedError('EROFS', path);
      }
    },
    assertRangeFits(path: string, offsetBytes: number, lengthBytes: number): void {
      if (isOnCard(path) && offsetBytes + lengthBytes >= 2 ** 32) {
        throw createCodedError('EFBIG', path);
      }
      if (lengthBytes > findDiskSpace(path).freeBytes) {
        throw createCodedError('ENOSPC', path);
      }
    },
    /** Returns the time that the volume stores when `modifiedMs` is set. */
    getStoredTime(path: string, modifiedMs: number): number {
      if (!isOnCard(path)) {
        return modifiedMs;
      }
      return card.ignoresModifiedTime
        ? Date.now()
        : modifiedMs - (modifiedMs % FAT_TIME_RESOLUTION_MS);
    },
  };

  return {
    ...cardSlot,
    card,
    rules,
    internalVolume,
    async getDiskSpace({ rootPath }: Volume = internalVolume): Promise<DiskSpace> {
      assertMounted(rootPath);
      return { ...findDiskSpace(rootPath) };
    },
  };
}
