import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ListRowProps } from '../../components/ListRow';

interface PermissionPurpose extends Pick<ListRowProps, 'icon' | 'accent'> {
  title: MessageDescriptor;
  description: MessageDescriptor;
}

/** Covers every permission in the manifest, under the names that Android's Settings uses. */
export const PERMISSION_PURPOSES: PermissionPurpose[] = [
  {
    icon: 'folder-key-outline',
    accent: 'amber',
    title: msg`All files access`,
    description: msg`To measure your storage, find junk and manage files.`,
  },
  {
    icon: 'image-multiple-outline',
    accent: 'purple',
    title: msg`Photos, videos and audio`,
    description: msg`To work with your media if you allow media only.`,
  },
  {
    icon: 'image-marker-outline',
    accent: 'purple',
    title: msg`Media location`,
    description: msg`To keep the place where a photo or video was taken when you compress, copy or move it.`,
  },
  {
    icon: 'view-grid-outline',
    accent: 'orange',
    title: msg`Installed apps`,
    description: msg`To list your apps and spot installers you no longer need.`,
  },
  {
    icon: 'chart-timeline-variant',
    accent: 'orange',
    title: msg`Usage access`,
    description: msg`To show each app's size and when you last used it.`,
  },
  {
    icon: 'delete-outline',
    accent: 'orange',
    title: msg`Uninstall requests`,
    description: msg`To open Android's uninstall dialog for an app you choose.`,
  },
  {
    icon: 'bell-outline',
    accent: 'red',
    title: msg`Notification access`,
    description: msg`To list, dismiss and mute notifications and keep their history.`,
  },
  {
    icon: 'camera-outline',
    accent: 'teal',
    title: msg`Camera`,
    description: msg`To test the cameras and the flashlight.`,
  },
  {
    icon: 'microphone-outline',
    accent: 'teal',
    title: msg`Microphone`,
    description: msg`To record and play back a few seconds in the microphone test.`,
  },
  {
    icon: 'crosshairs-gps',
    accent: 'teal',
    title: msg`Location`,
    description: msg`To check that the phone gets a GPS fix.`,
  },
  {
    icon: 'bluetooth',
    accent: 'teal',
    title: msg`Nearby devices and Wi-Fi`,
    description: msg`To check that Bluetooth and Wi-Fi are on in their tests.`,
  },
  {
    icon: 'volume-vibrate',
    accent: 'pink',
    title: msg`Audio settings and vibration`,
    description: msg`To set the speaker volume and test the earpiece and vibration.`,
  },
];
