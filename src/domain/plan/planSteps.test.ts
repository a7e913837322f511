import { createPart } from './plan';
import { listPlanSteps, listStepFiles } from './planSteps';
import { createFileEntry, ROOT_PATH, toAbsolutePath } from '../../../test/fakes/fileTree';

const download = createFileEntry({ path: 'Download/a.jpg' });
const chatPhoto = createFileEntry({ path: 'Android/media/com.whatsapp/WhatsApp/Media/b.jpg' });

function listSteps(itemsByKind, disposal = {}) {
  const parts = Object.entries(itemsByKind).map(([kind, items]) => createPart(kind, items));
  return listPlanSteps(parts, ROOT_PATH, { movesToCard: false, removal: 'trash', ...disposal });
}

describe('listPlanSteps', () => {
  it.each([
    ['junk', { movesToCard: true }, download, 'delete'],
    ['ownTrash', {}, download, 'delete'],
    ['oldDownloads', {}, download, 'trash'],
    ['oldDownloads', { removal: 'delete' }, download, 'delete'],
    ['oldDownloads', { movesToCard: true }, download, 'move'],
    ['chatMedia', { movesToCard: true }, chatPhoto, 'trash'],
    ['movableFiles', { removal: 'delete' }, download, 'move'],
  ])('chooses the action for %s with %j', async (kind, disposal, file, expectedAction) => {
    const { steps } = await listSteps({ [kind]: { files: [file] } }, disposal);

    expect(steps).toMatchObject([{ action: expectedAction }]);
  });

  it('moves a personal file that was chosen both to move and to go', async () => {
    const items = { files: [download] };

    const { steps } = await listSteps({ oldDownloads: items, movableFiles: items });

    expect(steps).toMatchObject([{ action: 'move' }]);
  });

  it('does not also move a duplicate that it deletes', async () => {
    const { steps } = await listSteps({
      duplicates: { files: [{ ...download, keptCopy: chatPhoto }] },
      movableFiles: { files: [download] },
    });

    expect(steps).toMatchObject([{ action: 'delete' }]);
  });

  it("withholds a file that another part's file keeps as its copy", async () => {
    const { steps, withheldCount } = await listSteps({
      similarPhotos: { files: [{ ...download, keptCopy: chatPhoto }] },
      chatMedia: { files: [chatPhoto] },
    });

    expect(listStepFiles(steps)).toMatchObject([download]);
    expect(withheldCount).toBe(1);
  });

  it('withholds two files of which each keeps the other as its copy', async () => {
    const { steps } = await listSteps({
      duplicates: { files: [{ ...download, keptCopy: chatPhoto }] },
      similarPhotos: { files: [{ ...chatPhoto, keptCopy: download }] },
    });

    expect(steps).toEqual([]);
  });

  it('withholds a duplicate whose kept copy goes with an uninstalled app', async () => {
    const { steps } = await listSteps({
      duplicates: { files: [{ ...download, keptCopy: chatPhoto }] },
      unusedApps: { apps: [{ mediaPath: toAbsolutePath('Android/media/com.whatsapp') }] },
    });

    expect(steps).toMatchObject([{ action: 'uninstall' }]);
  });
});
