import { createAppStore } from './createAppStore';
import { runPlan } from './runPlan';
import { refreshStorageAccess, setVolumes } from './storageStatusSlice';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createFakeApp, createFakeInstalledApps } from '../../test/fakes/fakeInstalledApps';
import { CARD_VOLUME } from '../../test/fakes/fakeVolumes';
import { createFileEntry } from '../../test/fakes/fileTree';

const keptCopy = createFileEntry({ path: 'DCIM/Camera/a.jpg' });
const extraCopy = createFileEntry({ path: 'Download/a.jpg' });
const download = createFileEntry({ path: 'Download/b.pdf' });
const apps = ['Chess', 'Maps', 'Piano'].map((label) => createFakeApp(label));
const STEPS = [
  { kind: 'unusedApps', action: 'uninstall', files: [], apps },
  { kind: 'movableFiles', action: 'move', files: [keptCopy] },
  { kind: 'oldDownloads', action: 'trash', files: [download] },
  { kind: 'duplicates', action: 'delete', files: [{ ...extraCopy, keptCopy }] },
];

describe('runPlan', () => {
  let fileSystem;
  let installedApps;
  let store;

  beforeEach(async () => {
    fileSystem = createFakeFileSystem([keptCopy, extraCopy, download]);
    fileSystem.mountCard();
    installedApps = createFakeInstalledApps({ apps });
    ({ store } = createAppStore({ ...createFakeServices(), fileSystem, installedApps }));
    store.dispatch(setVolumes([fileSystem.internalVolume, CARD_VOLUME]));
    await store.dispatch(refreshStorageAccess());
  });

  it('deletes a duplicate before its kept copy moves', async () => {
    const { removal, move } = await store.dispatch(runPlan(STEPS, { card: CARD_VOLUME }));

    expect(removal.failures).toEqual([]);
    expect(move.moves).toMatchObject([{ sourcePath: keptCopy.path }]);
  });

  it('trashes only the files of a trash step', async () => {
    const { removal } = await store.dispatch(runPlan(STEPS, { card: CARD_VOLUME }));

    expect(removal.trashedItems).toMatchObject([{ originalPath: download.path }]);
  });

  it('reports what a cancel left untouched in each later phase', async () => {
    const controller = new AbortController();
    const onProgress = ({ phase }) => phase === 'moving' && controller.abort();

    const result = await store.dispatch(
      runPlan(STEPS, { card: CARD_VOLUME, signal: controller.signal, onProgress }),
    );

    expect(result).toMatchObject({
      removal: { deletedPaths: { length: 2 }, cancelledCount: 0 },
      move: { moves: [], cancelledCount: 1 },
      uninstall: { uninstalled: [], cancelled: apps },
      wasCancelled: true,
    });
  });

  it.each([
    ['keeps', 'is uninstalled', apps, true],
    ['deletes', 'stays', apps.slice(1), false],
  ])('%s the installer of an app that %s', async (_action, _fate, plannedApps, isKept) => {
    const installer = createFileEntry({ path: 'Download/chess.apk' });
    fileSystem.writeEntry(installer);
    const identity = { packageName: apps[0].packageName, versionCode: 1 };
    jest.spyOn(installedApps, 'getApkIdentity').mockResolvedValue(identity);
    jest.spyOn(installedApps, 'getInstalledVersionCode').mockResolvedValue(1);

    await store.dispatch(
      runPlan([
        { kind: 'junk', action: 'delete', files: [{ ...installer, reason: 'obsoleteApk' }] },
        { kind: 'unusedApps', action: 'uninstall', files: [], apps: plannedApps },
      ]),
    );

    expect(fileSystem.hasEntry(installer.path)).toBe(isKept);
  });

  describe('with an old chat backup', () => {
    const backups = ['msgstore-2026-12-29.1', 'msgstore-2026-12-30.1', 'msgstore'].map((name) =>
      createFileEntry({ path: `WhatsApp/Databases/${name}.db.crypt14` }),
    );
    const [oldBackup, ...newerBackups] = backups;
    const steps = [{ kind: 'oldChatBackups', action: 'delete', files: [oldBackup] }];

    beforeEach(() => backups.forEach((backup) => fileSystem.writeEntry(backup)));

    it('deletes it beside the newer ones', async () => {
      const { removal } = await store.dispatch(runPlan(steps));

      expect(removal.deletedPaths).toEqual([oldBackup.path]);
    });

    it.each(newerBackups)('keeps it once $path is gone', async ({ path }) => {
      fileSystem.removeEntry(path);

      const { removal } = await store.dispatch(runPlan(steps));

      expect(removal).toMatchObject({ deletedPaths: [], failures: [{ reason: 'neededBackup' }] });
    });
  });

  it('continues with the next app after a declined or failed uninstall', async () => {
    jest
      .spyOn(installedApps, 'requestUninstall')
      .mockResolvedValueOnce('cancelled')
      .mockRejectedValueOnce(new Error('No activity'));

    const { uninstall } = await store.dispatch(runPlan(STEPS.slice(0, 1)));

    expect(uninstall).toEqual({ cancelled: [apps[0]], failed: [apps[1]], uninstalled: [apps[2]] });
  });
});
