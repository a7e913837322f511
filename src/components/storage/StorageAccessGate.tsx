import { t } from '@lingui/core/macro';
import { Fragment, type PropsWithChildren } from 'react';

import { AccessNeeded, type AccessNeededProps } from './AccessNeeded';
import { useAppSelector } from '../../store/hooks';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';

/**
 * Mounts a file tool only while the app has `requiredAccess`. Any change of access unmounts the
 * tool, which aborts its running work.
 */
export function StorageAccessGate({
  children,
  ...gateProps
}: PropsWithChildren<AccessNeededProps>) {
  const access = useAppSelector((state) => state.storageStatus.access);

  if (access === null) {
    return (
      <Screen title={gateProps.title}>
        <LoadingState label={t`Checking access…`} />
      </Screen>
    );
  }
  if (access === 'all' || access === gateProps.requiredAccess) {
    return <Fragment key={access}>{children}</Fragment>;
  }
  return <AccessNeeded {...gateProps} />;
}
