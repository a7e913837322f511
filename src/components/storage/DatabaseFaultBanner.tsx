import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { DatabaseFault } from '../../domain/database/database';
import { joinSentences } from '../../i18n/formatText';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';

const FAULT_MESSAGES: Record<DatabaseFault, MessageDescriptor> = {
  corrupt: msg`Sparebyte's records of your kept copies are damaged. To start afresh, clear Sparebyte's storage in Android Settings.`,
  locked: msg`Sparebyte's records of your kept copies are in use. Close and reopen Sparebyte.`,
  full: msg`There is no room to record your kept copies. Delete some junk to make room.`,
  newerVersion: msg`A newer version of Sparebyte saved the records of your kept copies. Update Sparebyte.`,
  unavailable: msg`Sparebyte can't open the records of your kept copies. Close and reopen Sparebyte.`,
};

interface Props {
  /** What the fault means for the surrounding screen. */
  title: string;
  onRetry?: () => void;
}

/** Says why the latest access to the database failed. */
export function DatabaseFaultBanner({ title, onRetry }: Props) {
  const fault = useAppSelector((state) => state.storageStatus.databaseFault) ?? 'unavailable';
  return (
    <Banner
      icon="alert-outline"
      accent="orange"
      title={title}
      message={joinSentences(
        t(FAULT_MESSAGES[fault]),
        t`You can still browse and delete in Files.`,
      )}
      action={onRetry && { label: t`Retry`, onPress: onRetry }}
    />
  );
}
