import { t } from '@lingui/core/macro';

import type { TransferProgress } from '../../domain/operations/transferProgress';
import { describeEstimate } from '../../i18n/describeTransfer';
import { formatBytes, formatInteger } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { LoadingState } from '../LoadingState';
import { ProgressBar } from '../ProgressBar';
import { OperationDialog, type OperationProps } from './ProgressDialog';

interface Props extends OperationProps {
  /** Null while the files are being counted. */
  progress: TransferProgress | null;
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

/** A running copy or move with its bytes, speed and time left. */
export function TransferProgressDialog({ progress, ...dialogProps }: Props) {
  return (
    <OperationDialog {...dialogProps}>
      {progress ? (
        <TransferFigures title={dialogProps.title} progress={progress} />
      ) : (
        <LoadingState label={t`Counting files…`} />
      )}
    </OperationDialog>
  );
}
