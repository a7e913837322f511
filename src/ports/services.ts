import type { CameraPort } from './camera';
import type { DatabasePort } from './database';
import type { DeviceInfoPort } from './deviceInfo';
import type { FileSystemPort } from './fileSystem';
import type { HardwarePort } from './hardware';
import type { InstalledAppsPort } from './installedApps';
import type { KeyValueStoragePort } from './keyValueStorage';
import type { LifecyclePort } from './lifecycle';
import type { LocalizationPort } from './localization';
import type { MediaCodecPort } from './mediaCodec';
import type { MediaFilesPort } from './mediaFiles';
import type { MediaLibraryPort } from './mediaLibrary';
import type { MediaPreviewPort } from './mediaPreview';
import type { MicrophonePort } from './microphone';
import type { NotificationPort } from './notifications';
import type { PermissionsPort } from './permissions';
import type { PhotoPixelsPort } from './photoPixels';
import type { SensorPort } from './sensors';
import type { SharingPort } from './sharing';
import type { SpeakerPort } from './speaker';
import type { ViewCapturePort } from './viewCapture';

/** All device capabilities. An entry point hands one implementation to `App`. */
export interface Services {
  camera: CameraPort;
  database: DatabasePort;
  deviceInfo: DeviceInfoPort;
  fileSystem: FileSystemPort;
  hardware: HardwarePort;
  installedApps: InstalledAppsPort;
  keyValueStorage: KeyValueStoragePort;
  lifecycle: LifecyclePort;
  localization: LocalizationPort;
  mediaCodec: MediaCodecPort;
  mediaFiles: MediaFilesPort;
  mediaLibrary: MediaLibraryPort;
  mediaPreview: MediaPreviewPort;
  microphone: MicrophonePort;
  notifications: NotificationPort;
  permissions: PermissionsPort;
  photoPixels: PhotoPixelsPort;
  sensors: SensorPort;
  sharing: SharingPort;
  speaker: SpeakerPort;
  viewCapture: ViewCapturePort;
}
