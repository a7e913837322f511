import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { FileBrowser } from './FileBrowser';
import { createInitialView } from './listing/browserView';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { useVolume } from '../../context/VolumeContext';
import type { ScreenProps } from '../../routes';

export function FilesScreen({ route }: ScreenProps<'Files'>) {
  const { rootPath } = useVolume();
  // Held above the gate, so that a change of access keeps the user's directory.
  const [view, setView] = useState(() => createInitialView(rootPath, route.params));
  return (
    <StorageAccessGate
      title={t`Files`}
      requiredAccess="media"
      explanation={t`Sparebyte needs all-files access to show and manage your files.`}
    >
      <FileBrowser view={view} onViewChange={setView} />
    </StorageAccessGate>
  );
}
