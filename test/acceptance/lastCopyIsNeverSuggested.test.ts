import { screen, waitFor } from '@testing-library/react-native';

import { MB } from '../../src/utils/units';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFileEntry } from '../fakes/fileTree';
import { confirmPlan, openFreeSpace } from '../support/freeSpace';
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
const files = [...expectedFiles, ...otherFiles];

async function removeAllOf(suggestionTitle) {
  await pressButton(/^Free up space/);
  await pressCheckbox(suggestionTitle);
  await confirmPlan();
  await pressButton('Done');
}

describe('Last copy is never suggested', () => {
  it('leaves one copy after "All" in Duplicates, a restart, and "All" in Old downloads', async () => {
    const services = await renderApp({ fileSystem: createFakeFileSystem(files) });
    await removeAllOf('Duplicates');

    screen.unmount();
    await renderApp(services);
    await removeAllOf('Old downloads');

    await waitFor(() => expect(screen.queryByText('Old downloads')).not.toBeOnTheScreen());
    expect(files.filter(({ path }) => services.fileSystem.hasEntry(path))).toEqual(expectedFiles);
  });

  it('leaves one copy after one plan with both suggestions', async () => {
    const { fileSystem } = await openFreeSpace(files);

    await pressCheckbox('Duplicates');
    await pressCheckbox('Old downloads');
    await confirmPlan();

    expect(files.filter(({ path }) => fileSystem.hasEntry(path))).toEqual(expectedFiles);
  });
});
