import { listStepFiles, type PlanStep } from './planSteps';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler } from '../../utils/errors';
import { getBaseName, getParentPath } from '../../utils/paths';
import { isObsoleteApk, type PackageSource } from '../junk/junkFiles';
import type { JunkItem } from '../junk/junkItem';
import type { DeletionFailure } from '../operations/deleteEntries';
import { checkUnchanged, type DeletionFailureReason } from '../operations/deletionChecks';
import { isOldChatBackup } from '../suggestions/chatBackups';
import type { SuggestionKind } from '../suggestions/suggestion';

/** Returns `packages` as they will be once the apps of `steps` are uninstalled. */
function omitPlannedApps(packages: PackageSource, steps: readonly PlanStep[]): PackageSource {
  const apps = steps.flatMap((step) => step.apps ?? []);
  return {
    getApkIdentity: (path) => packages.getApkIdentity(path),
    getInstalledVersionCode: async (packageName) =>
      apps.some((app) => app.packageName === packageName)
        ? null
        : packages.getInstalledVersionCode(packageName),
  };
}

/**
 * An installer is obsolete only while its app is installed, and a chat backup only beside newer ones.
 * Checks both again, and returns the files of `steps` that must stay. It never rejects.
 */
export async function findNeededFiles(
  { fileSystem, installedApps }: { fileSystem: FileSystemPort; installedApps: PackageSource },
  steps: readonly PlanStep[],
): Promise<DeletionFailure[]> {
  const listFiles = (kind: SuggestionKind) =>
    listStepFiles(steps.filter((step) => step.kind === kind));
  const failures: DeletionFailure[] = [];

  async function checkFiles(
    files: StorageEntry[],
    reason: DeletionFailureReason,
    isObsolete: (path: string) => Promise<boolean>,
  ): Promise<void> {
    for (const file of files) {
      if (!(await isObsolete(file.path).catch(createErrorHandler('findNeededFiles', false)))) {
        const changeReason = await checkUnchanged(fileSystem, file);
        failures.push({ path: file.path, reason: changeReason ?? reason });
      }
    }
  }

  const packages = omitPlannedApps(installedApps, steps);
  const junkItems = listFiles('junk') as JunkItem[];
  const installers = junkItems.filter(({ reason }) => reason === 'obsoleteApk');
  await checkFiles(installers, 'neededInstaller', (path) => isObsoleteApk(packages, path));
  await checkFiles(listFiles('oldChatBackups'), 'neededBackup', async (path) =>
    isOldChatBackup(getBaseName(path), await fileSystem.listDirectory(getParentPath(path))),
  );
  return failures;
}
