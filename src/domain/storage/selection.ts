import { sumSizes, type Totals } from './storageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
import { appendToGroup } from '../../utils/grouping';

/** A file, a directory or an app. */
interface SizedEntry {
  sizeBytes: number;
}

export type SelectionRule<Entry> = (entry: Entry) => boolean;

/** Whether none, all or some of the entries are selected, as `aria-checked` takes it. */
export type SelectionState = boolean | 'mixed';

/** The entries that match `rule` are selected, except that `toggledEntries` are inverted. */
interface SelectionGroup<Entry> {
  entries: readonly Entry[];
  rule: SelectionRule<Entry>;
  matchingEntries: readonly Entry[];
  toggledEntries: ReadonlySet<Entry>;
  selectedTotals: Totals;
}

/**
 * An immutable selection within a fixed list, so it never covers an entry that arrives later.
 * Entries are compared by identity. A function with an optional `groupKey` applies to that group,
 * or else to the whole list.
 */
export interface Selection<Entry extends SizedEntry = StorageEntry> {
  groups: ReadonlyMap<string, SelectionGroup<Entry>>;
  getGroupKey: (entry: Entry) => string;
}

export const SELECT_ALL = () => true;
export const SELECT_NONE = () => false;

function createGroup<Entry extends SizedEntry>(
  entries: readonly Entry[],
  rule: SelectionRule<Entry>,
): SelectionGroup<Entry> {
  const matchingEntries = entries.filter(rule);
  const selectedTotals = { count: matchingEntries.length, sizeBytes: sumSizes(matchingEntries) };
  return { entries, rule, matchingEntries, toggledEntries: new Set(), selectedTotals };
}

function listGroups<Entry extends SizedEntry>({ groups }: Selection<Entry>, groupKey?: string) {
  return [...groups].filter(([key]) => groupKey === undefined || key === groupKey);
}

function updateGroups<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  groupKey: string | undefined,
  update: (group: SelectionGroup<Entry>) => SelectionGroup<Entry>,
): Selection<Entry> {
  const groups = new Map(selection.groups);
  for (const [key, group] of listGroups(selection, groupKey)) {
    groups.set(key, update(group));
  }
  return { ...selection, groups };
}

/** Starts with the `entries` that match `rule` selected. Without `getGroupKey` they are one group. */
export function createSelection<Entry extends SizedEntry>(
  entries: readonly Entry[],
  rule: SelectionRule<Entry>,
  getGroupKey: (entry: Entry) => string = () => '',
): Selection<Entry> {
  const entriesByKey = new Map<string, Entry[]>();
  entries.forEach((entry) => appendToGroup(entriesByKey, getGroupKey(entry), entry));
  return createGroupedSelection(entriesByKey, rule, getGroupKey);
}

/** Like `createSelection`, for entries that are already grouped by `getGroupKey`. */
export function createGroupedSelection<Entry extends SizedEntry>(
  entriesByKey: ReadonlyMap<string, readonly Entry[]>,
  rule: SelectionRule<Entry>,
  getGroupKey: (entry: Entry) => string,
): Selection<Entry> {
  const groups = new Map<string, SelectionGroup<Entry>>();
  for (const [key, groupEntries] of entriesByKey) {
    groups.set(key, createGroup(groupEntries, rule));
  }
  return { groups, getGroupKey };
}

/** Selects the entries that match `rule`, and deselects the others. */
export function selectEntries<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  rule: SelectionRule<Entry>,
  groupKey?: string,
): Selection<Entry> {
  return updateGroups(selection, groupKey, ({ entries }) => createGroup(entries, rule));
}

/** Selects every entry, or none if all of them are selected. */
export function toggleAllEntries<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  groupKey?: string,
): Selection<Entry> {
  const rule = getSelectionState(selection, groupKey) === true ? SELECT_NONE : SELECT_ALL;
  return selectEntries(selection, rule, groupKey);
}

/** `entry` must be in the list. The cost does not depend on the length of the list. */
export function toggleEntry<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  entry: Entry,
): Selection<Entry> {
  const sign = isSelected(selection, entry) ? -1 : 1;
  return updateGroups(selection, selection.getGroupKey(entry), (group) => {
    const toggledEntries = new Set(group.toggledEntries);
    if (!toggledEntries.delete(entry)) {
      toggledEntries.add(entry);
    }
    const selectedTotals = {
      count: group.selectedTotals.count + sign,
      sizeBytes: group.selectedTotals.sizeBytes + sign * entry.sizeBytes,
    };
    return { ...group, toggledEntries, selectedTotals };
  });
}

/** Removes `entry` from the list. */
export function removeEntry<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  entry: Entry,
): Selection<Entry> {
  const remainingSelection = isSelected(selection, entry)
    ? toggleEntry(selection, entry)
    : selection;
  return updateGroups(remainingSelection, selection.getGroupKey(entry), (group) => ({
    ...group,
    entries: group.entries.filter((otherEntry) => otherEntry !== entry),
  }));
}

/** Returns a rule that matches the paths of `entries`. */
export function createPathRule(entries: readonly StorageEntry[]): SelectionRule<StorageEntry> {
  const paths = new Set(entries.map((entry) => entry.path));
  return paths.size === 0 ? SELECT_NONE : (entry) => paths.has(entry.path);
}

/** Returns a rule that matches the paths that are selected now, for use on another list. */
export function createSelectedPathRule<Entry extends StorageEntry>(
  selection: Selection<Entry>,
): SelectionRule<Entry> {
  return createPathRule(getSelectedEntries(selection));
}

export function isSelected<Entry extends SizedEntry>(
  { groups, getGroupKey }: Selection<Entry>,
  entry: Entry,
): boolean {
  const group = groups.get(getGroupKey(entry));
  return group !== undefined && group.rule(entry) !== group.toggledEntries.has(entry);
}

export function getSelectedEntries<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  groupKey?: string,
): Entry[] {
  let selectedEntries: Entry[] = [];
  for (const [, { rule, matchingEntries, toggledEntries }] of listGroups(selection, groupKey)) {
    selectedEntries = selectedEntries.concat(
      matchingEntries.filter((entry) => !toggledEntries.has(entry)),
      [...toggledEntries].filter((entry) => !rule(entry)),
    );
  }
  return selectedEntries;
}

export function getSelectionTotals<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  groupKey?: string,
): Totals {
  const totals = { count: 0, sizeBytes: 0 };
  for (const [, { selectedTotals }] of listGroups(selection, groupKey)) {
    totals.count += selectedTotals.count;
    totals.sizeBytes += selectedTotals.sizeBytes;
  }
  return totals;
}

export function getSelectionState<Entry extends SizedEntry>(
  selection: Selection<Entry>,
  groupKey?: string,
): SelectionState {
  if (getSelectionTotals(selection, groupKey).count === 0) {
    return false;
  }
  const isAllSelected = listGroups(selection, groupKey).every(
    ([, { entries, selectedTotals }]) => selectedTotals.count === entries.length,
  );
  return isAllSelected || 'mixed';
}
