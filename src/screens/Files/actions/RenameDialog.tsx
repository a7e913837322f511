import { useState } from 'react';

import { AppDialog } from '../../../components/AppDialog';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import type { StorageEntry } from '../../../ports/fileSystem';
import { useAppDispatch } from '../../../store/hooks';
import { getBaseName, getExtension } from '../../../utils/paths';
import { useExclusiveTask } from '../../../utils/useExclusiveTask';
import { isHiddenName } from '../listing/browserView';
import { getStem, validateName } from '../operations/entryNames';
import { runRename } from '../operations/moveThunks';

interface Props {
  entry: StorageEntry;
  onCancel: () => void;
  /** Called once the entry has another name, with the message for the user. */
  onFinished: (message: string) => void;
}

function describeSideEffect(entry: StorageEntry, name: string): string | null {
  const currentName = getBaseName(entry.path);
  if (isHiddenName(name) && !isHiddenName(currentName)) {
    return 'A name that starts with a dot hides the item.';
  }
  const changesExtension =
    entry.type === 'file' && getExtension(name) !== getExtension(currentName);
  return changesExtension ? 'With a different ending, the file may no longer open.' : null;
}

export function RenameDialog({ entry, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const { runTask } = useExclusiveTask();
  const currentName = getBaseName(entry.path);
  const [text, setText] = useState(currentName);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const name = text.trim();
  const errorMessage = failureMessage ?? validateName(name);
  const sideEffectMessage = errorMessage ? null : describeSideEffect(entry, name);

  function changeText(nextText: string): void {
    setText(nextText);
    setFailureMessage(null);
    setSelection(undefined);
  }

  function submitName(): void {
    runTask(async () => {
      const result = await dispatch(runRename(entry, name));
      if (result.path !== entry.path) {
        onFinished(result.errorMessage ?? `Renamed to “${name}”.`);
      } else if (result.errorMessage) {
        setFailureMessage(result.errorMessage);
      } else {
        onCancel();
      }
    });
  }

  return (
    <AppDialog
      title={entry.type === 'directory' ? 'Rename folder' : 'Rename file'}
      actions={[{ label: 'Save', onPress: submitName }]}
      onCancel={onCancel}
      isDismissable={text === currentName}
    >
      <TextField
        label="Name"
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitName}
        // Selects the stem on focus, so that typing keeps the extension, then releases the cursor.
        selection={selection}
        onFocus={() => setSelection({ start: 0, end: getStem(text, entry.type).length })}
        onSelectionChange={() => setSelection(undefined)}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {sideEffectMessage ? (
        <AppText variant="detail" color="warning" aria-live="polite">
          {sideEffectMessage}
        </AppText>
      ) : null}
    </AppDialog>
  );
}
