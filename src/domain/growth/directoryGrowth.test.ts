import { findDirectoryGrowth } from './directoryGrowth';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry, ROOT_PATH } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';
import { getRelativePath } from '../../utils/paths';

async function listWeeklyGrowth(entryOptions) {
  const entries = entryOptions.map((options) => createFileEntry({ ageDays: 1, ...options }));
  const rows = await findDirectoryGrowth(await buildIndex(createFakeFileSystem(entries)), 7);
  return rows.map(({ filter, sizeBytes }) => [
    getRelativePath(ROOT_PATH, filter.directoryPath),
    sizeBytes,
  ]);
}

describe('findDirectoryGrowth', () => {
  it('sums each directory, and puts the largest sum first', async () => {
    const entries = [
      { path: 'Download/a.pdf', sizeBytes: 3 },
      { path: 'Music/a.mp3', sizeBytes: 2 },
      { path: 'Music/b.mp3', sizeBytes: 2 },
    ];

    expect(await listWeeklyGrowth(entries)).toEqual([
      ['Music', 4],
      ['Download', 3],
    ]);
  });

  it.each([
    ['a.txt', ''],
    ['App/cache/1/2/a.tmp', 'App/cache'],
    ['Android/media/com.whatsapp/WhatsApp/Media/a.jpg', 'Android/media/com.whatsapp/WhatsApp'],
  ])('counts %s toward "%s"', async (path, expectedPath) => {
    expect(await listWeeklyGrowth([{ path, sizeBytes: 1 }])).toEqual([[expectedPath, 1]]);
  });

  it.each([
    ['before the period', 7.1],
    ['in the future', -0.1],
  ])('ignores a modification time %s', async (_time, ageDays) => {
    expect(await listWeeklyGrowth([{ path: 'a.txt', ageDays }])).toEqual([]);
  });
});
