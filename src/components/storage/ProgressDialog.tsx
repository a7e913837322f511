import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';

import { useScreenAwake } from '../../hooks/useScreenAwake';
import { formatBytes, formatInteger } from '../../utils/formatNumber';
import { AppDialog } from '../AppDialog';
import type { PillButtonProps } from '../PillButton';
import { ProgressBar } from '../ProgressBar';

export interface OperationProps {
  title: string;
  /** Those of the confirmation. They stay, disabled, so that a repeated tap cannot hit Cancel. */
  actions?: PillButtonProps[];
  onCancel: () => void;
}

/** The frame of a running operation. It keeps the screen on, and only its Cancel button closes it. */
export function OperationDialog({
  actions = [],
  ...dialogProps
}: PropsWithChildren<OperationProps & { message?: string }>) {
  useScreenAwake();
  return (
    <AppDialog
      {...dialogProps}
      actions={actions.map((action) => ({ ...action, disabled: true }))}
      isDismissable={false}
    />
  );
}

interface Props extends OperationProps {
  processedCount: number;
  totalCount: number;
  freedBytes?: number;
}

/** A running operation on a number of entries. */
export function ProgressDialog({
  processedCount,
  totalCount,
  freedBytes = 0,
  ...dialogProps
}: Props) {
  const processed = formatInteger(processedCount);
  const total = formatInteger(totalCount);
  const size = formatBytes(freedBytes);
  return (
    <OperationDialog
      {...dialogProps}
      message={
        freedBytes > 0 ? t`${processed} of ${total} · ${size} freed` : t`${processed} of ${total}`
      }
    >
      <ProgressBar label={dialogProps.title} fraction={processedCount / totalCount} />
    </OperationDialog>
  );
}
