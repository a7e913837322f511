import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVolume } from '../../context/VolumeContext';
import { type JunkScanProgress, type JunkScanResult, scanJunk } from '../../domain/junk/scanJunk';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useIndexStore } from '../../hooks/useStorageIndex';
import { useAppSelector } from '../../store/hooks';
import { reportError } from '../../utils/errors';

type JunkScanState =
  | { status: 'idle' }
  | { status: 'scanning'; progress: JunkScanProgress }
  | { status: 'reviewing'; scanResult: JunkScanResult }
  | { status: 'cleaned'; deletionResult: DeletionResult }
  | { status: 'failed' };

export function useJunkScan() {
  const { installedApps } = useServices();
  const { rootPath } = useVolume();
  const indexStore = useIndexStore();
  const excludedPaths = useAppSelector((state) => state.settings.excludedPaths);
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<JunkScanState>({ status: 'idle' });

  function showProgress(progress: JunkScanProgress): void {
    setState({ status: 'scanning', progress });
  }

  function startScan(): void {
    runTask(async (signal) => {
      showProgress({ fraction: 0, currentPath: rootPath, junkBytes: 0 });
      try {
        const options = { excludedPaths, signal, onProgress: showProgress };
        const scanResult = await scanJunk(indexStore, installedApps, options);
        setState({ status: 'reviewing', scanResult });
      } catch (error) {
        reportError('scanJunk', error);
        setState({ status: 'failed' });
      }
    });
  }

  function finishCleanup(deletionResult: DeletionResult): void {
    setState({ status: 'cleaned', deletionResult });
  }

  return { state, startScan, cancelScan: abortTask, finishCleanup };
}
