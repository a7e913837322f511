import { plural, t } from '@lingui/core/macro';

import type { Appearance } from '../../components/storage/categoryAppearance';
import { useDiskSpace } from '../../context/VolumeContext';
import { useAppSelector } from '../../store/hooks';
import { formatBytes } from '../../utils/formatNumber';

interface ToolTile extends Appearance {
  route:
    | 'Storage'
    | 'JunkScan'
    | 'Files'
    | 'Compressor'
    | 'Apps'
    | 'DeviceInfo'
    | 'PhoneTests'
    | 'Reports'
    | 'Speaker'
    | 'Notifications';
  detail: string;
}

export function useToolTiles(): ToolTile[] {
  const diskSpace = useDiskSpace();
  const lastCleanup = useAppSelector((state) =>
    state.cleanupLog.entries.find((log) => log.tool === 'junkScan'),
  );
  const reportCount = useAppSelector((state) => state.testSessions.sessions.length);
  const freeSize = formatBytes(diskSpace?.freeBytes ?? 0);
  const freedSize = formatBytes(lastCleanup?.freedBytes ?? 0);

  return [
    {
      route: 'Storage',
      title: t({ message: 'Storage', context: 'narrow tile' }),
      icon: 'chart-donut',
      accent: 'blue',
      detail: diskSpace ? t`${freeSize} free` : t`See what fills it`,
    },
    {
      route: 'JunkScan',
      title: t`Junk scan`,
      icon: 'broom',
      accent: 'green',
      detail: lastCleanup ? t`Last freed ${freedSize}` : t`Clear leftovers`,
    },
    {
      route: 'Files',
      title: t`Files`,
      icon: 'folder-outline',
      accent: 'amber',
      detail: t`Browse and manage`,
    },
    {
      route: 'Compressor',
      title: t`Compressor`,
      icon: 'arrow-collapse',
      accent: 'purple',
      detail: t`Shrink your media`,
    },
    {
      route: 'Apps',
      title: t`Apps`,
      icon: 'view-grid-outline',
      accent: 'orange',
      detail: t`Sizes and last use`,
    },
    {
      route: 'DeviceInfo',
      title: t`Device info`,
      icon: 'cellphone-information',
      accent: 'teal',
      detail: t`Specs and battery`,
    },
    {
      route: 'PhoneTests',
      title: t`Phone tests`,
      icon: 'cellphone-check',
      accent: 'green',
      detail: t`Check the hardware`,
    },
    {
      route: 'Reports',
      title: t`Test report`,
      icon: 'clipboard-text-outline',
      accent: 'blue',
      detail:
        reportCount > 0
          ? plural(reportCount, { one: '# report', other: '# reports' })
          : t`No reports yet`,
    },
    {
      route: 'Speaker',
      title: t`Speaker`,
      icon: 'volume-high',
      accent: 'pink',
      detail: t`Push water out`,
    },
    {
      route: 'Notifications',
      title: t`Notifications`,
      icon: 'bell-outline',
      accent: 'red',
      detail: t`Dismiss and mute`,
    },
  ];
}
