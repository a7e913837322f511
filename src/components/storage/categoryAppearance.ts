import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { AccentName } from '../../theme/themes';
import type { StorageCategory } from '../../utils/fileCategories';
import type { IconName } from '../Icon';

export interface Appearance {
  title: string;
  icon: IconName;
  accent: AccentName;
}

export const CATEGORY_APPEARANCE: Record<StorageCategory, Omit<Appearance, 'title'>> = {
  images: { icon: 'image-outline', accent: 'blue' },
  videos: { icon: 'video-outline', accent: 'purple' },
  audio: { icon: 'music-note-outline', accent: 'pink' },
  documents: { icon: 'file-document-outline', accent: 'orange' },
  apks: { icon: 'android', accent: 'green' },
  archives: { icon: 'zip-box-outline', accent: 'amber' },
  other: { icon: 'file-outline', accent: 'teal' },
  system: { icon: 'cellphone-cog', accent: 'gray' },
};

const CATEGORY_TITLES: Record<StorageCategory, MessageDescriptor> = {
  images: msg`Images`,
  videos: msg`Videos`,
  audio: msg`Audio`,
  documents: msg`Documents`,
  apks: msg`APKs`,
  archives: msg`Archives`,
  other: msg`Other`,
  system: msg`System/apps`,
};

export function getCategoryTitle(category: StorageCategory): string {
  return t(CATEGORY_TITLES[category]);
}
