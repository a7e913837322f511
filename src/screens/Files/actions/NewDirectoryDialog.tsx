import { t } from '@lingui/core/macro';

import { NameDialog } from './NameDialog';
import { describeMoveFailure } from '../../../components/storage/failureMessages';
import { useAppDispatch } from '../../../store/hooks';
import { runDirectoryCreation } from '../../../store/transferOperations';

interface Props {
  parentPath: string;
  onCancel: () => void;
  onCreated: (name: string) => void;
}

export function NewDirectoryDialog({ parentPath, onCancel, onCreated }: Props) {
  const dispatch = useAppDispatch();

  async function submitName(name: string): Promise<string | null> {
    const failureReason = await dispatch(runDirectoryCreation(parentPath, name));
    if (!failureReason) {
      onCreated(name);
    }
    return failureReason && failureReason !== 'invalidName'
      ? describeMoveFailure(failureReason)
      : null;
  }

  return (
    <NameDialog
      title={t`New folder`}
      submitLabel={t`Create`}
      type="directory"
      initialName={t`New folder`}
      onSubmit={submitName}
      onCancel={onCancel}
    />
  );
}
