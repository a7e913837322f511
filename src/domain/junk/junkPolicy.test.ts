import { execFileSync } from 'node:child_process';
import { truncateSync, utimesSync } from 'node:fs';

import { subDays } from 'date-fns';

import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';

// Model-labelled cases that form one tree. A path that ends in a slash is a directory.
// Columns: path, expected result, size in bytes, age in days.
const CASES = [
  ['Notepad/cache/render.tmp', 'temp selected', 5_242_880, 0],
  ['Reader/Cache/page_17.TMP', 'temp selected', 81_000, 12],
  ['temp/export.temp', 'temp selected', 420_000, 40],
  ['Android/media/com.example.chat/.cache/img/a.cache', 'temp selected', 66_000, 9],
  ['Feed/cache/9e107d9d372bb6826bd81d3542a419d6.0', 'temp selected', 240_000, 20],
  ['Feed/cache/e4d909c290d0fb1ca068ffaddf22cbd0', 'temp selected', 190_000, 20],
  ['Editor/tmp/clip #1 100% [final].tmp', 'temp selected', 900_000, 3],
  ['Editor/tmp/旅行😀.tmp', 'temp selected', 12_000, 3],
  ['Editor/tmp/zero.tmp', 'temp selected', 0, 3],
  ['Navigator/cache/maps/region.map', 'temp unselected', 900_000_000, 200],
  ['Loader/temp/movie.part', 'temp unselected', 700_000_000, 30],
  ['Loader/temp/active.part', 'excluded', 300_000_000, 0],
  ['Scanner/temp/contract.pdf', 'excluded', 800_000, 100],
  ['Editor/cache/export.mp4', 'excluded', 52_000_000, 100],
  ['Editor/cache/IMG_0412.JPG', 'excluded', 3_100_000, 100],
  ['temp/photos.zip', 'excluded', 88_000_000, 100],
  ['Documents/temp/thesis.tmp', 'excluded', 310_000, 100],
  ['Download/report.tmp', 'excluded', 64_000, 100],
  ['Geocache/finds.gpx', 'excluded', 15_000, 100],
  ['Templates/letter.tmp', 'excluded', 15_000, 100],
  ['Download/cache-design.pdf', 'excluded', 950_000, 100],
  ['Notepad/cache/.nomedia', 'excluded', 0, 100],
  ['Notepad/cache/notes.db', 'excluded', 410_000, 100],
  ['Notepad/cache/notes.db-wal', 'excluded', 32_000, 100],
  ['.privacy_safe/temp/8f3a', 'excluded', 3_000_000, 100],
  ['.SeedVaultAndroidBackup/tmp/x.tmp', 'excluded', 2_000_000, 100],
  ['Android/.Trash/com.example.gallery/cache/a.tmp', 'excluded', 2_000_000, 10],
  ['DCIM/Camera/.trashed-1801000000-a.mp4', 'excluded', 2_000_000_000, 10],
  ['Player/logs/player.log', 'log unselected', 1_200_000, 15],
  ['Player/logs/crash.log.3', 'log selected', 1_000_000, 45],
  ['Chat/Log/main_20260101.xlog', 'log selected', 2_400_000, 60],
  ['Player/cache/debug.log', 'log selected', 50_000, 15],
  ['Player/logs/current.log', 'log unselected', 9_000, 0],
  ['Drone/logs/flight-2026-08-01.csv', 'excluded', 700_000, 150],
  ['Tracker/logs/ride.gpx', 'excluded', 210_000, 150],
  ['history.log', 'excluded', 30_000_000, 300],
  ['games/com.example.blocks/worlds/w1/db/000003.log', 'excluded', 2_000_000, 400],
  ['games/com.example.blocks/worlds/w1/db/CURRENT', 'excluded', 16, 400],
  ['games/com.example.blocks/worlds/w1/db/MANIFEST-000002', 'excluded', 90, 400],
  ['Wallet/cache/store/000005.log', 'excluded', 64_000, 400],
  ['Wallet/cache/store/CURRENT', 'excluded', 16, 400],
  ['Wallet/cache/store/MANIFEST-000004', 'excluded', 90, 400],
  ['TWRP/BACKUPS/serial/logs/recovery.log', 'excluded', 120_000, 300],
  ['DCIM/.thumbnails/1611.jpg', 'thumb selected', 24_000, 200],
  ['Movies/.thumbnails/88.jpg', 'thumb selected', 31_000, 200],
  ['DCIM/.thumbnails/.thumbdata4--1967290299', 'thumb selected', 350_000_000, 200],
  ['DCIM/.thumbnails/.nomedia', 'excluded', 0, 200],
  ['Movies/.thumbnails/.database_uuid', 'excluded', 36, 200],
  ['DCIM/.thumbnails/IMG_2291.jpg', 'excluded', 4_800_000, 200],
  ['Editor/thumbnails/1.jpg', 'excluded', 40_000, 200],
  ['Download/maps-9.apk', 'apk selected', 41_000_000, 60],
  ['Download/Notes.APK', 'apk selected', 12_000_000, 60],
  ['APKs/tools/reader.apk', 'apk selected', 9_000_000, 60],
  ['Download/maps-11.apk', 'excluded', 42_000_000, 1],
  ['Download/game.apk', 'excluded', 150_000_000, 300],
  ['Download/truncated.apk', 'excluded', 3_000, 300],
  ['Download/NB/com.example.notes/2026-08-01/base.apk', 'excluded', 12_000_000, 150],
  ['Download/App Backups/notes.apk', 'excluded', 12_000_000, 150],
  ['Projects/release/notes.apk', 'excluded', 12_000_000, 150],
  ['Feed/cache/video/', 'emptyDir selected', 0, 90],
  ['OldApp/', 'emptyDir unselected', 0, 90],
  ['Removed/data/files/', 'emptyDir unselected', 0, 90],
  ['Podcasts/', 'excluded', 0, 90],
  ['Ringtones/', 'excluded', 0, 90],
  ['Sync/.stfolder/', 'excluded', 0, 90],
  ['Android/media/com.example.mail/', 'excluded', 0, 90],
  ['Hidden/.nomedia', 'excluded', 0, 90],
  ['temp/Photo.HEIC', 'excluded', 1_000, 30],
  ['temp/notes.txt', 'excluded', 1_000, 30],
  ['temp/app.apk', 'excluded', 1_000, 30],
  ['temp/msgstore.db.crypt', 'excluded', 1_000, 30],
  ['temp/notes.sdocx', 'excluded', 1_000, 30],
  ['temp/keys.kdbx', 'excluded', 1_000, 30],
  ['temp/photos.7z.001', 'excluded', 1_000, 30],
  ['temp/.pending-1-a.tmp', 'excluded', 1_000, 30],
  ['temp/six-days.crdownload', 'excluded', 1_000, 6],
  ['DOCUMENTS/Drafts/', 'excluded', 0, 30],
  ['Work/Documents/tmp/a.tmp', 'temp selected', 1_000, 30],
  ['Android/data/com.example.a/cache/a.tmp', 'excluded', 1_000, 30],
  ['My Recycle Bin/tmp/a.tmp', 'excluded', 1_000, 30],
  ['Pictures/.thumbnails/limit.jpg', 'thumb selected', 1_000_000, 30],
  ['Pictures/.thumbnails/over-limit.jpg', 'excluded', 1_000_001, 30],
  ['Pictures/.thumbnails/clip.mp4', 'excluded', 1_000, 30],
  ['Pictures/.thumbnails/.trashed-1-a.jpg', 'excluded', 1_000, 30],
  ['Player/logs/future.log', 'log unselected', 1_000, -3],
  ['Music/Unsorted/', 'emptyDir unselected', 0, 30],
  ['Player/logs/crash.log', 'log unselected', 1_000, 0],
  ['Irc/logs/net/#room.log', 'log unselected', 9_000, 200],
  ['Irc/logs/net/#room.log.1', 'log unselected', 9_000, 200],
  ['Irc/logs/debug/#room.log', 'log unselected', 9_000, 200],
  ['Player/logs/LogCat-2.log', 'log selected', 9_000, 200],
  ['Player/logs/http_error.log', 'log selected', 9_000, 200],
  ['Player/logs/error.json', 'excluded', 9_000, 200],
  ['Player/.logs/session.log', 'log selected', 9_000, 200],
  ['Player/tmp/session.log', 'log selected', 9_000, 200],
  ['Logs/modem/session.log', 'log selected', 9_000, 200],
  ['Projects/site/.git/HEAD', 'excluded', 9_000, 200],
  ['Projects/site/fixtures/logs/error.log', 'excluded', 9_000, 200],
  ['Projects/site/build/', 'excluded', 0, 200],
  ['Projects/submodule/.git', 'excluded', 9_000, 200],
  ['Projects/submodule/tmp/a.tmp', 'excluded', 9_000, 200],
  ['Projects/tmp/a.tmp', 'temp selected', 9_000, 200],
  ['tmp/.git', 'excluded', 9_000, 200],
  ['tmp/a.tmp', 'excluded', 9_000, 200],
  ['Notes/.Obsidian/', 'excluded', 0, 200],
  ['Notes/temp/draft.tmp', 'excluded', 9_000, 200],
  ['.git/HEAD', 'excluded', 9_000, 200],
  ['MIUI/Gallery/cloud/secretAlbum/tmp/a.tmp', 'excluded', 9_000, 200],
  ['temp/photo.lsa', 'excluded', 9_000, 200],
];

