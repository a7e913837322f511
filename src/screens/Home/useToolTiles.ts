import type { Appearance } from '../../components/categoryAppearance';
import { useAppSelector } from '../../store/hooks';
import { formatBytes } from '../../utils/formatNumber';

interface ToolTile extends Appearance {
  route: 'Storage' | 'JunkScan';
  detail: string;
}

export function useToolTiles(): ToolTile[] {
  const diskSpace = useAppSelector((state) => state.storageStatus.diskSpace);
  const lastCleanup = useAppSelector((state) => state.cleanupLog.entries.at(0));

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
  ];
}
