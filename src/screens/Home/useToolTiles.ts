import type { Appearance } from '../../components/storage/categoryAppearance';
import { useDiskSpace } from '../../context/VolumeContext';
import { useAppSelector } from '../../store/hooks';
import { formatBytes, formatCount } from '../../utils/formatNumber';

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

  return [
    {
      route: 'Storage',
      title: 'Storage',
      icon: 'chart-donut',
      accent: 'blue',
      detail: diskSpace ? `${formatBytes(diskSpace.freeBytes)} free` : 'See what fills it',
    },
    {
      route: 'JunkScan',
      title: 'Junk scan',
      icon: 'broom',
      accent: 'green',
      detail: lastCleanup ? `Last freed ${formatBytes(lastCleanup.freedBytes)}` : 'Clear leftovers',
    },
    {
      route: 'Files',
      title: 'Files',
      icon: 'folder-outline',
      accent: 'amber',
      detail: 'Browse and manage',
    },
    {
      route: 'Compressor',
      title: 'Compressor',
      icon: 'arrow-collapse',
      accent: 'purple',
      detail: 'Shrink your media',
    },
    {
      route: 'Apps',
      title: 'Apps',
      icon: 'view-grid-outline',
      accent: 'orange',
      detail: 'Sizes and last use',
    },
    {
      route: 'DeviceInfo',
      title: 'Device info',
      icon: 'cellphone-information',
      accent: 'teal',
      detail: 'Specs and battery',
    },
    {
      route: 'PhoneTests',
      title: 'Phone tests',
      icon: 'cellphone-check',
      accent: 'green',
      detail: 'Check the hardware',
    },
    {
      route: 'Reports',
      title: 'Test report',
      icon: 'clipboard-text-outline',
      accent: 'blue',
      detail: reportCount > 0 ? formatCount(reportCount, 'report') : 'No reports yet',
    },
    {
      route: 'Speaker',
      title: 'Speaker',
      icon: 'volume-high',
      accent: 'pink',
      detail: 'Push water out',
    },
    {
      route: 'Notifications',
      title: 'Notifications',
      icon: 'bell-outline',
      accent: 'red',
      detail: 'Dismiss and mute',
    },
  ];
}
