import fs from 'node:fs';

import { compressFirstFile, createMediaDevice } from '../../../test/support/mediaDevice';
import { createPhoto } from '../../../test/support/mediaSamples';

let device;

beforeEach(async () => {
  device = createMediaDevice({ 'Été #1.v2.JPEG': await createPhoto() });
});

describe('compressMedia', () => {
  it("saves under the original's base name, without a consent dialog", async () => {
    await compressFirstFile(device);

    expect(device.listAlbum()).toEqual(['Été #1.v2.jpg']);
    expect(device.services.fileSystem.mediaStore.consentRequests).toEqual([]);
  });

  it('keeps the modification time', async () => {
    const modifiedAt = new Date('2019-06-01T10:00:00Z');
    fs.utimesSync(device.paths[0], modifiedAt, modifiedAt);

    const { output } = await compressFirstFile(device);

    expect(fs.statSync(output.path).mtimeMs).toBe(modifiedAt.getTime());
  });

  it('reports the date as lost if the modification time cannot be set', async () => {
    jest
      .spyOn(device.services.fileSystem, 'setModifiedTime')
      .mockRejectedValue(new Error('EACCES'));

    expect(await compressFirstFile(device)).toMatchObject({ state: 'done', losses: ['date'] });
  });

  it('does not encode a source under 10 KB', async () => {
    device = createMediaDevice({ 'a.jpg': await createPhoto(40, 30) });
    const encodeImage = jest.spyOn(device.services.mediaCodec, 'encodeImage');

    expect(await compressFirstFile(device)).toEqual({ state: 'alreadyOptimized' });
    expect(encodeImage).not.toHaveBeenCalled();
  });

  it.each([
    [-1, { state: 'failed', reason: 'lowSpace' }],
    [0, { state: 'done' }],
  ])('at %i bytes over twice the source size free, ends as %j', async (extraBytes, expected) => {
    const freeBytes = 2 * fs.statSync(device.paths[0]).size + extraBytes;
    device.services.fileSystem.getDiskSpace = async () => ({ freeBytes });

    expect(await compressFirstFile(device)).toMatchObject(expected);
  });

  it.each([
    ['missing', (path) => fs.rmSync(path)],
    ['changed', (path) => fs.appendFileSync(path, 'edit')],
  ])('fails a source that is %s since it was chosen', async (reason, modifyFile) => {
    const status = await compressFirstFile(device, {
      beforeJob: () => modifyFile(device.paths[0]),
    });

    expect(status).toEqual({ state: 'failed', reason });
  });

  it('fails if the file in the album is not the validated output', async () => {
    const { saveToAlbum } = device.services.mediaLibrary;
    device.services.mediaLibrary.saveToAlbum = async (...parameters) => {
      const savedPath = await saveToAlbum(...parameters);
      fs.writeFileSync(savedPath, fs.readFileSync(savedPath).fill(0, 5000));
      return savedPath;
    };

    expect(await compressFirstFile(device)).toEqual({
      state: 'failed',
      reason: 'savedCopyDiffers',
    });
  });

  it('keeps an earlier copy that the album reports as the saved file', async () => {
    device = createMediaDevice({
      'a.jpg': await createPhoto(),
      'earlier.jpg': await createPhoto(),
    });
    device.services.mediaLibrary.saveToAlbum = async () => device.paths[1];

    await compressFirstFile(device);

    expect(device.isOriginalIntact('earlier.jpg')).toBe(true);
  });
});
