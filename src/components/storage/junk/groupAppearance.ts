import { t } from '@lingui/core/macro';

import type { JunkGroup } from '../../../domain/junk/junkItem';
import type { Appearance } from '../categoryAppearance';

type GroupAppearance = Appearance & { description: string };

export function getGroupAppearance(group: JunkGroup): GroupAppearance {
  const appearances: Record<JunkGroup, GroupAppearance> = {
    temp: {
      title: t`Temp files`,
      description: t`Left in cache folders`,
      icon: 'timer-sand',
      accent: 'blue',
    },
    emptyDir: {
      title: t`Empty folders`,
      description: t`With nothing inside`,
      icon: 'folder-open-outline',
      accent: 'amber',
    },
    thumb: {
      title: t`Leftover thumbnails`,
      description: t`Old gallery previews`,
      icon: 'image-size-select-large',
      accent: 'purple',
    },
    apk: {
      title: t`Obsolete APKs`,
      description: t`Of apps you already have`,
      icon: 'android',
      accent: 'green',
    },
    log: {
      title: t`Log files`,
      description: t`Technical notes from apps`,
      icon: 'text-box-outline',
      accent: 'orange',
    },
  };
  return appearances[group];
}
