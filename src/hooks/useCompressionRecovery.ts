import { useEffect } from 'react';

import { deleteUnusedPickedCopies, recoverReplacements } from '../store/compressionQueue';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Loads the compression jobs at launch, and settles what a killed process left unfinished. */
export function useCompressionRecovery(): void {
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.storageStatus.access);
  const volumes = useAppSelector((state) => state.storageStatus.volumes);

  useEffect(() => {
    dispatch(deleteUnusedPickedCopies());
  }, [dispatch]);

  // A replacement on a card can be settled only once that card is among `volumes`.
  useEffect(() => {
    if (access === 'all') {
      dispatch(recoverReplacements());
    }
  }, [access, dispatch, volumes]);
}
