import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { pickMedia, runBatch } from '../support/compressorFlow';
import { createMediaDevice } from '../support/mediaDevice';
import { createPhoto } from '../support/mediaSamples';
import { openTool, pressButton, renderApp } from '../support/renderApp';

const MODIFIED_AT = new Date('2019-06-01T10:00:00Z');

describe('Replace later', () => {
  it("gives a copy its original's path and time after a restart, and trashes the original", async () => {
    const device = createMediaDevice({ 'DCIM/Trip/a.jpg': await createPhoto() });
    const [path] = device.paths;
    fs.utimesSync(path, MODIFIED_AT, MODIFIED_AT);
    const services = await pickMedia(device.services);
    await runBatch();
    await pressButton('Done');
    await screen.unmountAsync();
    const copy = fs.readFileSync(`${device.albumPath}/a.jpg`);

    await renderApp(services);
    await openTool('Compressor');
    await pressButton(/^Ready to replace/);
    await pressButton(/^Replace 1 original/);
    await pressButton('Move to Trash');

    expect(await screen.findByText(/^Moved 1 item .* to Trash/)).toBeOnTheScreen();
    expect(fs.readFileSync(path).equals(copy)).toBe(true);
    expect(fs.statSync(path).mtimeMs).toBe(MODIFIED_AT.getTime());
    expect(device.listAlbum()).toEqual([]);
  });
});
