import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runWithDatabase } from './databaseFile';
import { createMediaReport } from './mediaReport';
import { loadPackageSource } from './packagesFile';
import { createScanReport } from './scanReport';
import { createSimilarReport } from './similarReport';
import {
  createDuplicatesReport,
  createSuggestionsReport,
  findSuggestionInputs,
} from './suggestionsReport';
import { scanJunk } from '../../src/domain/junk/scanJunk';
import { countUnreadableDirectories } from '../../src/domain/storage/storageIndex';
import { createStorageIndexStore } from '../../src/domain/storage/storageIndexStore';
import { MAX_DEPTH, MAX_ENTRY_COUNT } from '../../src/domain/storage/walkStorage';
import { listTrash } from '../../src/domain/trash/listTrash';
import { formatInteger } from '../../src/utils/formatNumber';
import { createNodeFileSystem } from '../../test/fakes/nodeFileSystem';

const USAGE =
  'Usage: npm run --silent scan -- <root_directory> [--packages <file.json>] [--database <file>] [--duplicates] [--suggestions] [--similar] [--media]';

/** npm runs a script in the project root, and reports the caller's directory as INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

async function runScanCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      packages: { type: 'string' },
      database: { type: 'string' },
      duplicates: { type: 'boolean' },
      suggestions: { type: 'boolean' },
      similar: { type: 'boolean' },
      media: { type: 'boolean' },
    },
  });
  if (positionals.length !== 1 || positionals[0] === '') {
    throw new Error(USAGE);
  }
  const rootPath = resolveArgumentPath(positionals[0]);
  if (!statSync(rootPath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`root_directory must be an existing directory, got ${rootPath}`);
  }

  const startedAt = new Date().toISOString();
  const fileSystem = createNodeFileSystem(rootPath);
  const packagesPath = values.packages && resolveArgumentPath(values.packages);
  const packages = await loadPackageSource(rootPath, packagesPath);
  const scan = await scanJunk(
    createStorageIndexStore(fileSystem, fileSystem.internalVolume),
    packages,
  );
  const report = createScanReport(
    scan,
    await fileSystem.getDiskSpace(fileSystem.internalVolume),
    (await listTrash(fileSystem, [fileSystem.internalVolume])).sizeBytes,
    startedAt,
  );
  if (values.duplicates || values.suggestions || values.similar) {
    const databasePath = values.database && resolveArgumentPath(values.database);
    await runWithDatabase(databasePath, async (database) => {
      if (values.duplicates || values.suggestions) {
        const inputs = await findSuggestionInputs({ fileSystem, packages, database }, scan.index);
        Object.assign(
          report,
          values.duplicates && createDuplicatesReport(inputs),
          values.suggestions && (await createSuggestionsReport(inputs)),
        );
      }
      Object.assign(report, values.similar && (await createSimilarReport(database, scan.index)));
    });
  }
  const media = values.media ? await createMediaReport(fileSystem, scan.index) : {};
  console.log(JSON.stringify({ ...report, ...media }, null, 2));

  const unreadableCount = countUnreadableDirectories(scan.index);
  if (unreadableCount > 0) {
    const noun = unreadableCount === 1 ? 'directory' : 'directories';
    console.error(`Skipped ${formatInteger(unreadableCount)} unreadable ${noun}.`);
  }
  if (scan.outcome !== 'complete') {
    const limit =
      scan.outcome === 'depthLimit'
        ? `${MAX_DEPTH} folder levels`
        : `${formatInteger(MAX_ENTRY_COUNT)} files and folders`;
    console.error(`The scan stopped at its limit of ${limit}.`);
  }
}

function reportFailure(error: Error): void {
  console.error(error.message.replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}

process.stdout.on('error', reportFailure);
runScanCommand().catch(reportFailure);
