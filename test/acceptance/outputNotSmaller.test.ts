import { screen } from '@testing-library/react-native';

import { pickMedia, runBatch } from '../support/compressorFlow';
import { createMediaDevice } from '../support/mediaDevice';
import { createNoise } from '../support/mediaSamples';
import { pressRadio } from '../support/renderApp';

describe('Output not smaller', () => {
  it.each([
    ['under 10 KB', 16],
    ['that grows when it is encoded', 400],
  ])('reports a PNG %s as already optimized, and saves nothing', async (_, edgePixels) => {
    const png = await createNoise(edgePixels, edgePixels).png({ colors: 2 }).toBuffer();
    const device = createMediaDevice({ 'Pictures/icon.png': png });
    await pickMedia(device.services);

    await pressRadio(/^Low/);
    await runBatch();

    expect(screen.getByText('Already optimized')).toBeOnTheScreen();
    expect(device.listAlbum()).toEqual([]);
    expect(device.isOriginalIntact('Pictures/icon.png')).toBe(true);
  });
});
