import { createPart, type PlanPart } from './plan';
import { appendToGroup } from '../../utils/grouping';
import { isDescendantPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { isMovableToCard } from '../operations/moveToCard';
import { sumSizes } from '../storage/storageIndex';
import {
  isDisposableKind,
  type SuggestedFile,
  type SuggestionKind,
} from '../suggestions/suggestion';

export const PLAN_ACTIONS = ['delete', 'trash', 'move', 'uninstall'] as const;

export type PlanAction = (typeof PLAN_ACTIONS)[number];

/** The items of one suggestion to which one action applies. */
export interface PlanStep extends PlanPart {
  action: PlanAction;
}

export interface PlanSteps {
  steps: PlanStep[];
  /** Chosen files that stay, because the plan would otherwise leave no copy of something. */
  withheldCount: number;
}

/** What the user has decided for personal files. */
export interface Disposal {
  /** Moves those that a card can take. `removal` applies to the others. */
  movesToCard: boolean;
  removal: 'delete' | 'trash';
}

/** True if the `Disposal` decides what happens to the items of `kind`. */
export function isPersonalKind(kind: SuggestionKind): boolean {
  return !isDisposableKind(kind) && kind !== 'movableFiles' && kind !== 'unusedApps';
}

/**
 * Gives each item of `parts` one action. A file that is in two parts belongs to the first. If the
 * other is `movableFiles`, a personal file without a kept copy is moved instead of removed.
 */
export async function listPlanSteps(
  parts: readonly PlanPart[],
  rootPath: string,
  { movesToCard, removal }: Disposal,
  signal?: AbortSignal,
): Promise<PlanSteps> {
  const slicer = createTimeSlicer(signal);
  const apps = parts.flatMap((part) => part.apps ?? []);
  const keptPaths = new Set<string>();
  for (const { files } of parts) {
    await slicer.forEach(files, ({ keptCopy }) => keptCopy && keptPaths.add(keptCopy.path));
  }

  const movedPaths = new Set<string>();
  const movedFiles = parts.find(({ kind }) => kind === 'movableFiles')?.files ?? [];
  await slicer.forEach(movedFiles, ({ path }) => movedPaths.add(path));

  function getAction(kind: SuggestionKind, file: SuggestedFile): PlanAction {
    if (isPersonalKind(kind)) {
      const isChosenToMove = movedPaths.has(file.path) && !file.keptCopy;
      return isChosenToMove || (movesToCard && isMovableToCard(rootPath, file)) ? 'move' : removal;
    }
    return kind === 'movableFiles' ? 'move' : 'delete';
  }

  /** True if another file relies on `file` staying, or if its own kept copy goes with an app. */
  function mustStay({ path, keptCopy }: SuggestedFile): boolean {
    return (
      keptPaths.has(path) ||
      (!!keptCopy && apps.some(({ mediaPath }) => isDescendantPath(mediaPath, keptCopy.path)))
    );
  }

  const steps: PlanStep[] = [];
  const assignedPaths = new Set<string>();
  const withheldPaths = new Set<string>();
  for (const part of parts) {
    const filesByAction = new Map<PlanAction, SuggestedFile[]>();
    await slicer.forEach(part.files, (file) => {
      const action = getAction(part.kind, file);
      if (assignedPaths.has(file.path)) {
        return;
      }
      if (action !== 'move' && (withheldPaths.has(file.path) || mustStay(file))) {
        withheldPaths.add(file.path);
      } else {
        assignedPaths.add(file.path);
        appendToGroup(filesByAction, action, file);
      }
    });
    filesByAction.forEach((files, action) => {
      steps.push({ ...createPart(part.kind, { files }), action });
    });
    if (part.apps) {
      steps.push({ ...part, action: 'uninstall' });
    }
  }
  return { steps, withheldCount: withheldPaths.size };
}

export function filterSteps(steps: readonly PlanStep[], ...actions: PlanAction[]): PlanStep[] {
  return steps.filter(({ action }) => actions.includes(action));
}

export function isIrreversible({ action }: PlanStep): boolean {
  return action === 'delete' || action === 'uninstall';
}

/** A file in the trash frees nothing, and the moves free at most `cardFreeBytes`. */
export function sumFreedBytes(steps: readonly PlanStep[], cardFreeBytes: number): number {
  const movedBytes = Math.min(sumSizes(filterSteps(steps, 'move')), cardFreeBytes);
  return sumSizes(filterSteps(steps, 'delete', 'uninstall')) + movedBytes;
}

export function listStepFiles(steps: readonly PlanStep[]): SuggestedFile[] {
  return steps.reduce<SuggestedFile[]>((files, step) => files.concat(step.files), []);
}
