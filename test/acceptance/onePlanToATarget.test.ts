import { screen } from '@testing-library/react-native';

import { GB } from '../../src/utils/units';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFileEntry } from '../fakes/fileTree';
import { pressButton, pressRadio, renderApp, user } from '../support/renderApp';

const MAX_TAP_COUNT = 8;

const expectedFiles = [
  { path: 'DCIM/Camera/trip.mp4', sizeBytes: 2 * GB, contentId: 'trip' },
  { path: 'Maps/region.map', sizeBytes: 6 * GB, ageDays: 400 },
].map(createFileEntry);
const otherFiles = [
  { path: 'App/cache/a.tmp', sizeBytes: GB },
  { path: 'Download/trip.mp4', sizeBytes: 2 * GB, contentId: 'trip' },
  { path: 'Download/course.zip', sizeBytes: 3 * GB, ageDays: 400 },
  { path: 'WhatsApp/Media/WhatsApp Video/a.mp4', sizeBytes: 4 * GB },
].map(createFileEntry);

describe('One plan to a target', () => {
  it('frees 10 GB from four suggestions in at most 8 taps, with one confirmation', async () => {
    const files = [...expectedFiles, ...otherFiles];
    const diskSpace = { totalBytes: 64 * GB, freeBytes: 0.2 * GB };
    const { fileSystem } = await renderApp({
      fileSystem: createFakeFileSystem(files, { diskSpace }),
    });
    const press = jest.spyOn(user, 'press');

    await pressButton(/^Free up space/);
    await screen.findByText('Duplicates');
    await pressRadio('10 GB');
    await pressButton(/^Add the safest/);
    await pressButton('Review plan · 10 GB');
    expect(await screen.findByText(/^Trash keeps 7 GB of this plan/)).toBeOnTheScreen();
    await pressButton('Delete now instead');
    await pressButton('Free up 10 GB · 4 items');
    expect(screen.getByText('Delete 4 files (10 GB)')).toBeOnTheScreen();
    await pressButton('Confirm');
    expect(await screen.findByText('10 GB freed')).toBeOnTheScreen();
    await pressButton('Done');

    expect(await screen.findByText('Target reached: 10.2 GB is free.')).toBeOnTheScreen();
    expect(press.mock.calls.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
    expect(files.filter(({ path }) => fileSystem.hasEntry(path))).toEqual(expectedFiles);
  });
});
