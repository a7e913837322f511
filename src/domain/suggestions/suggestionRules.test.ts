import { classifyFiles } from './classifyFiles';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry, toAbsolutePath } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';
import { getBaseName } from '../../utils/paths';
import { MB } from '../../utils/units';

const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp';
const BUSINESS = 'Android/media/com.whatsapp.w4b/WhatsApp Business';

async function classifyEntries(entryOptions, excludedPaths = []) {
  const index = await buildIndex(createFakeFileSystem(entryOptions.map(createFileEntry)));
  return classifyFiles(index, { excludedPaths, isClaimed: () => false, largeFileBytes: 500 * MB });
}

async function listKinds(entryOptions, excludedPaths) {
  return [...(await classifyEntries([entryOptions], excludedPaths)).keys()];
}

describe('suggestion rules', () => {
  it.each([
    ['trash', 'Android/.Trash/com.sec.android.gallery3d/1/a.mp4', 0],
    ['trash', 'Android/.Trash/com.sec.android.app.myfiles/1/DCIM/.!%#@$/a.jpg', 0],
    ['trash', 'MIUI/Gallery/cloud/.trashBin/a.mp4', 0],
    ['trash', 'dcim/.GLOBALTRASH/a.jpg', 0],
    ['trash', '.FilesByGoogleTrash/backup.zip', 0],
    ['chatLeftovers', `${WHATSAPP}/Media/.Statuses/a.mp4`, 7],
    ['chatLeftovers', `${WHATSAPP}/accounts/1001/.Thumbs/a.jpg`, 7],
    ['chatLeftovers', `${BUSINESS}/.trash/1/a`, 7],
    ['chatLeftovers', 'WHATSAPP/.shared/a.tmp', 7],
    ['phoneLogs', 'MIUI/debug_log/common/tcpdump/a.pcap', 1],
    ['phoneLogs', 'DebugLogger/mobilelog/APLog_1/main_log_1', 1],
    ['chatMedia', `${WHATSAPP}/Media/WhatsApp Documents/plan.dwg`, 0],
    ['chatMedia', 'WhatsApp Business/Media/WhatsApp Business Documents/Sent/plan', 0],
    ['oldScreenshots', 'DCIM/Screen recordings/a.mp4', 90],
    ['oldScreenshots', 'DCIM/ScreenRecorder/a.mp4', 90],
    ['oldScreenshots', 'Pictures/Screenshots/Record_1.mp4', 90],
    ['oldScreenshots', 'Movies/screen-20260314-093000.mp4', 90],
    ['largeDownloads', 'Download/Games/Game_1.2.xapk', 7],
  ])('gives the kind %s to %s at %i days', async (expectedKind, path, ageDays) => {
    expect(await listKinds({ path, ageDays, sizeBytes: 100 * MB })).toEqual([expectedKind]);
  });

  it.each([
    ['Pictures/.Trash/a.jpg', 400],
    ['Copy/Android/.Trash/a.jpg', 400],
    ['Android/.Trash/.nomedia', 400],
    ['Android/.Trash/.vault/a.jpg', 400],
    ['MIUI/Gallery/cloud/.trashBin/secretAlbum/a.jpg', 400],
    ['MIUI/Gallery/cloud/.trashBin/a.lsav', 400],
    ['MIUI/backup/AllBackup/1/Notes.bak', 400],
    ['MIUI/debug_log/a.pcap', 0.9],
    ['mtklog/backup/a.log', 400],
    ['Work/mtklog/a.pcap', 400],
    [`${WHATSAPP}/Media/.Statuses/a.mp4`, 6],
    [`${WHATSAPP}/Media/.Statuses/.nomedia`, 400],
    [`${WHATSAPP}/Media/.Links/a.jpg`, 400],
    [`${WHATSAPP}/Media/WhatsApp Documents/passwords.kdbx`, 400],
    [`${WHATSAPP}/Media/WhatsApp Stickers/index.dat`, 400],
    ['Other/.Shared/a.tmp', 400],
    ['Pictures/Family/Viber/a.jpg', 400],
    ['Pictures/Lines/a.jpg', 400],
    ['DCIM/Screen recordings/a.mp4', 89],
    ['Download/lecture.mkv', 6],
  ])('offers no %s at %d days', async (path, ageDays) => {
    expect(await listKinds({ path, ageDays, sizeBytes: 100 * MB })).toEqual([]);
  });

  it.each(['Android', 'android/.trash', 'Android/.Trash/a.jpg'])(
    'offers no trash if %s is excluded',
    async (excludedPath) => {
      const excludedPaths = [toAbsolutePath(excludedPath)];

      expect(await listKinds({ path: 'Android/.Trash/a.jpg' }, excludedPaths)).toEqual([]);
    },
  );

  it.each([
    [`${WHATSAPP}/accounts/1001/Media/WhatsApp Images/a.jpg`, 'whatsApp', false],
    ['WhatsApp/Media/WhatsApp Video/Sent/a.mp4', 'whatsApp', true],
    [`${BUSINESS}/Media/WhatsApp Business Audio/a.opus`, 'whatsAppBusiness', false],
    ['Pictures/Telegram/a.jpg', 'telegram', false],
    ['Movies/Viber/a.mp4', 'viber', false],
    ['Pictures/Messenger/a.jpg', 'messenger', false],
    ['Pictures/LINE/Album/a.jpg', 'line', false],
    ['Movies/WeiXin/a.mp4', 'weChat', false],
  ])('attributes %s to %s', async (path, app, isSent) => {
    const filesByKind = await classifyEntries([{ path }]);

    expect(filesByKind.get('chatMedia')).toMatchObject([{ chat: { app, isSent } }]);
  });
});

describe('old chat backups', () => {
  const OLD_NAME = 'msgstore-2026-12-29.1.db.crypt14';
  const NEWEST_NAME = 'MSGSTORE-2026-12-30.1.db.crypt15';
  const CURRENT_NAME = 'msgstore.db.crypt15';

  async function listOfferedNames(directoryPath, names) {
    const entries = names.map((name) => ({ path: `${directoryPath}/${name}` }));
    const files = [...(await classifyEntries(entries)).values()].flat();
    return files.map((file) => getBaseName(file.path));
  }

  it.each([WHATSAPP, BUSINESS, 'whatsapp'])('are all but the newest two in %s', async (appPath) => {
    const names = [OLD_NAME, NEWEST_NAME, CURRENT_NAME, 'msgstore-increment-1.db.crypt14'];

    expect(await listOfferedNames(`${appPath}/Databases`, names)).toEqual([OLD_NAME]);
  });

  it('are not offered without a current backup', async () => {
    expect(await listOfferedNames('WhatsApp/Databases', [OLD_NAME, NEWEST_NAME])).toEqual([]);
  });

  it.each([NEWEST_NAME, CURRENT_NAME])('are not offered if %s is empty', async (emptyName) => {
    const entries = [OLD_NAME, NEWEST_NAME, CURRENT_NAME].map((name) => ({
      path: `WhatsApp/Databases/${name}`,
      sizeBytes: name === emptyName ? 0 : MB,
    }));

    expect(await classifyEntries(entries)).toEqual(new Map());
  });

  it.each(['Old phone/WhatsApp/Databases', 'WhatsApp/Databases/Saved'])(
    'are not offered in %s',
    async (directoryPath) => {
      const names = [OLD_NAME, NEWEST_NAME, CURRENT_NAME];

      expect(await listOfferedNames(directoryPath, names)).toEqual([]);
    },
  );
});
