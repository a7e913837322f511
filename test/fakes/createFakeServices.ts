import { createFakeCamera } from './fakeCamera';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeHardware } from './fakeHardware';
import { createFakeInstalledApps } from './fakeInstalledApps';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeLocalization } from './fakeLocalization';
import { createFakeMediaCodec } from './fakeMediaCodec';
import { createFakeMediaFiles } from './fakeMediaFiles';
import { createFakeMediaLibrary } from './fakeMediaLibrary';
import { createFakeMediaPreview } from './fakeMediaPreview';
import { createFakeMicrophone } from './fakeMicrophone';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotoPixels } from './fakePhotoPixels';
import { createFakeSensors } from './fakeSensors';
import { createFakeSharing } from './fakeSharing';
import { createFakeSpeaker } from './fakeSpeaker';
import { createFakeViewCapture } from './fakeViewCapture';
import type { Services } from '../../src/ports/services';

/** A working phone with every permission granted and nothing stored on it. */
export function createFakeServices() {
  return {
    camera: createFakeCamera(),
    database: createFakeDatabase(),
    deviceInfo: createFakeDeviceInfo(),
    fileSystem: createFakeFileSystem(),
    hardware: createFakeHardware(),
    installedApps: createFakeInstalledApps(),
    keyValueStorage: createFakeKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
    localization: createFakeLocalization(),
    mediaCodec: createFakeMediaCodec(),
    mediaFiles: createFakeMediaFiles(),
    mediaLibrary: createFakeMediaLibrary(),
    mediaPreview: createFakeMediaPreview(),
    microphone: createFakeMicrophone(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    photoPixels: createFakePhotoPixels(),
    sensors: createFakeSensors(),
    sharing: createFakeSharing(),
    speaker: createFakeSpeaker(),
    viewCapture: createFakeViewCapture(),
  } satisfies Services;
}
