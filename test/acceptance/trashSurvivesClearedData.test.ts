import { renderApp } from '../support/renderApp';
import { readFileState, restorePhoto, trashPhotoAndQuit } from '../support/trashFlow';

describe('Trash survives cleared data', () => {
  it('restores a file with an empty database and no stored records', async () => {
    const { services, photoPath, expectedState } = await trashPhotoAndQuit();

    await renderApp({ fileSystem: services.fileSystem });
    await restorePhoto();

    expect(readFileState(photoPath)).toEqual(expectedState);
  });
});
