import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/phoneTests/testSession';

interface Props {
  note: string;
  onChange: (note: string) => void;
}

/** Asks before the user leaves the screen with a typed note. */
export function NoteField({ note, onChange }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasNote = note.trim() !== '';
  usePreventRemove(hasNote, ({ data }) => setBlockedAction(data.action));

  return (
    <>
      <TextField
        label="Note (optional)"
        placeholder="Shown in the report"
        value={note}
        onChangeText={onChange}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {hasNote && (
        <AppText variant="caption" color="secondaryText" align="right">
          {note.length} of {MAX_NOTE_LENGTH} characters
        </AppText>
      )}
      {blockedAction && (
        <AppDialog
          title="Discard your note?"
          message="A note is saved when you finish or skip the test."
          actions={[
            {
              label: 'Discard',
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
