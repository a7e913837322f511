import { t } from '@lingui/core/macro';
import { useCallback } from 'react';

import { useDatabase } from '../../context/DatabaseContext';
import { findMediaOwners } from '../../domain/apps/appMedia';
import { findCompressedPaths } from '../../domain/compressionQueue/findCompressedPaths';
import type { Database } from '../../domain/database/database';
import { findKeptCopies, type KeptCopies } from '../../domain/keptCopies/findKeptCopies';
import { saveChosenCopy } from '../../domain/keptCopies/keptCopyTable';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { StorageEntry } from '../../ports/fileSystem';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';

/** Stores that the user keeps `file` instead of `previousCopy`. */
export type ChooseCopy = (file: StorageEntry, previousCopy: StorageEntry) => void;

interface WithheldFiles extends KeptCopies {
  /** The apps whose uninstallation would delete a kept copy. */
  packageNames: ReadonlySet<string>;
}

/** No suggestion may offer a compressed copy or its original, so both count as kept copies. */
async function findWithheldFiles(
  database: Database,
  index: StorageIndex,
  signal: AbortSignal,
): Promise<WithheldFiles> {
  const { paths, chosenPaths } = await findKeptCopies(database, index, signal);
  const withheldPaths = [...paths, ...(await findCompressedPaths(database, index, signal))];
  const packageNames = await findMediaOwners(withheldPaths, signal);
  return { paths: new Set(withheldPaths), chosenPaths, packageNames };
}

/** Reads the kept copies for each new `index`, which follows every deletion and move. */
export function useKeptCopies(index: StorageIndex | null) {
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const loadKeptCopies = useCallback(
    async (signal: AbortSignal) => index && findWithheldFiles(database, index, signal),
    [database, index],
  );
  const result = useAsyncResult('findKeptCopies', loadKeptCopies);

  const chooseCopy: ChooseCopy = (file, previousCopy) => {
    saveChosenCopy(database, file, previousCopy).catch((error) => {
      dispatch(showError('saveChosenCopy', error, t`Couldn't save your choice. Try again.`));
    });
    // The database runs its calls in order, so this read follows the write.
    result.reload();
  };

  return { ...result, chooseCopy };
}
