import type { Appearance } from '../../components/storage/categoryAppearance';
import type { JunkGroup } from '../../domain/junk/junkItem';

export const GROUP_APPEARANCE: Record<JunkGroup, Appearance & { description: string }> = {
  temp: {
    title: 'Temp files',
    description: 'Left in cache folders',
    icon: 'timer-sand',
    accent: 'blue',
  },
  emptyDir: {
    title: 'Empty folders',
    description: 'With nothing inside',
    icon: 'folder-open-outline',
    accent: 'amber',
  },
  thumb: {
    title: 'Leftover thumbnails',
    description: 'Old gallery previews',
    icon: 'image-size-select-large',
    accent: 'purple',
  },
  apk: {
    title: 'Obsolete APKs',
    description: 'Of apps you already have',
    icon: 'android',
    accent: 'green',
  },
  log: {
    title: 'Log files',
    description: 'Technical notes from apps',
    icon: 'text-box-outline',
    accent: 'orange',
  },
};
