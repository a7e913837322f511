import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { createFileEntry } from '../../../../test/fakes/fileTree';
import {
  enterText,
  openFiles,
  pressHardwareBack,
  selectEntries,
  waitForReload,
} from '../../../../test/support/fileBrowser';
import { pressButton } from '../../../../test/support/renderApp';

const mockRenderCompressor = jest.fn(() => null);

jest.mock('../../Compressor/CompressorScreen', () => ({
  CompressorScreen: (props) => mockRenderCompressor(props),
}));

const photo = createFileEntry({ path: 'Trip/a.jpg' });
const video = createFileEntry({ path: 'Trip/b.mp4' });

async function openTrip(access) {
  const services = await openFiles(
    [photo, video, createFileEntry({ path: 'Trip/Raw/c.dng' })],
    access,
  );
  await pressButton('Trip');
  return services;
}

describe('Rename', () => {
  async function enterNewName(name) {
    await selectEntries('a.jpg');
    await pressButton('Rename selected');
    await enterText('Name', name);
  }

  it('shows a change of letter case in the list', async () => {
    await openTrip();
    await enterNewName('A.jpg');

    await pressButton('Save');

    expect(await screen.findByText('A.jpg')).toBeOnTheScreen();
  });

  it('updates the search results', async () => {
    await openTrip();
    await enterText('Search here', 'jpg');
    await screen.findByText('1 match');
    await enterNewName('beach.jpg');

    await pressButton('Save');

    expect(await screen.findByText('beach.jpg')).toBeOnTheScreen();
    await waitForReload();
  });

  it('keeps the typed name beside the cause of a failure', async () => {
    await openTrip();
    await enterNewName('B.mp4');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has that name/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('B.mp4');
  });

  it('keeps the typed name on a back press', async () => {
    await openTrip();
    await enterNewName('beach.jpg');

    await pressHardwareBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('beach.jpg');
  });

  it.each([
    ['.a.jpg', /hides the item/],
    ['beach', /may no longer open/],
  ])('warns about the side effect of the name %s', async (name, expectedText) => {
    await openTrip();

    await enterNewName(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('passes all selected files in one call', async () => {
    const shareFiles = jest.spyOn((await openTrip()).sharing, 'shareFiles');
    await selectEntries('a.jpg', 'b.mp4');

    await pressButton('Share selected');

    expect(shareFiles.mock.calls).toEqual([[[photo.path, video.path]]]);
  });

  it('reports a failure', async () => {
    jest
      .spyOn((await openTrip()).sharing, 'shareFiles')
      .mockRejectedValue(new Error('No activity'));
    await selectEntries('a.jpg');

    await pressButton('Share selected');

    expect(await screen.findByText(/^Couldn't share/)).toBeOnTheScreen();
  });
});

describe('Compress', () => {
  async function openCompressor() {
    await openTrip();
    await selectEntries('a.jpg', 'b.mp4');
    await pressButton('Compress selected');
    return mockRenderCompressor.mock.lastCall[0];
  }

  it('opens the compressor with the selected files', async () => {
    const { route } = await openCompressor();

    expect(route.params).toEqual({ files: [photo, video] });
  });

  it('lets the compressor return to Home past an open directory', async () => {
    const { navigation } = await openCompressor();

    await act(async () => navigation.dispatch(StackActions.popToTop()));

    expect(await screen.findByRole('heading', { name: 'Sparebyte' })).toBeOnTheScreen();
  });
});

describe('an action that needs all-files access', () => {
  it.each([
    ['Rename', 'a.jpg'],
    ['Move', 'a.jpg'],
    ['Delete', 'Raw'],
  ])('leads to the gate in Media only: %s %s', async (label, name) => {
    await openTrip('media');
    await selectEntries(name);

    await pressButton(`${label} selected`);

    expect(await screen.findByText('Access needed')).toBeOnTheScreen();
  });

  it('returns to the same directory once access is granted', async () => {
    await openTrip('media');
    await selectEntries('a.jpg');
    await pressButton('Rename selected');

    await pressButton('Grant');

    expect(await screen.findByText('3 KB · 3 items')).toBeOnTheScreen();
    expect(screen.queryByText('Media only')).not.toBeOnTheScreen();
  });
});
