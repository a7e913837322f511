import { filesModule, type NativeVolume } from '../../modules/sparebyte/src/FilesModule';
import type { Volume } from '../ports/fileSystem';
import { createErrorHandler } from '../utils/errors';
import { getBaseName } from '../utils/paths';

const MEDIA_MOUNTED = 'mounted';
const MEDIA_MOUNTED_READ_ONLY = 'mounted_ro';
/** Android mounts a USB drive only here, unless the vendor also exposes it below /storage. */
const USB_MOUNT_PREFIX = '/mnt/media_rw/';

type MountedVolume = NativeVolume & { rootPath: string };

function isMounted(volume: NativeVolume): volume is MountedVolume {
  return (
    volume.rootPath !== null && [MEDIA_MOUNTED, MEDIA_MOUNTED_READ_ONLY].includes(volume.state)
  );
}

/** Android has no public call that tells a card from a drive. */
function getVolumeKind({ rootPath, description }: MountedVolume): Volume['kind'] {
  return rootPath.startsWith(USB_MOUNT_PREFIX) || /usb/i.test(description) ? 'usbDrive' : 'sdCard';
}

/** `rootPath` is a FUSE mount. The device itself is mounted elsewhere under the same base name. */
function isFatVolume(mountTable: string, rootPath: string): boolean {
  return mountTable.includes(`/${getBaseName(rootPath)} vfat `);
}

export async function listRemovableVolumes(): Promise<Volume[]> {
  // Both run on Expo's serial queue, so overlapping listings resolve in the order of their calls.
  const [nativeVolumes, mountTable] = await Promise.all([
    filesModule.listVolumes(),
    filesModule.readMountTable().catch(createErrorHandler('readMountTable', '')),
  ]);
  const volumes = nativeVolumes.filter(isMounted).filter((volume) => !volume.isPrimary);
  return volumes.map((volume) => {
    const { rootPath, description, state } = volume;
    const isAmbiguous = volumes.some(
      (other) => other !== volume && other.description === description,
    );
    return {
      rootPath,
      kind: getVolumeKind(volume),
      label: isAmbiguous ? `${description} (${getBaseName(rootPath)})` : description,
      isReadOnly: state === MEDIA_MOUNTED_READ_ONLY,
      isFat: isFatVolume(mountTable, rootPath),
    };
  });
}
