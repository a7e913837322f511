import type { ListRowProps } from '../../components/ListRow';

/** Covers every permission in the manifest, under the names that Android's Settings uses. */
export const PERMISSION_PURPOSES: ListRowProps[] = [
  {
    icon: 'folder-key-outline',
    accent: 'amber',
    title: 'All files access',
    description: 'To measure your storage, find junk and manage files.',
  },
  {
    icon: 'image-multiple-outline',
    accent: 'purple',
    title: 'Photos, videos and audio',
    description: 'To work with your media if you allow media only.',
  },
  {
    icon: 'image-marker-outline',
    accent: 'purple',
    title: 'Media location',
    description: 'To keep the place where a photo or video was taken when you compress it.',
  },
  {
    icon: 'view-grid-outline',
    accent: 'orange',
    title: 'Installed apps',
    description: 'To list your apps and spot installers you no longer need.',
  },
  {
    icon: 'chart-timeline-variant',
    accent: 'orange',
    title: 'Usage access',
    description: "To show each app's size and when you last used it.",
  },
  {
    icon: 'delete-outline',
    accent: 'orange',
    title: 'Uninstall requests',
    description: "To open Android's uninstall dialog for an app you choose.",
  },
  {
    icon: 'bell-outline',
    accent: 'red',
    title: 'Notification access',
    description: 'To list, dismiss and mute notifications and keep their history.',
  },
  {
    icon: 'camera-outline',
    accent: 'teal',
    title: 'Camera',
    description: 'To test the cameras and the flashlight.',
  },
  {
    icon: 'microphone-outline',
    accent: 'teal',
    title: 'Microphone',
    description: 'To record and play back a few seconds in the microphone test.',
  },
  {
    icon: 'crosshairs-gps',
    accent: 'teal',
    title: 'Location',
    description: 'To check that the phone gets a GPS fix.',
  },
  {
    icon: 'bluetooth',
    accent: 'teal',
    title: 'Nearby devices and Wi-Fi',
    description: 'To check that Bluetooth and Wi-Fi are on in their tests.',
  },
  {
    icon: 'volume-vibrate',
    accent: 'pink',
    title: 'Audio settings and vibration',
    description: 'To set the speaker volume and test the earpiece and vibration.',
  },
];
