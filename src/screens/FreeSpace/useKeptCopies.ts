import { useCallback, useState } from 'react';

import { useDatabase } from '../../context/DatabaseContext';
import { findKeptCopies } from '../../domain/keptCopies/findKeptCopies';
import { saveChosenCopy } from '../../domain/keptCopies/keptCopyTable';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
import { useAppDispatch } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';
import { reportError } from '../../utils/errors';
import { useAsyncResult } from '../../utils/useAsyncResult';

/** Stores that the user keeps `file` instead of `previousCopy`. */
export type ChooseCopy = (file: StorageEntry, previousCopy: StorageEntry) => void;

/** Reads the kept copies for each new `index`, which follows every deletion and move. */
export function useKeptCopies(index: StorageIndex | null) {
  const database = useDatabase();
  const dispatch = useAppDispatch();
  // Each new request object reads the table again.
  const [request, setRequest] = useState({ database });
  const result = useAsyncResult(
    useCallback(
      async (signal: AbortSignal) => index && findKeptCopies(request.database, index, signal),
      [index, request],
    ),
  );

  function reload(): void {
    setRequest({ database });
  }

  const chooseCopy: ChooseCopy = (file, previousCopy) => {
    saveChosenCopy(database, file, previousCopy).catch((error) => {
      reportError('saveChosenCopy', error);
      dispatch(showMessage("Couldn't save your choice. It holds until you leave this list."));
    });
    // The database runs its calls in order, so this read follows the write.
    reload();
  };

  return { ...result, reload, chooseCopy };
}
