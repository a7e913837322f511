import { existsSync } from 'node:fs';

import { renderApp } from '../support/renderApp';
import { readFileState, restorePhoto, trashPhotoAndQuit } from '../support/trashFlow';

describe('Trash restore', () => {
  it('returns the same bytes to the same path with the same time, after a restart', async () => {
    const { services, photoPath, expectedState } = await trashPhotoAndQuit();
    expect(existsSync(photoPath)).toBe(false);

    await renderApp(services);
    await restorePhoto();

    expect(readFileState(photoPath)).toEqual(expectedState);
  });
});
