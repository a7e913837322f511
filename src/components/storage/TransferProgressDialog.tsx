import { t } from '@lingui/core/macro';

import type { TransferProgress } from '../../domain/operations/transferProgress';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { describeEstimate } from '../../i18n/describeTransfer';
import { formatBytes, formatInteger } from '../../utils/formatNumber';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { LoadingState } from '../LoadingState';
import type { PillButtonProps } from '../PillButton';
import { ProgressBar } from '../ProgressBar';

interface Props {
  title: string;
  /** Null while the files are being counted. */
  progress: TransferProgress | null;
  /** Those of the confirmation. They stay, disabled, so that a repeated tap cannot hit Cancel. */
  actions?: PillButtonProps[];
  onCancel: () => void;
}

function TransferFigures({ title, progress }: { title: string; progress: TransferProgress }) {
  const { processedCount, fileCount, transferredBytes, totalBytes } = progress;
  const transferredSize = formatBytes(transferredBytes);
  const totalSize = formatBytes(totalBytes);
  const position = formatInteger(Math.min(processedCount + 1, fileCount));
  const total = formatInteger(fileCount);
  return (
    <>
      <AppText variant="heading">{t`${transferredSize} of ${totalSize}`}</AppText>
      <ProgressBar label={title} fraction={totalBytes > 0 ? transferredBytes / totalBytes : 0} />
      <AppText color="secondaryText">{describeEstimate(progress)}</AppText>
      <AppText variant="detail" color="secondaryText">
        {t`File ${position} of ${total}. Keep Sparebyte open.`}
      </AppText>
    </>
  );
}

/** A running copy or move with its bytes, speed and time left. Only its Cancel button stops it. */
export function TransferProgressDialog({ title, progress, actions = [], onCancel }: Props) {
  useScreenAwake();
  return (
    <AppDialog
      title={title}
      actions={actions.map((action) => ({ ...action, disabled: true }))}
      onCancel={onCancel}
      isDismissable={false}
    >
      {progress ? (
        <TransferFigures title={title} progress={progress} />
      ) : (
        <LoadingState label={t`Counting files…`} />
      )}
    </AppDialog>
  );
}
