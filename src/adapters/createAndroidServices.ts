import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCameraAdapter } from './cameraAdapter';
import { createDatabaseAdapter } from './databaseAdapter';
import { createDeviceInfoAdapter } from './deviceInfoAdapter';
import { createFileSystemAdapter } from './fileSystemAdapter';
import { createHardwareAdapter } from './hardwareAdapter';
import { createInstalledAppsAdapter } from './installedAppsAdapter';
import { createLifecycleAdapter } from './lifecycleAdapter';
import { createLocalizationAdapter } from './localizationAdapter';
import { createMediaCodecAdapter } from './mediaCodecAdapter';
import { createMediaFilesAdapter } from './mediaFilesAdapter';
import { createMediaLibraryAdapter } from './mediaLibraryAdapter';
import { createMediaPreviewAdapter } from './mediaPreviewAdapter';
import { createMicrophoneAdapter } from './microphoneAdapter';
import { createNotificationsAdapter } from './notificationsAdapter';
import { createPermissionsAdapter } from './permissionsAdapter';
import { createPhotoPixelsAdapter } from './photoPixelsAdapter';
import { createSensorsAdapter } from './sensorsAdapter';
import { createSharingAdapter } from './sharingAdapter';
import { createSpeakerAdapter } from './speakerAdapter';
import { createViewCaptureAdapter } from './viewCaptureAdapter';
import type { Services } from '../ports/services';

export function createAndroidServices(): Services {
  return {
    camera: createCameraAdapter(),
    database: createDatabaseAdapter(),
    deviceInfo: createDeviceInfoAdapter(),
    fileSystem: createFileSystemAdapter(),
    hardware: createHardwareAdapter(),
    installedApps: createInstalledAppsAdapter(),
    keyValueStorage: AsyncStorage,
    lifecycle: createLifecycleAdapter(),
    localization: createLocalizationAdapter(),
    mediaCodec: createMediaCodecAdapter(),
    mediaFiles: createMediaFilesAdapter(),
    mediaLibrary: createMediaLibraryAdapter(),
    mediaPreview: createMediaPreviewAdapter(),
    microphone: createMicrophoneAdapter(),
    notifications: createNotificationsAdapter(),
    permissions: createPermissionsAdapter(),
    photoPixels: createPhotoPixelsAdapter(),
    sensors: createSensorsAdapter(),
    sharing: createSharingAdapter(),
    speaker: createSpeakerAdapter(),
    viewCapture: createViewCaptureAdapter(),
  };
}
