import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createNodeFileSystem } from '../fakes/nodeFileSystem';
import { selectEntries } from '../support/fileBrowser';
import { openTool, pressButton, renderApp } from '../support/renderApp';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

describe('Cancelled delete', () => {
  it('keeps the selected file', async () => {
    const rootPath = createTemporaryDirectory({ 'notes.txt': 'content' });
    await renderApp({ fileSystem: createNodeFileSystem(rootPath) });
    await openTool('Files');
    await selectEntries('notes.txt');

    await pressButton('Delete selected');
    await screen.findByText('Delete 1 file?');
    await pressButton('Cancel');

    expect(screen.queryByText('Delete 1 file?')).not.toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'notes.txt' })).toBeChecked();
    expect(readFileSync(`${rootPath}/notes.txt`, 'utf8')).toBe('content');
  });
});
