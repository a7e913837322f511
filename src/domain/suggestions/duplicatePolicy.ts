import { type FileLocation, getFileLocation } from './locations';
import type { KeepReason, SuggestedFile } from './suggestion';
import type { StorageEntry } from '../../ports/fileSystem';
import type { DuplicateGroup } from '../duplicates/findDuplicates';
import type { KeptCopies } from '../keptCopies/findKeptCopies';

/** The copy with the lowest `keepRank` stays. */
const LOCATION_RULES: Record<FileLocation, { keepRank: number; isInbox: boolean }> = {
  camera: { keepRank: 0, isInbox: false },
  filed: { keepRank: 1, isInbox: false },
  inbox: { keepRank: 2, isInbox: true },
  appInbox: { keepRank: 3, isInbox: true },
  app: { keepRank: 3, isInbox: false },
};

/** " (1)", "(1)", " - Copy" or " copy 2" before the extension. A year in parentheses is none. */
const COPY_SUFFIX_PATTERN = /( ?\(\d{1,3}\)|( -)? copy( \d{1,3})?)+(?=\.[^./]+$)/i;

function hasCopySuffix({ path }: StorageEntry): boolean {
  return COPY_SUFFIX_PATTERN.test(path);
}

function getUnsuffixedPath({ path }: StorageEntry): string {
  return path.replace(COPY_SUFFIX_PATTERN, '').toLowerCase();
}

function rankCopies(group: DuplicateGroup, rootPath: string, { paths, chosenPaths }: KeptCopies) {
  const rankedCopies = group.map((file) => {
    const location = getFileLocation(rootPath, file.path);
    return {
      file,
      location,
      choiceRank: chosenPaths.has(file.path) ? 0 : 1,
      locationRank: LOCATION_RULES[location].keepRank,
      roleRank: paths.has(file.path) ? 0 : 1,
      nameRank: hasCopySuffix(file) ? 1 : 0,
    };
  });
  return rankedCopies.sort(
    (left, right) =>
      left.choiceRank - right.choiceRank ||
      left.locationRank - right.locationRank ||
      left.roleRank - right.roleRank ||
      left.nameRank - right.nameRank ||
      left.file.modifiedMs - right.file.modifiedMs ||
      left.file.path.length - right.file.path.length ||
      (left.file.path < right.file.path ? -1 : 1),
  );
}

/** Returns the first criterion of `rankCopies` in which its first two copies differ. */
function getKeepReason([first, second]: ReturnType<typeof rankCopies>): KeepReason {
  const isLocationBetter = first.locationRank < second.locationRank;
  const reasons: [KeepReason, boolean][] = [
    ['choice', first.choiceRank < second.choiceRank],
    ['camera', isLocationBetter && first.location === 'camera'],
    ['filed', isLocationBetter && first.location === 'filed'],
    ['outsideApp', isLocationBetter],
    ['keptBefore', first.roleRank < second.roleRank],
    ['name', first.nameRank < second.nameRank],
    ['age', first.file.modifiedMs < second.file.modifiedMs],
  ];
  return reasons.find(([, applies]) => applies)?.[0] ?? 'pathLength';
}

/** Puts the copy that stays first. */
export function sortByKeepPriority(
  group: DuplicateGroup,
  rootPath: string,
  keptCopies: KeptCopies,
): StorageEntry[] {
  return rankCopies(group, rootPath, keptCopies).map(({ file }) => file);
}

/** Lists the copy that stays, then the copies that may be deleted. Empty if none may be. */
export function listCopies(
  group: DuplicateGroup,
  rootPath: string,
  keptCopies: KeptCopies,
): SuggestedFile[] {
  const rankedCopies = rankCopies(group, rootPath, keptCopies);
  const [keptCopy, ...otherCopies] = rankedCopies;
  const extraCopies = otherCopies.filter(({ file }) => !keptCopies.paths.has(file.path));
  if (extraCopies.length === 0) {
    return [];
  }
  const keepReason = getKeepReason(rankedCopies);
  return [keptCopy, ...extraCopies].map(({ file, location }) => ({
    ...file,
    keptCopy: keptCopy.file,
    keepReason,
    isInInbox: LOCATION_RULES[location].isInbox,
  }));
}

export function isKeptCopy(file: SuggestedFile): boolean {
  return file.keptCopy?.path === file.path;
}

/**
 * Decides what "All" selects in every suggestion. It skips a duplicate that may be needed where it
 * is, such as a ringtone, an album track or a game asset.
 */
export function isSelectedByAll(file: SuggestedFile): boolean {
  if (!file.keptCopy) {
    return true;
  }
  if (isKeptCopy(file)) {
    return false;
  }
  return (
    file.isSimilar ||
    file.isInInbox ||
    (hasCopySuffix(file) && getUnsuffixedPath(file) === getUnsuffixedPath(file.keptCopy))
  );
}
