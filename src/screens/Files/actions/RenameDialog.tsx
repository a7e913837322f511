import { useState } from 'react';

import { AppDialog } from '../../../components/AppDialog';
import { AppText } from '../../../components/AppText';
import {
  describeNameFault,
  describeMoveFailure,
} from '../../../components/storage/failureMessages';
import { TextField } from '../../../components/TextField';
import { getStem, validateName } from '../../../domain/operations/entryNames';
import type { RenameResult } from '../../../domain/operations/renameEntry';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import type { StorageEntry } from '../../../ports/fileSystem';
import { useAppDispatch } from '../../../store/hooks';
import { runRename } from '../../../store/storageOperations';
import { getBaseName, getExtension } from '../../../utils/paths';
import { isHiddenName } from '../listing/browserView';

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

function describeFailure({ path, failureReason }: RenameResult): string | null {
  switch (failureReason) {
    // The field already says what is wrong with an invalid name.
    case 'invalidName':
    case null:
      return null;
    case 'interrupted':
      return `Renaming stopped halfway. It is now named “${getBaseName(path)}”.`;
    case 'ignored':
      return 'Android kept the old name.';
    default:
      return describeMoveFailure(failureReason);
  }
}

export function RenameDialog({ entry, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const { runTask } = useExclusiveTask();
  const currentName = getBaseName(entry.path);
  const [text, setText] = useState(currentName);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const name = text.trim();
  const nameFault = validateName(name);
  const errorMessage = nameFault ? describeNameFault(nameFault) : failureMessage;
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
        onFinished(describeFailure(result) ?? `Renamed to “${name}”.`);
      } else if (result.failureReason) {
        setFailureMessage(describeFailure(result));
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
