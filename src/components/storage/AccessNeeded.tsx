import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '../../store/hooks';
import { requestStorageAccess } from '../../store/storageStatusSlice';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { PillButton } from '../PillButton';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

export interface AccessNeededProps {
  /** The tool's screen title. */
  title: string;
  requiredAccess: 'all' | 'media';
  /** Completes the sentence "Sparebyte needs all-files access to …". */
  purpose: string;
}

export function AccessNeeded({ title, requiredAccess, purpose }: AccessNeededProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  const footer = (
    <>
      <PillButton label="Grant" onPress={() => dispatch(requestStorageAccess('all'))} />
      <PillButton label="Not now" variant="text" onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="folder-key-outline"
          title="Access needed"
          description={`Sparebyte needs all-files access to ${purpose}. Tap Grant, then turn on the switch.`}
        >
          {requiredAccess === 'media' && (
            <PillButton
              label="Allow media only"
              variant="text"
              onPress={() => dispatch(requestStorageAccess('media'))}
            />
          )}
        </EmptyState>
        <Banner
          icon="shield-check-outline"
          accent="green"
          message="Your files stay on this phone, and nothing is deleted until you confirm."
        />
      </ScrollContent>
    </Screen>
  );
}
