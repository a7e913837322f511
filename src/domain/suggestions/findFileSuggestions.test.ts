import { findFileSuggestions } from './findFileSuggestions';
import { rankSuggestions } from './suggestion';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakeInstalledApps } from '../../../test/fakes/fakeInstalledApps';
import { createFileEntry, toAbsolutePath } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';
import { MB } from '../../utils/units';
import { createDatabase } from '../database/database';
import { findDuplicates } from '../duplicates/findDuplicates';
import { findSelectedJunk } from '../junk/selectedJunk';

const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp';

const mediaCodec = {
  probeVideo: async (path) => ({
    width: 1920,
    height: 1080,
    durationMs: path.endsWith('hour.mp4') ? 3_600_000 : 60_000,
  }),
};

async function findSuggestions(entries, { excludedPaths = [], keptPaths = [] } = {}) {
  const fileSystem = createFakeFileSystem(entries);
  const index = await buildIndex(fileSystem);
  const junk = await findSelectedJunk(index, createFakeInstalledApps(), { excludedPaths });
  const database = createDatabase(createFakeDatabase());
  const duplicates = await findDuplicates({ fileSystem, database }, index, {
    junkPaths: junk.paths,
    excludedPaths,
  });
  const options = {
    junk,
    duplicates,
    keptCopies: { paths: new Set(keptPaths), chosenPaths: new Set() },
    excludedPaths,
    largeFileBytes: 10 * MB,
    mediaCodec,
    savingsCache: new Map(),
  };
  return rankSuggestions(await findFileSuggestions(index, options));
}

// In the expected rank order. Columns: path, size in MB, age in days, expected kind.
const SUGGESTED_FILES = [
  ['App/cache/a.tmp', 50, 200, 'junk'],
  ['mtklog/mobilelog/main_log_1', 50, 200, 'phoneLogs'],
  [`${WHATSAPP}/.Shared/a.enc.tmp`, 50, 200, 'chatLeftovers'],
  ['DCIM/Camera/.trashed-1-a.mp4', 200, 1, 'trash'],
  ['Download/film.crdownload', 200, 100, 'unfinishedDownloads'],
  ['DCIM/SCREENSHOTS/a.png', 1, 91, 'oldScreenshots'],
  ['Download/manual.pdf', 200, 91, 'oldDownloads'],
  ['Download/minute.mp4', 200, 8, 'largeDownloads'],
  [`${WHATSAPP}/Media/WhatsApp Video/Sent/a.mp4`, 200, 1, 'chatMedia'],
  ['DCIM/Camera/minute.mp4', 200, 200, 'compressibleVideos'],
  ['Movies/hour.mp4', 200, 91, 'largeFiles'],
];

function createCaseEntry([path, sizeMb, ageDays]) {
  return createFileEntry({ path, sizeBytes: sizeMb * MB, ageDays });
}

describe('findFileSuggestions', () => {
  it('puts each file in one suggestion, from the safest to the most personal', async () => {
    const suggestions = await findSuggestions(SUGGESTED_FILES.map(createCaseEntry));

    expect(suggestions).toMatchObject(
      SUGGESTED_FILES.map(([path, , , kind]) => ({
        kind,
        files: [{ path: toAbsolutePath(path) }],
      })),
    );
  });

  it.each(['excludedPaths', 'keptPaths'])('suggests none of the %s', async (optionName) => {
    const entries = SUGGESTED_FILES.map(createCaseEntry);
    const paths = entries.map((entry) => entry.path);

    expect(await findSuggestions(entries, { [optionName]: paths })).toEqual([]);
  });

  it.each([
    ['Download/film.crdownload', 50, 6],
    ['Download/manual.pdf', 50, 89],
    ['Pictures/Screenshots/a.png', 1, 89],
    ['Music/song.mp3', 9, 900],
    [`${WHATSAPP}/Databases/msgstore.db.crypt15`, 500, 900],
    [`${WHATSAPP}/Backups/stickers.zip`, 500, 900],
    ['Download/signal-2025-01-01.backup', 500, 900],
    ['Download/passwords.kdbx', 1, 900],
    ['PhotoVault/.trashed-1-a.mp4', 500, 900],
    ['DCIM/.pending-1-a.mp4', 500, 900],
  ])('does not suggest %s of %i MB, %i days old', async (path, sizeMb, ageDays) => {
    expect(await findSuggestions([createCaseEntry([path, sizeMb, ageDays])])).toEqual([]);
  });

  it('counts only extra copies, and puts the kept copy in no other suggestion', async () => {
    const copies = ['Download/a.zip', 'Download/b.zip'].map((path) =>
      createFileEntry({ path, sizeBytes: 50 * MB, ageDays: 200, contentId: 'a' }),
    );

    expect(await findSuggestions(copies)).toMatchObject([
      { kind: 'duplicates', itemCount: 1, sizeBytes: 50 * MB },
    ]);
  });

  it('lists a copy that "All" skips, but does not count it', async () => {
    const copies = ['Alarms/a.mp3', 'Ringtones/a.mp3'].map((path) =>
      createFileEntry({ path, sizeBytes: MB, contentId: 'a' }),
    );

    expect(await findSuggestions(copies)).toMatchObject([
      { kind: 'duplicates', itemCount: 0, sizeBytes: 0, files: { length: 2 } },
    ]);
  });

  it("gives a file in Android's trash its original name", async () => {
    const [{ files }] = await findSuggestions([
      createFileEntry({ path: 'DCIM/.trashed-1801-2-a.jpg' }),
    ]);

    expect(files).toMatchObject([{ displayPath: toAbsolutePath('DCIM/2-a.jpg') }]);
  });

  it('counts the estimated saving of a video, not its size', async () => {
    const [{ sizeBytes }] = await findSuggestions([createCaseEntry(['DCIM/minute.mp4', 200, 1])]);

    expect(sizeBytes).toBeGreaterThan(170 * MB);
    expect(sizeBytes).toBeLessThan(190 * MB);
  });
});
