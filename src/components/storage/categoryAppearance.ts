import type { AccentName } from '../../theme/themes';
import type { StorageCategory } from '../../utils/fileCategories';
import type { IconName } from '../Icon';

export interface Appearance {
  title: string;
  icon: IconName;
  accent: AccentName;
}

export const CATEGORY_APPEARANCE: Record<StorageCategory, Appearance> = {
  images: { title: 'Images', icon: 'image-outline', accent: 'blue' },
  videos: { title: 'Videos', icon: 'video-outline', accent: 'purple' },
  audio: { title: 'Audio', icon: 'music-note-outline', accent: 'pink' },
  documents: { title: 'Documents', icon: 'file-document-outline', accent: 'orange' },
  apks: { title: 'APKs', icon: 'android', accent: 'green' },
  archives: { title: 'Archives', icon: 'zip-box-outline', accent: 'amber' },
  other: { title: 'Other', icon: 'file-outline', accent: 'teal' },
  system: { title: 'System/apps', icon: 'cellphone-cog', accent: 'gray' },
};
