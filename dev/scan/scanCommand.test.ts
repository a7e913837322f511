import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { createFakeDatabase } from '../../test/fakes/fakeDatabase';
import { renderScene } from '../../test/fakes/fakePhotoPixels';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';

function runScan(...commandArguments) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', `${__dirname}/index.ts`, ...commandArguments],
    { encoding: 'utf8' },
  );
}

describe('scan command', () => {
  it('prints the junk and the snapshot, and deletes nothing', () => {
    const rootPath = createTemporaryDirectory({
      'App/cache/a #1.tmp': 'abc',
      'DCIM/b.jpg': 'abcde',
    });

    const { scanResult, snapshot } = JSON.parse(runScan(`${rootPath}/`).stdout);

    const expectedItem = { path: `${rootPath}/App/cache/a #1.tmp`, group: 'temp', selected: true };
    expect(scanResult).toMatchObject({ state: 'done', totalBytes: 3, items: [expectedItem] });
    expect(snapshot.byCategory).toMatchObject({ images: 5, other: 3 });
    expect(existsSync(expectedItem.path)).toBe(true);
  });

  it('compares APK versions from a packages file with a byte order mark', () => {
    const packages = {
      installed: { 'com.example.a': 10 },
      apkFiles: { 'Download/a.apk': { packageName: 'com.example.a', versionCode: 9 } },
    };
    const rootPath = createTemporaryDirectory({
      'Download/a.apk': 'apk',
      'packages.json': `\uFEFF${JSON.stringify(packages)}`,
    });

    const { stdout } = runScan(rootPath, '--packages', `${rootPath}/packages.json`);

    expect(JSON.parse(stdout).scanResult.items).toMatchObject([{ group: 'apk' }]);
  });

  it('adds similar groups, and decodes no photo again with a database', async () => {
    const raw = { width: 800, height: 800, channels: 1 };
    const photo = sharp(Buffer.from(renderScene({ sceneSeed: 1 }, 800)), { raw }).jpeg();
    const rootPath = createTemporaryDirectory({
      'a.jpg': await photo.clone().resize(400).toBuffer(),
      'b.jpg': await photo.toBuffer(),
      'damaged.jpg': 'abc',
    });
    const commandArguments = [rootPath, '--similar', '--database', `${rootPath}/scan.db`];
    runScan(...commandArguments);

    expect(JSON.parse(runScan(...commandArguments).stdout)).toMatchObject({
      similarGroups: [[`${rootPath}/b.jpg`, `${rootPath}/a.jpg`]],
      decodedPhotoCount: 0,
      skippedPhotoCount: 1,
    });
  });

  it('adds duplicate groups with the copy to keep first', () => {
    const content = Buffer.alloc(100_000, 'photo');
    const rootPath = createTemporaryDirectory({
      'Album/a.jpg': content,
      'DCIM/Camera/a.jpg': content,
    });

    const { duplicateGroups } = JSON.parse(runScan(rootPath, '--duplicates').stdout);

    expect(duplicateGroups).toEqual([[`${rootPath}/DCIM/Camera/a.jpg`, `${rootPath}/Album/a.jpg`]]);
  });

  it('adds what "All" selects in each suggestion', () => {
    const content = Buffer.alloc(100_000, 'song');
    const rootPath = createTemporaryDirectory({
      'Alarms/a.mp3': content,
      'Download/a.mp3': content,
      'Ringtones/a.mp3': content,
    });

    const { suggestions } = JSON.parse(runScan(rootPath, '--suggestions').stdout);

    expect(suggestions).toEqual([{ kind: 'duplicates', paths: [`${rootPath}/Download/a.mp3`] }]);
  });

  it('names the invalid field of a packages file', () => {
    const rootPath = createTemporaryDirectory({ 'packages.json': '{"installed":{"a":"9"}}' });

    const result = runScan(rootPath, '--packages', `${rootPath}/packages.json`);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('installed.a') });
  });

  it('exits with one line for a missing root', () => {
    expect(runScan('/missing/root')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'root_directory must be an existing directory, got /missing/root\n',
    });
  });
});

describe('scan command with --database', () => {
  const content = Buffer.alloc(100_000, 'photo');
  let rootPath;
  let databasePath;

  beforeEach(() => {
    rootPath = createTemporaryDirectory({ 'a.jpg': content, 'b.jpg': content });
    databasePath = `${rootPath}/hashes.db`;
  });

  function findDuplicates() {
    const { stdout, stderr } = runScan(rootPath, '--duplicates', '--database', databasePath);
    return { ...JSON.parse(stdout), stderr };
  }

  it('reads no file on its second run', () => {
    findDuplicates();

    expect(findDuplicates()).toMatchObject({
      hashedBytes: 0,
      duplicateGroups: [expect.any(Array)],
    });
  });

  it('names a corrupt file, leaves it unchanged and still finds the duplicates', () => {
    writeFileSync(databasePath, 'Not a database');

    expect(findDuplicates()).toMatchObject({
      stderr: expect.stringContaining(`${databasePath} is corrupt`),
      duplicateGroups: [expect.any(Array)],
    });
    expect(readFileSync(databasePath, 'utf8')).toBe('Not a database');
  });

  it("leaves another program's database unchanged", async () => {
    const database = createFakeDatabase();
    await database.executeSql('CREATE TABLE notes (text)');
    const bytes = Buffer.from(await database.exportBytes());
    writeFileSync(databasePath, bytes);

    expect(findDuplicates().stderr).toContain("does not have Sparebyte's schema");
    expect(readFileSync(databasePath).equals(bytes)).toBe(true);
  });
});
