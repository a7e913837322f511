import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type PersistenceFault,
  selectLoadFault,
} from '../../store/persistence/persistenceFaultsSlice';
import { acknowledgeLostExcludedPaths } from '../../store/settingsSlice';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/** Mounts `children` once the excluded paths have loaded whole, or their loss is acknowledged. */
export function ExcludedPathsGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const loadFault = useAppSelector((state) => selectLoadFault(state, 'settings'));
  const hasLostPaths = useAppSelector((state) => state.settings.hasLostExcludedPaths);

  if (!loadFault && !hasLostPaths) {
    return children;
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        {loadFault ? <LoadFaultNotice fault={loadFault} /> : <LossNotice />}
      </ScrollContent>
    </Screen>
  );
}

function LoadFaultNotice({ fault }: { fault: PersistenceFault }) {
  const navigation = useNavigation();
  const description =
    fault === 'newerVersion'
      ? t`They list the files that you chose to keep. Update Sparebyte, or free up space in Files.`
      : t`They list the files that you chose to keep. Close and reopen Sparebyte, or free up space in Files.`;
  return (
    <EmptyState
      icon="alert-circle-outline"
      accent="red"
      title={t`Couldn't load your settings`}
      description={description}
      action={{ label: t`Open Files`, onPress: () => navigation.navigate('Files') }}
    />
  );
}

function LossNotice() {
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon="alert-outline"
      accent="orange"
      title={t`Your excluded items list was damaged`}
      description={t`No file was deleted, but items that you marked “Never show this” may be offered again. Check each list before you delete, and mark them again.`}
      action={{ label: t`I understand`, onPress: () => dispatch(acknowledgeLostExcludedPaths()) }}
    />
  );
}
