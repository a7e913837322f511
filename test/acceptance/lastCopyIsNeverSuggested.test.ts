import { screen } from '@testing-library/react-native';

import { MB } from '../../src/utils/units';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFileEntry } from '../fakes/fileTree';
import { pressButton, pressCheckbox, renderApp } from '../support/renderApp';

const expectedFiles = [
  { path: 'Documents/Home/lease.pdf', ageDays: 200, sizeBytes: 20 * MB, contentId: 'lease' },
  { path: 'Download/ticket.pdf', ageDays: 200, sizeBytes: MB, contentId: 'ticket' },
].map(createFileEntry);
const otherFiles = [
  { path: 'Download/lease.pdf', ageDays: 300, sizeBytes: 20 * MB, contentId: 'lease' },
  { path: 'Download/ticket (1).pdf', ageDays: 300, sizeBytes: MB, contentId: 'ticket' },
  { path: 'Download/menu.pdf', ageDays: 300 },
].map(createFileEntry);

async function deleteSelection() {
  await pressButton(/^Delete \d file/);
  await pressButton(/^Delete( now)?$/);
  await pressButton('Done');
}

describe('Last copy is never suggested', () => {
  it('leaves one copy after "All" in Duplicates, a restart, and "All" in Old downloads', async () => {
    const files = [...expectedFiles, ...otherFiles];
    const services = await renderApp({ fileSystem: createFakeFileSystem(files) });
    await pressButton(/^Free up space/);
    await pressButton(/^Duplicates/);
    await pressButton('Select all extra copies');
    await deleteSelection();

    screen.unmount();
    await renderApp(services);
    await pressButton(/^Free up space/);
    await pressButton(/^Old downloads/);
    await pressCheckbox('Select all');
    await deleteSelection();

    expect(await screen.findByText('Nothing to suggest')).toBeOnTheScreen();
    expect(files.filter(({ path }) => services.fileSystem.hasEntry(path))).toEqual(expectedFiles);
  });
});
