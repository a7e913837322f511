import { type DirectoryScope, isExcludedName } from './directoryScope';
import { FILE_RULES, isProtectedFileName } from './fileRules';
import { createJunkItem, type JunkItem } from './junkItem';
import type { InstalledAppsPort } from '../../ports/installedApps';
import type { TimeSlicer } from '../../utils/timeSlicer';
import { getFileEntry, type IndexedDirectory } from '../storage/storageIndex';

export type PackageSource = Pick<InstalledAppsPort, 'getApkIdentity' | 'getInstalledVersionCode'>;

export interface JunkFileOptions {
  packages: PackageSource;
  nowMs: number;
  slicer: TimeSlicer;
  /** Stops the APK checks, which are slow. An APK that was not checked is not junk. */
  signal?: AbortSignal;
}

async function isObsoleteApk(packages: PackageSource, path: string): Promise<boolean> {
  const identity = await packages.getApkIdentity(path);
  if (!identity) {
    return false;
  }
  const installedVersionCode = await packages.getInstalledVersionCode(identity.packageName);
  return installedVersionCode !== null && installedVersionCode >= identity.versionCode;
}

/** Applies the junk rules to the files directly in `directory`. */
export async function findJunkFiles(
  directory: IndexedDirectory,
  scope: DirectoryScope,
  { packages, nowMs, slicer, signal }: JunkFileOptions,
): Promise<JunkItem[]> {
  const rules = FILE_RULES.filter((rule) => rule.appliesTo(scope));
  if (scope.isProtected || scope.isInDocuments || rules.length === 0) {
    return [];
  }

  const items: JunkItem[] = [];
  const apkCandidates: JunkItem[] = [];
  await slicer.forEach(directory.fileNames, (name, fileIndex) => {
    const category = directory.fileCategories[fileIndex];
    const sizeBytes = directory.fileSizes[fileIndex];
    const ageMs = nowMs - directory.fileModifiedTimes[fileIndex];
    const matchingRule = rules.find(
      (rule) => rule.category === category && rule.matches(name, sizeBytes, ageMs),
    );
    if (matchingRule && !isProtectedFileName(name) && !isExcludedName(scope, name)) {
      const targetList = matchingRule.group === 'apk' ? apkCandidates : items;
      targetList.push(createJunkItem(getFileEntry(directory, fileIndex), matchingRule));
    }
  });

  for (const candidate of apkCandidates) {
    if (!signal?.aborted && (await isObsoleteApk(packages, candidate.path).catch(() => false))) {
      items.push(candidate);
    }
  }
  return items;
}
