import { t } from '@lingui/core/macro';

import { NameDialog } from './NameDialog';
import { describeMoveFailure } from '../../../components/storage/failureMessages';
import type { RenameResult } from '../../../domain/operations/renameEntry';
import type { StorageEntry } from '../../../ports/fileSystem';
import { useAppDispatch } from '../../../store/hooks';
import { runRename } from '../../../store/storageOperations';
import { getBaseName } from '../../../utils/paths';

interface Props {
  entry: StorageEntry;
  onCancel: () => void;
  /** Called once the entry has another name, with the message for the user. */
  onFinished: (message: string) => void;
}

function describeFailure({ path, failureReason }: RenameResult): string | null {
  const name = getBaseName(path);
  switch (failureReason) {
    // NameDialog submits no invalid name.
    case 'invalidName':
    case null:
      return null;
    case 'interrupted':
      return t`Renaming stopped halfway. It is now named “${name}”.`;
    case 'ignored':
      return t`Android kept the old name.`;
    default:
      return describeMoveFailure(failureReason);
  }
}

export function RenameDialog({ entry, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();

  async function submitName(name: string): Promise<string | null> {
    const result = await dispatch(runRename(entry, name));
    const failureMessage = describeFailure(result);
    if (result.path !== entry.path) {
      onFinished(failureMessage ?? t`Renamed to “${name}”.`);
    } else if (!failureMessage) {
      onCancel();
    }
    return failureMessage;
  }

  return (
    <NameDialog
      title={entry.type === 'directory' ? t`Rename folder` : t`Rename file`}
      submitLabel={t`Save`}
      type={entry.type}
      initialName={getBaseName(entry.path)}
      onSubmit={submitName}
      onCancel={onCancel}
    />
  );
}
