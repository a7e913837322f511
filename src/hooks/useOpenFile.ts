import { t } from '@lingui/core/macro';

import { useServices } from '../context/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { showError, showMessage } from '../store/messageSlice';
import { getFileCategory } from '../utils/fileCategories';
import { getBaseName } from '../utils/paths';

/** Returns a function that opens a file in the system viewer, or tells the user why it cannot. */
export function useOpenFile(): (path: string) => Promise<void> {
  const { fileSystem, sharing } = useServices();
  const dispatch = useAppDispatch();

  return async (path) => {
    try {
      if (!(await fileSystem.getEntryInfo(path))) {
        dispatch(showMessage(t`This file is no longer there.`));
      } else if (getFileCategory(getBaseName(path)) === 'apks') {
        // Without REQUEST_INSTALL_PACKAGES, Android's installer would close without a message.
        dispatch(showMessage(t`Sparebyte doesn't install apps. Use your phone's Files app.`));
      } else if (!(await sharing.openFile(path))) {
        dispatch(showMessage(t`No app on this phone can open this type of file.`));
      }
    } catch (error) {
      dispatch(showError('openFile', error, t`Couldn't open this file.`));
    }
  };
}
