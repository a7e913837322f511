import { msg, t } from '@lingui/core/macro';
import { type PropsWithChildren, useState } from 'react';

import { ProgressDialog } from './ProgressDialog';
import { TransferProgressDialog } from './TransferProgressDialog';
import type { CleanupOptions, CleanupProgress } from '../../domain/operations/cleanupProgress';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch } from '../../store/hooks';
import { AppDialog } from '../AppDialog';
import type { PillButtonProps } from '../PillButton';

const PHASE_TITLES = {
  deleting: msg`Deleting…`,
  trashing: msg`Moving to Trash…`,
  removing: msg`Running your plan…`,
  purging: msg`Emptying Trash…`,
  moving: msg`Moving…`,
  uninstalling: msg`Uninstalling apps…`,
};

export interface CleanupAction<Result> extends Pick<PillButtonProps, 'label' | 'variant'> {
  createThunk: (options: CleanupOptions) => AppThunk<Promise<Result>>;
}

export interface CleanupCallbacks<Result> {
  /** Called if the user declines. Nothing has changed. */
  onCancel: () => void;
  /** Called after a confirmed cleanup, also one that was cancelled midway. */
  onFinished: (result: Result) => void;
}

interface Props<Result> extends PropsWithChildren, CleanupCallbacks<Result> {
  title: string;
  actions: CleanupAction<Result>[];
  cancelLabel?: string;
}

/** Every tool's confirmation. It runs the chosen action once, and shows its progress with Cancel. */
export function CleanupDialog<Result>({ actions, onFinished, ...dialogProps }: Props<Result>) {
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const [progress, setProgress] = useState<CleanupProgress | null>(null);

  const buttons = actions.map(({ label, variant, createThunk }) => ({
    label,
    variant,
    onPress: () => {
      runTask(async (signal) => {
        onFinished(await dispatch(createThunk({ signal, onProgress: setProgress })));
      });
    },
  }));

  if (!progress) {
    return <AppDialog {...dialogProps} actions={buttons} />;
  }
  const title = t(PHASE_TITLES[progress.phase]);
  const progressProps = { title, actions: buttons, onCancel: abortTask };
  return progress.phase === 'moving' ? (
    <TransferProgressDialog {...progressProps} progress={progress.transfer} />
  ) : (
    <ProgressDialog {...progressProps} {...progress} />
  );
}
