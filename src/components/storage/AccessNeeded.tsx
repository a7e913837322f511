import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { joinSentences } from '../../i18n/formatText';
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
  /** A whole sentence that says what the tool needs all-files access for. */
  explanation: string;
}

export function AccessNeeded({ title, requiredAccess, explanation }: AccessNeededProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  const footer = (
    <>
      <PillButton label={t`Grant`} onPress={() => dispatch(requestStorageAccess('all'))} />
      <PillButton label={t`Not now`} variant="text" onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        <EmptyState
          icon="folder-key-outline"
          title={t`Access needed`}
          description={joinSentences(explanation, t`Tap Grant, then turn on the switch.`)}
        >
          {requiredAccess === 'media' && (
            <PillButton
              label={t`Allow media only`}
              variant="text"
              onPress={() => dispatch(requestStorageAccess('media'))}
            />
          )}
        </EmptyState>
        <Banner
          icon="shield-check-outline"
          accent="green"
          message={t`Your files stay on this phone, and nothing is deleted until you confirm.`}
        />
      </ScrollContent>
    </Screen>
  );
}
