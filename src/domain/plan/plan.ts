import { createTimeSlicer, type TimeSlicer } from '../../utils/timeSlicer';
import { hasSameAttributes, sumSizes } from '../storage/storageIndex';
import { isKeptCopy, isSelectedByAll } from '../suggestions/duplicatePolicy';
import type { SuggestedFile, Suggestion, SuggestionKind } from '../suggestions/suggestion';

/** The chosen items of one suggestion, with their totals. */
export type PlanPart = Suggestion;

export type PlanItems = Partial<Pick<PlanPart, 'files' | 'apps'>>;

/** What the user chose, and the suggestion as it was at that time. */
export type Choices = ReadonlyMap<SuggestionKind, { part: PlanPart; source: Suggestion }>;

export interface Plan {
  /** In the order of the suggestions. None is empty. */
  parts: PlanPart[];
  /** Counts a file once, even if two parts have it. */
  sizeBytes: number;
  /** Chosen files that have since changed, vanished or ceased to be suggested. */
  droppedPaths: string[];
}

/** Only their files can be in a second suggestion. */
const OVERLAPPING_KINDS: SuggestionKind[] = ['similarPhotos', 'movableFiles'];
/** Each of these needs a decision of its own, so `findSuggestionsToAdd` skips them. */
const MANUAL_KINDS: SuggestionKind[] = [
  ...OVERLAPPING_KINDS,
  'compressibleVideos',
  'largeFiles',
  'ownTrash',
  'unusedApps',
];

export function createPart(kind: SuggestionKind, { files = [], apps }: PlanItems): PlanPart {
  const items = apps ?? files;
  return { kind, files, apps, itemCount: items.length, sizeBytes: sumSizes(items) };
}

export function chooseItems(choices: Choices, source: Suggestion, items: PlanItems): Choices {
  return new Map(choices).set(source.kind, { part: createPart(source.kind, items), source });
}

/** Chooses what "All" selects, which is what the totals of `source` count. */
export function chooseSuggestion(choices: Choices, source: Suggestion): Choices {
  const { files, apps, itemCount } = source;
  return chooseItems(choices, source, {
    files: itemCount === files.length ? files : files.filter(isSelectedByAll),
    apps,
  });
}

export function removeChosenFiles(choices: Choices, paths: ReadonlySet<string>): Choices {
  return [...choices.values()].reduce((remainingChoices, { part, source }) => {
    const files = part.files.filter(({ path }) => !paths.has(path));
    return chooseItems(remainingChoices, source, { ...part, files });
  }, choices);
}

/** Keeps the items of `part` that `suggestion` still offers unchanged. */
async function updatePart(part: PlanPart, suggestion: Suggestion | undefined, slicer: TimeSlicer) {
  const missingFilesByPath = new Map<string, SuggestedFile>();
  await slicer.forEach(part.files, (file) => missingFilesByPath.set(file.path, file));
  const files: SuggestedFile[] = [];
  await slicer.forEach(suggestion?.files ?? [], (file) => {
    const chosenFile = missingFilesByPath.get(file.path);
    if (chosenFile && hasSameAttributes(chosenFile, file) && !isKeptCopy(file)) {
      files.push(file);
      missingFilesByPath.delete(file.path);
    }
  });
  const apps = suggestion?.apps?.filter(({ packageName }) =>
    part.apps?.some((app) => app.packageName === packageName),
  );
  return {
    part: createPart(part.kind, { files, apps }),
    missingPaths: [...missingFilesByPath.keys()],
  };
}

async function sumDistinctBytes(parts: PlanPart[], slicer: TimeSlicer): Promise<number> {
  let sizeBytes = sumSizes(parts);
  if (parts.some(({ kind }) => OVERLAPPING_KINDS.includes(kind))) {
    const countedPaths = new Set<string>();
    for (const { files } of parts) {
      await slicer.forEach(files, (file) => {
        sizeBytes -= countedPaths.has(file.path) ? file.sizeBytes : 0;
        countedPaths.add(file.path);
      });
    }
  }
  return sizeBytes;
}

/**
 * Applies `choices` to the current `suggestions`. Junk is in the plan until the user chooses
 * otherwise. Any other part holds only files that the user chose, and never one that arrived later.
 */
export async function createPlan(
  choices: Choices,
  suggestions: readonly Suggestion[],
  signal?: AbortSignal,
): Promise<Plan> {
  const slicer = createTimeSlicer(signal);
  const findSuggestion = (kind: SuggestionKind) => suggestions.find((other) => other.kind === kind);
  const partsByKind = new Map([['junk', findSuggestion('junk')]]);
  let droppedPaths: string[] = [];

  for (const [kind, choice] of choices) {
    const suggestion = findSuggestion(kind);
    if (suggestion === choice.source || choice.part.itemCount === 0) {
      partsByKind.set(kind, choice.part);
    } else {
      const { part, missingPaths } = await updatePart(choice.part, suggestion, slicer);
      partsByKind.set(kind, part);
      droppedPaths = droppedPaths.concat(missingPaths);
    }
  }

  const parts = suggestions
    .flatMap(({ kind }) => partsByKind.get(kind) ?? [])
    .filter(({ itemCount }) => itemCount > 0);
  return { parts, sizeBytes: await sumDistinctBytes(parts, slicer), droppedPaths };
}

/**
 * Returns the safest suggestions that together free `missingBytes`, or else all that qualify. It
 * skips those that are in `plan`, so that it never overrides a choice of single files.
 */
export function findSuggestionsToAdd(
  plan: Plan,
  rankedSuggestions: readonly Suggestion[],
  missingBytes: number,
): Suggestion[] {
  const additions: Suggestion[] = [];
  for (const suggestion of rankedSuggestions) {
    const { kind, itemCount } = suggestion;
    const isEligible = itemCount > 0 && !MANUAL_KINDS.includes(kind) && !findPart(plan, kind);
    if (isEligible && sumSizes(additions) < missingBytes) {
      additions.push(suggestion);
    }
  }
  return additions;
}

export function findPart({ parts }: Plan, kind: SuggestionKind): PlanPart | undefined {
  return parts.find((part) => part.kind === kind);
}
