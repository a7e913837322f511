import type { DirectoryScope, ScopeResolver } from './directoryScope';
import { FILE_RULES, type FileRule } from './fileRules';
import type { JunkGroup, JunkItem } from './junkItem';
import { isProtectedFileName, type Protection } from './protection';
import type { InstalledAppsPort } from '../../ports/installedApps';
import { createErrorHandler } from '../../utils/errors';
import { memoize } from '../../utils/memoize';
import { forEachFile, type IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory } from '../storage/storageIndex';

export type PackageSource = Pick<InstalledAppsPort, 'getApkIdentity' | 'getInstalledVersionCode'>;

export async function isObsoleteApk(packages: PackageSource, path: string): Promise<boolean> {
  const identity = await packages.getApkIdentity(path);
  if (!identity) {
    return false;
  }
  const installedVersionCode = await packages.getInstalledVersionCode(identity.packageName);
  return installedVersionCode !== null && installedVersionCode >= identity.versionCode;
}

function listApplicableRules(scope: DirectoryScope): FileRule[] {
  return scope.isInDocuments ? [] : FILE_RULES.filter((rule) => rule.appliesTo(scope));
}

function findRule(rules: FileRule[], file: IndexedFile, ageMs: number): FileRule | null {
  for (let ruleIndex = 0; ruleIndex < rules.length; ruleIndex += 1) {
    const rule = rules[ruleIndex];
    if (rule.category === file.category && rule.matches(file, ageMs)) {
      return rule;
    }
  }
  return null;
}

/** Applies the junk rules to the files of one directory after another. */
export function createJunkCollector(getScope: ScopeResolver, protection: Protection) {
  const nowMs = Date.now();
  const itemsByGroup: Record<JunkGroup, JunkItem[]> = {
    temp: [],
    emptyDir: [],
    thumb: [],
    apk: [],
    log: [],
  };
  const getRules = memoize(listApplicableRules);
  let totalBytes = 0;

  function addFiles(directory: IndexedDirectory, rules: FileRule[]): Promise<void> {
    return forEachFile([directory], (file) => {
      const { path, sizeBytes, modifiedMs, name } = file;
      const rule = findRule(rules, file, nowMs - modifiedMs);
      if (rule && !isProtectedFileName(name) && !protection.isExcludedPath(path)) {
        const { group, selected, reason } = rule;
        itemsByGroup[group].push({
          path,
          type: 'file',
          sizeBytes,
          modifiedMs,
          group,
          selected,
          reason,
        });
        totalBytes += group === 'apk' ? 0 : sizeBytes;
      }
    });
  }

  return {
    addDirectory(directory: IndexedDirectory): Promise<void> | void {
      const rules = getRules(getScope(directory));
      if (rules.length > 0 && !protection.isProtectedDirectory(directory)) {
        return addFiles(directory, rules);
      }
    },

    /** Leaves out APKs, which are only candidates until `finishCollection`. */
    getTotalBytes: () => totalBytes,

    /** Compares APK versions, which is slow. After an abort, the remaining APKs are not junk. */
    async finishCollection(packages: PackageSource, signal?: AbortSignal) {
      const apk: JunkItem[] = [];
      for (const item of itemsByGroup.apk) {
        if (signal?.aborted) {
          break;
        }
        if (await isObsoleteApk(packages, item.path).catch(createErrorHandler('readApk', false))) {
          apk.push(item);
        }
      }
      return { ...itemsByGroup, apk };
    },
  };
}
