import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { PackageSource } from '../../src/domain/junk/junkFiles';

const packagesSchema = z.object({
  installed: z.record(z.string(), z.int()).default({}),
  apkFiles: z
    .record(z.string(), z.object({ packageName: z.string(), versionCode: z.int() }))
    .default({}),
});

async function readPackagesFile(packagesPath: string) {
  try {
    // Unlike Buffer.toString, TextDecoder drops a byte order mark.
    return packagesSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(packagesPath))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Cannot read the --packages file ${packagesPath}: ${cause}`);
  }
}

/** Stands in for Android's package manager. Without a file, no APK is readable. */
export async function loadPackageSource(
  rootPath: string,
  packagesPath: string | undefined,
): Promise<PackageSource> {
  const { installed, apkFiles } =
    packagesPath === undefined ? packagesSchema.parse({}) : await readPackagesFile(packagesPath);
  const versionCodes = new Map(Object.entries(installed));
  const identities = new Map(
    Object.entries(apkFiles).map(([apkPath, identity]) => [
      path.resolve(rootPath, apkPath),
      identity,
    ]),
  );
  return {
    getApkIdentity: async (apkPath) => identities.get(apkPath) ?? null,
    getInstalledVersionCode: async (packageName) => versionCodes.get(packageName) ?? null,
  };
}
