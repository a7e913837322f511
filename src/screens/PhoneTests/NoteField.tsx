import { t } from '@lingui/core/macro';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/phoneTests/testSession';

interface Props {
  note: string;
  isUnsaved: boolean;
  onChange: (note: string) => void;
}

/** Asks before the user leaves the screen with an unsaved note. */
export function NoteField({ note, isUnsaved, onChange }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const characterCount = note.length;
  usePreventRemove(isUnsaved, ({ data }) => setBlockedAction(data.action));

  return (
    <>
      <TextField
        label={t`Note (optional)`}
        placeholder={t`Shown in the report`}
        value={note}
        onChangeText={onChange}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {characterCount > 0 && (
        <AppText variant="caption" color="secondaryText" align="right">
          {t`${characterCount} of ${MAX_NOTE_LENGTH} characters`}
        </AppText>
      )}
      {blockedAction && (
        <AppDialog
          title={t`Discard your note?`}
          message={t`A note is saved when you finish or skip the test.`}
          actions={[
            {
              label: t({ message: 'Discard', context: 'unsaved note' }),
              variant: 'danger',
              onPress: () => navigation.dispatch(blockedAction),
            },
          ]}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
