import { useCallback, useState } from 'react';

import {
  type Choices,
  chooseItems,
  chooseSuggestion,
  createPlan,
  findSuggestionsToAdd,
  type Plan,
  type PlanItems,
  removeChosenFiles,
} from '../../../domain/plan/plan';
import type { Suggestion, SuggestionKind } from '../../../domain/suggestions/suggestion';
import { useAsyncResult } from '../../../hooks/useAsyncResult';

const EMPTY_PLAN: Plan = { parts: [], sizeBytes: 0, droppedPaths: [] };

export type PlanState = ReturnType<typeof usePlan>;

/** Holds the user's choices, and applies them again whenever `suggestions` change. */
export function usePlan(suggestions: Suggestion[] | null) {
  const [choices, setChoices] = useState<Choices>(new Map());
  const [declinedKinds, setDeclinedKinds] = useState<SuggestionKind[]>([]);
  const { status, value: plan = EMPTY_PLAN } = useAsyncResult(
    'createPlan',
    useCallback(
      (signal: AbortSignal) => createPlan(choices, suggestions ?? [], signal),
      [choices, suggestions],
    ),
  );

  function setItems(suggestion: Suggestion, items: PlanItems): void {
    setChoices((current) => chooseItems(current, suggestion, items));
  }

  function addSuggestions(addedSuggestions: Suggestion[]): void {
    setChoices((current) => addedSuggestions.reduce(chooseSuggestion, current));
  }

  function removeSuggestions(removedSuggestions: Suggestion[]): void {
    removedSuggestions.forEach((suggestion) => setItems(suggestion, {}));
    setDeclinedKinds((current) => current.concat(removedSuggestions.map(({ kind }) => kind)));
  }

  /** Proposes no suggestion that the user has taken out of the plan. */
  function findAdditions(missingBytes: number): Suggestion[] {
    const candidates = suggestions?.filter(({ kind }) => !declinedKinds.includes(kind));
    return findSuggestionsToAdd(plan, candidates ?? [], missingBytes);
  }

  /** Also forgets the dropped files, which would otherwise rejoin a later plan if they return. */
  function removeFiles(paths: ReadonlySet<string>): void {
    const droppedPaths = new Set(plan.droppedPaths);
    setChoices((current) => removeChosenFiles(removeChosenFiles(current, paths), droppedPaths));
  }

  const isCurrent = status === 'loaded';
  const junkCount = suggestions?.find(({ kind }) => kind === 'junk')?.itemCount;
  return {
    plan,
    isCurrent,
    /** False for an empty plan and for the initial one, which is all of the junk. */
    hasUserChoices: plan.parts.some(
      ({ kind, itemCount }) => kind !== 'junk' || itemCount !== junkCount,
    ),
    setItems,
    addSuggestions,
    removeSuggestions,
    findAdditions,
    removeFiles,
  };
}
