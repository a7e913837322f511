import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { useAppSelector } from '../store/hooks';
import { selectLoadFault } from '../store/persistence/persistenceFaultsSlice';

/** Mounts a tool that suggests deletions only if the user's excluded paths have loaded. */
export function ExcludedPathsGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const navigation = useNavigation();
  const fault = useAppSelector((state) => selectLoadFault(state, 'settings'));

  if (fault === null) {
    return children;
  }
  const remedy = fault === 'newerVersion' ? 'Update' : 'Close and reopen';
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          accent="red"
          title="Couldn't load your settings"
          description={`Without them, this could offer files that you chose to keep. ${remedy} Sparebyte, or free up space in Files.`}
          action={{ label: 'Open Files', onPress: () => navigation.navigate('Files') }}
        />
      </ScrollContent>
    </Screen>
  );
}
