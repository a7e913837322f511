import { useEffect, useEffectEvent } from 'react';

import type { Suggestion } from '../../domain/suggestions/suggestion';
import { useAppDispatch } from '../../store/hooks';
import { replaceStaleCopies } from '../../store/replaceStaleCopies';
import { reportError } from '../../utils/errors';

/** Checks in the background that the kept copies of a duplicates suggestion still exist. */
export function useStaleCopyCheck(
  suggestion: Suggestion | undefined,
  onStalePaths?: (paths: string[]) => void,
): void {
  const dispatch = useAppDispatch();
  const handleResult = useEffectEvent((paths: string[]) => {
    if (paths.length > 0) {
      onStalePaths?.(paths);
    }
  });

  useEffect(() => {
    if (suggestion?.kind !== 'duplicates') {
      return;
    }
    const controller = new AbortController();
    dispatch(replaceStaleCopies(suggestion.files, controller.signal)).then(
      (paths) => handleResult(paths),
      (error) => reportError('replaceStaleCopies', error),
    );
    return () => controller.abort();
  }, [dispatch, suggestion]);
}
