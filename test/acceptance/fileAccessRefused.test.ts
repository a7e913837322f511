import { screen } from '@testing-library/react-native';

import { createFakePermissions } from '../fakes/fakePermissions';
import { openTool, renderApp } from '../support/renderApp';

describe('File access refused', () => {
  it('shows Access needed with a Grant button, and runs no scan', async () => {
    const { fileSystem } = await renderApp({ permissions: createFakePermissions('none') });

    await openTool('Junk scan');

    expect(screen.getByText('Access needed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
    expect(fileSystem.listedPaths).toEqual([]);
  });
});
