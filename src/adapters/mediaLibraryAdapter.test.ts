import fs from 'node:fs';

import { launchImageLibraryAsync } from 'expo-image-picker';
import { Album, Query } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

import { createMediaLibraryAdapter } from './mediaLibraryAdapter';
import { setCachePath } from '../../test/support/nodeExpoFileSystem';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/nodeExpoFileSystem'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Album: { create: jest.fn() },
  AssetField: { MODIFICATION_TIME: 'modificationTime' },
  Query: jest.fn(),
}));

const adapter = createMediaLibraryAdapter();
const checkPermission = jest.spyOn(PermissionsAndroid, 'check');
const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
const query = {
  album: jest.fn().mockReturnThis(),
  gte: jest.fn().mockReturnThis(),
  exe: async () => [
    createAsset(9, 'file:///album/a.mp4'),
    createAsset(10, 'file:///album/a%20(1).mp4'),
  ],
};
let cachePath;

function createAsset(rowId, uri) {
  return { id: `content://media/external/video/media/${rowId}`, getUri: async () => uri };
}

function pickFiles(...fileNames) {
  const assets = fileNames.map((fileName, index) => ({
    uri: `file://${cachePath}/${index}.mp4`,
    fileName,
  }));
  launchImageLibraryAsync.mockResolvedValue({ assets: assets.length > 0 ? assets : null });
  return adapter.pickMedia(20);
}

beforeEach(() => {
  jest.clearAllMocks();
  cachePath = createTemporaryDirectory({ '0.mp4': 'first', '1.mp4': 'second' });
  setCachePath(cachePath);
  Album.create.mockResolvedValue({ id: 'album' });
  Query.mockReturnValue(query);
});

describe('mediaLibraryAdapter', () => {
  it('picks up to the limit without re-encoding', async () => {
    await pickFiles('a.mp4');

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      selectionLimit: 20,
      quality: 1,
    });
  });

  it('resolves to no paths when the picker is cancelled', async () => {
    expect(await pickFiles()).toEqual([]);
  });

  it('keeps two picked files with one display name apart', async () => {
    const paths = await pickFiles('a [1] #2.mp4', 'a [1] #2.mp4');

    expect(paths.map((path) => fs.readFileSync(path, 'utf8'))).toEqual(['first', 'second']);
  });

  it('does not treat a display name as a path', async () => {
    expect(await pickFiles('../../a.mp4')).toEqual([`${cachePath}/0.mp4.picked/a.mp4`]);
  });

  it('creates the asset directly in the album, from a fully encoded URI', async () => {
    await adapter.saveToAlbum(`${cachePath}/0.mp4`, "Zoë's #1!.mp4");

    expect(Album.create).toHaveBeenCalledWith('Compressed', [
      `file://${cachePath}/temporary/compression/Zo%C3%AB%27s%20%231%21.mp4`,
    ]);
  });

  it('resolves to the path that Android gave the new asset', async () => {
    expect(await adapter.saveToAlbum(`${cachePath}/0.mp4`, 'a.mp4')).toBe('/album/a (1).mp4');
  });

  it("reads only the album's recently modified assets", async () => {
    await adapter.saveToAlbum(`${cachePath}/0.mp4`, 'a.mp4');

    expect(query.album).toHaveBeenCalledWith({ id: 'album' });
    expect(query.gte).toHaveBeenCalledWith(
      'modificationTime',
      expect.closeTo(Date.now() - 60_000, -4),
    );
  });

  it('checks location access without a prompt', async () => {
    checkPermission.mockResolvedValue(false);

    expect(await adapter.hasLocationAccess()).toBe(false);
    expect(requestPermissions).not.toHaveBeenCalled();
  });

  it('refuses to move a file from outside the cache', async () => {
    await expect(adapter.saveToAlbum('/storage/a.mp4', 'a.mp4')).rejects.toThrow('in the cache');
  });

  it('shows no prompt when location access is granted', async () => {
    checkPermission.mockResolvedValue(true);

    await adapter.requestLocationAccess();

    expect(requestPermissions).not.toHaveBeenCalled();
  });

  it.each([
    [32, ['READ_EXTERNAL_STORAGE', 'ACCESS_MEDIA_LOCATION']],
    [33, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'ACCESS_MEDIA_LOCATION']],
  ])('at API level %i, requests location access as %j', async (apiLevel, expectedNames) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    checkPermission.mockResolvedValue(false);

    await adapter.requestLocationAccess();

    expect(requestPermissions).toHaveBeenCalledWith(
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });

  it.each([true, false])('reports the location grant %s after the prompt', async (isGranted) => {
    checkPermission.mockResolvedValueOnce(false).mockResolvedValueOnce(isGranted);

    expect(await adapter.requestLocationAccess()).toBe(isGranted);
  });
});
