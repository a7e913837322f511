import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppDialog } from '../../../components/AppDialog';
import { AppText } from '../../../components/AppText';
import { describeNameFault } from '../../../components/storage/failureMessages';
import { TextField } from '../../../components/TextField';
import { getStem, validateName } from '../../../domain/operations/entryNames';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import type { StorageEntry } from '../../../ports/fileSystem';
import { getExtension } from '../../../utils/paths';
import { isHiddenName } from '../listing/browserView';

interface Props {
  title: string;
  submitLabel: string;
  type: StorageEntry['type'];
  initialName: string;
  /** Called with a valid name. Resolves to the message of a failure, if any. */
  onSubmit: (name: string) => Promise<string | null>;
  onCancel: () => void;
}

function describeSideEffect(
  type: StorageEntry['type'],
  initialName: string,
  name: string,
): string | null {
  if (isHiddenName(name) && !isHiddenName(initialName)) {
    return t`A name that starts with a dot hides the item.`;
  }
  const changesExtension = type === 'file' && getExtension(name) !== getExtension(initialName);
  return changesExtension ? t`With a different ending, the file may no longer open.` : null;
}

export function NameDialog({ title, submitLabel, type, initialName, onSubmit, onCancel }: Props) {
  const { runTask } = useExclusiveTask();
  const [text, setText] = useState(initialName);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const name = text.trim();
  const nameFault = validateName(name);
  const errorMessage = nameFault ? describeNameFault(nameFault) : failureMessage;
  const sideEffectMessage = errorMessage ? null : describeSideEffect(type, initialName, name);

  function changeText(nextText: string): void {
    setText(nextText);
    setFailureMessage(null);
    setSelection(undefined);
  }

  function submitName(): void {
    if (!nameFault) {
      runTask(async () => setFailureMessage(await onSubmit(name)));
    }
  }

  return (
    <AppDialog
      title={title}
      actions={[{ label: submitLabel, onPress: submitName }]}
      onCancel={onCancel}
      isDismissable={text === initialName}
    >
      <TextField
        label={t`Name`}
        value={text}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitName}
        // Selects the stem on focus, so that typing keeps the extension, then releases the cursor.
        selection={selection}
        onFocus={() => setSelection({ start: 0, end: getStem(text, type).length })}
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
