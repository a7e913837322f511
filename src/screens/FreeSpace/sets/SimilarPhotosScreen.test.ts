import { act, screen } from '@testing-library/react-native';

import { toAbsolutePath } from '../../../../test/fakes/fileTree';
import { confirmPlan, openFreeSpace } from '../../../../test/support/freeSpace';
import { createPhotoLibrary } from '../../../../test/support/photoLibrary';
import { pressButton, pressCheckbox } from '../../../../test/support/renderApp';
import { listTrashItems } from '../../../../test/support/trash';

const BURST = {
  'DCIM/Camera/sharp.jpg': { sceneSeed: 1 },
  'DCIM/Camera/smiling.jpg': { sceneSeed: 1, shiftX: 0.03, isBlurred: true },
  'DCIM/Camera/blurred.jpg': { sceneSeed: 1, shiftX: -0.03, isBlurred: true },
};

async function openSimilarPhotos(library) {
  await openFreeSpace([], library);
  await pressButton(/^Similar photos/);
}

describe('Similar photos', () => {
  it('starts with nothing selected, and trashes all but the photo that the user chose', async () => {
    const { fileSystem, photoPixels } = createPhotoLibrary(BURST);
    await openSimilarPhotos({ fileSystem, photoPixels });
    await screen.findByRole('checkbox', { name: /The sharpest stays/, checked: false });

    await pressButton('Keep smiling.jpg instead');
    await pressCheckbox(/Your choice stays/);
    await pressButton(/^Add 2 to plan/);
    await confirmPlan();

    expect(await listTrashItems(fileSystem)).toHaveLength(2);
    expect(fileSystem.hasEntry(toAbsolutePath('DCIM/Camera/smiling.jpg'))).toBe(true);
  });

  it('resumes a cancelled search, and counts the damaged photos', async () => {
    const newPhotos = ['a', 'b', 'c'].map((name) => [`${name}.jpg`, { ageDays: 1 }]);
    const library = createPhotoLibrary({ ...BURST, ...Object.fromEntries(newPhotos) });
    let finishReads;
    const pendingRead = new Promise((resolve) => (finishReads = resolve));
    const readPixels = jest.spyOn(library.photoPixels, 'readPixels').mockReturnValue(pendingRead);
    await openSimilarPhotos(library);

    await pressButton('Cancel');
    readPixels.mockRestore();
    await act(async () => finishReads(null));
    await screen.findByText('No similar photos so far');
    await pressButton('Resume');

    expect(await screen.findByText(/^3 photos/)).toBeOnTheScreen();
    expect(screen.getByText(/^Skipped 3 photos/)).toBeOnTheScreen();
  });
});
