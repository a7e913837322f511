import { type DirectoryScope, isExcludedName } from './directoryScope';
import { FILE_RULES, type FileRule, isProtectedFileName } from './fileRules';
import type { JunkGroup, JunkItem } from './junkItem';
import type { InstalledAppsPort } from '../../ports/installedApps';
import type { FileCategory } from '../../utils/fileCategories';
import { joinPath } from '../../utils/paths';
import { createTimeSlicer, isShortLoop } from '../../utils/timeSlicer';
import type { IndexedDirectory } from '../storage/storageIndex';

export type PackageSource = Pick<InstalledAppsPort, 'getApkIdentity' | 'getInstalledVersionCode'>;

async function isObsoleteApk(packages: PackageSource, path: string): Promise<boolean> {
  const identity = await packages.getApkIdentity(path);
  if (!identity) {
    return false;
  }
  const installedVersionCode = await packages.getInstalledVersionCode(identity.packageName);
  return installedVersionCode !== null && installedVersionCode >= identity.versionCode;
}

function findRule(
  rules: FileRule[],
  category: FileCategory,
  name: string,
  sizeBytes: number,
  ageMs: number,
): FileRule | null {
  for (let ruleIndex = 0; ruleIndex < rules.length; ruleIndex += 1) {
    const rule = rules[ruleIndex];
    if (rule.category === category && rule.matches(name, sizeBytes, ageMs)) {
      return rule;
    }
  }
  return null;
}

/** Applies the junk rules to the files of one directory after another. */
export function createJunkCollector() {
  const nowMs = Date.now();
  const itemsByGroup: Record<JunkGroup, JunkItem[]> = {
    temp: [],
    emptyDir: [],
    thumb: [],
    apk: [],
    log: [],
  };
  const rulesByScope = new Map<DirectoryScope, FileRule[]>();
  let totalBytes = 0;

  function getRules(scope: DirectoryScope): FileRule[] {
    let rules = rulesByScope.get(scope);
    if (!rules) {
      rules =
        scope.isProtected || scope.isInDocuments
          ? []
          : FILE_RULES.filter((rule) => rule.appliesTo(scope));
      rulesByScope.set(scope, rules);
    }
    return rules;
  }

  function addFiles(
    directory: IndexedDirectory,
    scope: DirectoryScope,
    startIndex: number,
    endIndex: number,
  ): void {
    const { fileNames, fileCategories, fileSizes, fileModifiedTimes } = directory;
    const pathPrefix = joinPath(directory.path, '');
    const rules = getRules(scope);
    let addedBytes = 0;
    for (let fileIndex = startIndex; fileIndex < endIndex; fileIndex += 1) {
      const name = fileNames[fileIndex];
      const sizeBytes = fileSizes[fileIndex];
      const modifiedMs = fileModifiedTimes[fileIndex];
      const rule = findRule(rules, fileCategories[fileIndex], name, sizeBytes, nowMs - modifiedMs);
      if (rule && !isProtectedFileName(name) && !isExcludedName(scope, name)) {
        const { group, selected, reason } = rule;
        const path = pathPrefix + name;
        itemsByGroup[group].push({
          path,
          type: 'file',
          sizeBytes,
          modifiedMs,
          group,
          selected,
          reason,
        });
        addedBytes += group === 'apk' ? 0 : sizeBytes;
      }
    }
    totalBytes += addedBytes;
  }

  return {
    addDirectory(directory: IndexedDirectory, scope: DirectoryScope): Promise<void> | void {
      const fileCount = directory.fileNames.length;
      if (getRules(scope).length === 0) {
        return;
      }
      return isShortLoop(fileCount)
        ? addFiles(directory, scope, 0, fileCount)
        : createTimeSlicer().forEachRange(fileCount, (startIndex, endIndex) =>
            addFiles(directory, scope, startIndex, endIndex),
          );
    },

    /** Leaves out APKs, which are only candidates until `finishCollection`. */
    getTotalBytes: () => totalBytes,

    /** Compares APK versions, which is slow. An APK left unchecked by `signal` is not junk. */
    async finishCollection(packages: PackageSource, signal?: AbortSignal) {
      const apk: JunkItem[] = [];
      for (const item of itemsByGroup.apk) {
        if (!signal?.aborted && (await isObsoleteApk(packages, item.path).catch(() => false))) {
          apk.push(item);
        }
      }
      return { ...itemsByGroup, apk };
    },
  };
}
