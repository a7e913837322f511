import { getChatSource } from './chatMedia';
import { getDirectoryKey } from './locations';
import type { SuggestedFile, SuggestionKind } from './suggestion';
import { SUGGESTION_RULES, type SuggestionRule } from './suggestionRules';
import { appendToGroup } from '../../utils/grouping';
import { memoize } from '../../utils/memoize';
import { DAY_MS } from '../../utils/units';
import { createProtection } from '../junk/protection';
import { forEachFileOutside, isSuggestableName } from '../junk/suggestableFiles';
import type { IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory, StorageIndex } from '../storage/storageIndex';

interface ClassificationOptions {
  excludedPaths: readonly string[];
  /** True for a file that no rule may offer. */
  isClaimed: (path: string) => boolean;
  largeFileBytes: number;
  signal?: AbortSignal;
}

/** In a hidden directory that a rule includes, no other rule applies. */
function listApplicableRules(rules: SuggestionRule[], directoryKey: string): SuggestionRule[] {
  const matchingRules = rules.filter((rule) => rule.directoryPattern?.test(directoryKey) ?? true);
  const includingRule = matchingRules.find((rule) => rule.includesHiddenDirectories);
  return includingRule ? [includingRule] : matchingRules;
}

/** Assigns each file to at most one kind. `largeFiles` gets the remaining large files of any age. */
export async function classifyFiles(
  index: StorageIndex,
  { excludedPaths, isClaimed, largeFileBytes, signal }: ClassificationOptions,
): Promise<Map<SuggestionKind, SuggestedFile[]>> {
  const nowMs = Date.now();
  const filesByKind = new Map<SuggestionKind, SuggestedFile[]>();
  const allRules = SUGGESTION_RULES.concat({
    kind: 'largeFiles',
    matches: ({ name, sizeBytes }) => sizeBytes >= largeFileBytes && isSuggestableName(name),
  });
  const getScope = memoize((directory: IndexedDirectory) => {
    const directoryKey = getDirectoryKey(index.root.path, directory.path);
    return {
      rules: listApplicableRules(allRules, directoryKey),
      chat: getChatSource(directoryKey),
    };
  });

  function addFile(file: IndexedFile, directory: IndexedDirectory): void {
    const { path, type, sizeBytes, modifiedMs } = file;
    const { rules, chat } = getScope(directory);
    const ageMs = nowMs - modifiedMs;
    const rule = rules.find(
      ({ minAgeDays = -Infinity, matches }) =>
        ageMs >= minAgeDays * DAY_MS && matches(file, ageMs, directory),
    );
    if (rule && !isClaimed(path)) {
      appendToGroup(filesByKind, rule.kind, { path, type, sizeBytes, modifiedMs, chat });
    }
  }

  const protection = createProtection(excludedPaths, (directory) =>
    getScope(directory).rules.some((rule) => rule.includesHiddenDirectories),
  );
  await forEachFileOutside(index, protection, addFile, signal);
  return filesByKind;
}
