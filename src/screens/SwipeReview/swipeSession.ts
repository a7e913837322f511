import { listMonths, type MonthGroup, sortNewestFirst } from '../../domain/storage/months';
import {
  type Decision,
  findDecision,
  type StoredDecision,
  type StoredDecisions,
} from '../../domain/swipeReview/decisionTable';
import type { StorageEntry } from '../../ports/fileSystem';
import { sortInSlices } from '../../utils/sortInSlices';
import type { TimeSlicer } from '../../utils/timeSlicer';

/** `decisions[n]` belongs to `files[n]`, so the current file is `files[decisions.length]`. */
export interface SwipeSession {
  /** The decided files in the order of their decisions, then the others, newest first. */
  files: StorageEntry[];
  decisions: Decision[];
}

export async function createSwipeSession(
  files: readonly StorageEntry[],
  storedDecisions: StoredDecisions,
  slicer: TimeSlicer,
): Promise<SwipeSession> {
  const decidedFiles: { file: StorageEntry; row: StoredDecision }[] = [];
  const undecidedFiles: StorageEntry[] = [];
  await slicer.forEach(files, (file) => {
    const row = findDecision(storedDecisions, file);
    if (row) {
      decidedFiles.push({ file, row });
    } else {
      undecidedFiles.push(file);
    }
  });
  const history = await sortInSlices(
    decidedFiles,
    (left, right) => left.row.id - right.row.id,
    slicer,
  );
  return {
    files: history.map(({ file }) => file).concat(await sortNewestFirst(undecidedFiles, slicer)),
    decisions: history.map(({ row }) => row.decision),
  };
}

export function getDiscardedFiles({ files, decisions }: SwipeSession): StorageEntry[] {
  return files.slice(0, decisions.length).filter((_file, index) => decisions[index] === 'discard');
}

/** Changes the decision on files that already have one. */
export function reviseDecisions(
  { files, decisions }: SwipeSession,
  revisedFiles: readonly StorageEntry[],
  newDecision: Decision,
): SwipeSession {
  const fileSet = new Set(revisedFiles);
  return {
    files,
    decisions: decisions.map((decision, index) =>
      fileSet.has(files[index]) ? newDecision : decision,
    ),
  };
}

export interface MonthProgress extends MonthGroup {
  decidedCount: number;
  discardedCount: number;
}

/** Groups `files` by month, newest first, and counts the decisions in each. */
export async function listMonthProgress(
  files: readonly StorageEntry[],
  storedDecisions: StoredDecisions,
  slicer: TimeSlicer,
): Promise<MonthProgress[]> {
  const groups = await listMonths(files, slicer);
  const months = groups.map((group) => ({ ...group, decidedCount: 0, discardedCount: 0 }));
  for (const month of months) {
    await slicer.forEach(month.files, (file) => {
      const decision = findDecision(storedDecisions, file)?.decision;
      month.decidedCount += decision ? 1 : 0;
      month.discardedCount += decision === 'discard' ? 1 : 0;
    });
  }
  return months;
}
