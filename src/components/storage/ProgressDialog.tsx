import { t } from '@lingui/core/macro';

import { useScreenAwake } from '../../hooks/useScreenAwake';
import { formatBytes, formatInteger } from '../../utils/formatNumber';
import { AppDialog } from '../AppDialog';
import type { PillButtonProps } from '../PillButton';
import { ProgressBar } from '../ProgressBar';

interface Props {
  title: string;
  processedCount: number;
  totalCount: number;
  freedBytes?: number;
  /** Those of the confirmation. They stay, disabled, so that a repeated tap cannot hit Cancel. */
  actions?: PillButtonProps[];
  onCancel: () => void;
}

/** A running operation on a number of entries. Only its Cancel button stops it. */
export function ProgressDialog({
  title,
  processedCount,
  totalCount,
  freedBytes = 0,
  actions = [],
  onCancel,
}: Props) {
  useScreenAwake();
  const processed = formatInteger(processedCount);
  const total = formatInteger(totalCount);
  const size = formatBytes(freedBytes);
  return (
    <AppDialog
      title={title}
      message={
        freedBytes > 0 ? t`${processed} of ${total} · ${size} freed` : t`${processed} of ${total}`
      }
      actions={actions.map((action) => ({ ...action, disabled: true }))}
      onCancel={onCancel}
      isDismissable={false}
    >
      <ProgressBar label={title} fraction={processedCount / totalCount} />
    </AppDialog>
  );
}
