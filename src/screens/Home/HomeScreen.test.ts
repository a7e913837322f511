import { screen } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { GB } from '../../utils/units';

async function renderHome(freeBytes) {
  const diskSpace = { totalBytes: 100 * GB, freeBytes };
  await renderApp({ fileSystem: createFakeFileSystem([], { diskSpace }) });
}

describe('Home', () => {
  it('shows the used and total space', async () => {
    await renderHome(40 * GB);

    expect(await screen.findByText('60 GB of 100 GB used')).toBeOnTheScreen();
  });

  it('has no Low storage banner at exactly 90%', async () => {
    await renderHome(10 * GB);
    await screen.findByText('90%');

    expect(screen.queryByText('Low storage')).not.toBeOnTheScreen();
  });

  it('links the Low storage banner to Junk scan above 90%', async () => {
    await renderHome(9 * GB);

    await pressButton('Find junk');

    expect(screen.getByRole('heading', { name: 'Junk scan' })).toBeOnTheScreen();
  });
});
