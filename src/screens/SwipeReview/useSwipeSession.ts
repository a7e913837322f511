import { useState } from 'react';

import { reviseDecisions, type SwipeSession } from './swipeSession';
import { useDatabase } from '../../context/DatabaseContext';
import {
  type Decision,
  removeDecisions,
  saveDecisions,
} from '../../domain/swipeReview/decisionTable';
import type { StorageEntry } from '../../ports/fileSystem';
import { reportError } from '../../utils/errors';

export type SwipeController = ReturnType<typeof useSwipeSession>;

/** Stores each change as it is made. If that fails, the review continues in memory. */
export function useSwipeSession(initialSession: SwipeSession) {
  const database = useDatabase();
  const [session, setSession] = useState(initialSession);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { files, decisions } = session;

  function handleSaveError(error: unknown): void {
    reportError('saveSwipeDecisions', error);
    setHasSaveFailed(true);
  }

  /** Keeps only the first `decisionCount` decisions. */
  function truncateDecisions(decisionCount: number): void {
    const paths = files.slice(decisionCount, decisions.length).map((file) => file.path);
    setSession({ files, decisions: decisions.slice(0, decisionCount) });
    removeDecisions(database, paths).catch(handleSaveError);
  }

  return {
    session,
    hasSaveFailed,
    /** Applies to the rendered file, so two taps before a render cannot decide an unseen one. */
    decideFile(decision: Decision): void {
      setSession({ files, decisions: [...decisions, decision] });
      saveDecisions(database, [files[decisions.length]], decision).catch(handleSaveError);
    },
    reviseFiles(revisedFiles: readonly StorageEntry[], decision: Decision): void {
      setSession((current) => reviseDecisions(current, revisedFiles, decision));
      saveDecisions(database, revisedFiles, decision).catch(handleSaveError);
    },
    undoDecision: () => truncateDecisions(decisions.length - 1),
    restartSession: () => truncateDecisions(0),
  };
}
