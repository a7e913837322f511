import { t } from '@lingui/core/macro';

import { AppText } from '../../components/AppText';
import { LeaveDialog } from '../../components/LeaveDialog';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/phoneTests/testSession';

interface Props {
  note: string;
  isUnsaved: boolean;
  onChange: (note: string) => void;
}

/** Asks before the user leaves the screen with an unsaved note. */
export function NoteField({ note, isUnsaved, onChange }: Props) {
  const characterCount = note.length;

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
      <LeaveDialog
        isEnabled={isUnsaved}
        title={t`Discard your note?`}
        message={t`A note is saved when you finish or skip the test.`}
        leaveAction={{
          label: t({ message: 'Discard', context: 'unsaved note' }),
          variant: 'danger',
        }}
      />
    </>
  );
}
