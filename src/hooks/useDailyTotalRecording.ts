import { useEffect } from 'react';

import { useDatabase } from '../context/DatabaseContext';
import { saveDailyTotal } from '../domain/growth/dailyTotals';
import { getUsedBytes } from '../domain/storage/storageSnapshot';
import { useAppSelector } from '../store/hooks';
import { createErrorHandler } from '../utils/errors';

/** Stores each measurement of a volume's used space as its total for today. */
export function useDailyTotalRecording(): void {
  const database = useDatabase();
  const diskSpaceByRootPath = useAppSelector((state) => state.storageStatus.diskSpaceByRootPath);
  useEffect(() => {
    for (const [rootPath, diskSpace] of Object.entries(diskSpaceByRootPath)) {
      if (diskSpace) {
        saveDailyTotal(database, rootPath, getUsedBytes(diskSpace)).catch(
          createErrorHandler('saveDailyTotal'),
        );
      }
    }
  }, [database, diskSpaceByRootPath]);
}