const APK_IDENTITIES = [
  ['Download/maps-9.apk', 'com.example.maps', 9],
  ['Download/Notes.APK', 'com.example.notes', 42],
  ['APKs/tools/reader.apk', 'com.example.reader', 3],
  ['Download/maps-11.apk', 'com.example.maps', 11],
  ['Download/game.apk', 'com.example.game', 5],
  ['Download/NB/com.example.notes/2026-08-01/base.apk', 'com.example.notes', 42],
  ['Download/App Backups/notes.apk', 'com.example.notes', 41],
  ['Projects/release/notes.apk', 'com.example.notes', 40],
];

const INSTALLED_VERSION_CODES = {
  'com.example.maps': 10,
  'com.example.notes': 42,
  'com.example.reader': 7,
};

function createCaseTree() {
  const rootPath = createTemporaryDirectory(Object.fromEntries(CASES.map(([path]) => [path, ''])));
  for (const [path, , sizeBytes, ageDays] of CASES.filter(([path]) => !path.endsWith('/'))) {
    const modifiedAt = subDays(new Date(), ageDays);
    // Extending a file makes it sparse, so it takes no space.
    truncateSync(`${rootPath}/${path}`, sizeBytes);
    utimesSync(`${rootPath}/${path}`, modifiedAt, modifiedAt);
  }
  return rootPath;
}

function createPackagesFile() {
  const apkFiles = Object.fromEntries(
    APK_IDENTITIES.map(([path, packageName, versionCode]) => [path, { packageName, versionCode }]),
  );
  const text = JSON.stringify({ installed: INSTALLED_VERSION_CODES, apkFiles });
  return `${createTemporaryDirectory({ 'packages.json': text })}/packages.json`;
}

describe('junk policy, through the scan command on a real directory', () => {
  let rootPath;
  let items;

  beforeAll(() => {
    rootPath = createCaseTree();
    const command = ['dev/scan/index.ts', rootPath, '--packages', createPackagesFile()];
    const output = execFileSync(process.execPath, ['--import', 'tsx', ...command]);
    items = JSON.parse(output).scanResult.items;
  });

  it.each(CASES)('%s is %s', (path, expectedResult) => {
    const item = items.find((candidate) => `${rootPath}/${path}/`.startsWith(`${candidate.path}/`));

    const result = item ? `${item.group} ${item.selected ? 'selected' : 'unselected'}` : 'excluded';

    expect(result).toBe(expectedResult);
  });
});
