import { statSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { MB } from '../../src/utils/units';
import { pickMedia, runBatch } from '../support/compressorFlow';
import { createMediaDevice } from '../support/mediaDevice';
import { createPhoto } from '../support/mediaSamples';
import { pressRadio } from '../support/renderApp';

describe('Image compression', () => {
  it('saves a smaller copy of a 6 MB JPEG in Compressed, and keeps the original', async () => {
    const photo = await createPhoto(3040, 2030);
    const device = createMediaDevice({ 'DCIM/Camera/IMG_1.jpg': photo });
    await pickMedia(device.services);

    await pressRadio(/^Medium/);
    await runBatch();

    expect(screen.getByRole('radio', { name: /^Keep originals/ })).toBeChecked();
    expect(photo.length / MB).toBeCloseTo(6, 0);
    expect(statSync(`${device.albumPath}/IMG_1.jpg`).size).toBeLessThan(photo.length / 2);
    expect(device.isOriginalIntact('DCIM/Camera/IMG_1.jpg')).toBe(true);
  });
});
