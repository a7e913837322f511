import { Directory } from 'expo-file-system';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { Album, type Asset, AssetField, Query } from 'expo-media-library';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { getCachedFile, getChildFile, getJobDirectory } from './mediaCache';
import type { MediaLibraryPort } from '../ports/mediaLibrary';
import { toFilePath } from '../utils/fileUri';
import { getBaseName } from '../utils/paths';

const ALBUM_NAME = 'Compressed';
/** Allows for MediaStore's whole seconds, and for a small correction of the clock. */
const CLOCK_TOLERANCE_MS = 60_000;
const LOCATION_PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';

/** Gives the copy its display name, in a directory of its own because names can repeat. */
async function renamePickedCopy({ uri, fileName }: ImagePickerAsset): Promise<string> {
  const copy = getCachedFile(toFilePath(uri));
  const directory = new Directory(`${uri}.picked`);
  directory.create();
  const namedCopy = getChildFile(directory, getBaseName(fileName ?? '') || copy.name);
  await copy.move(namedCopy);
  return toFilePath(namedCopy.uri);
}

/** Android finds no extension, and so no MIME type, in a URI that holds one of these characters. */
function encodeUriMarks(uri: string): string {
  return uri.replace(/[!'*~]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

function getRowId(asset: Asset): number {
  return Number(getBaseName(asset.id));
}

function hasLocationAccess(): Promise<boolean> {
  return PermissionsAndroid.check(LOCATION_PERMISSION);
}

export function createMediaLibraryAdapter(): MediaLibraryPort {
  return {
    async pickMedia(maxItemCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: maxItemCount,
        // Any lower quality makes the picker re-encode the image.
        quality: 1,
      });
      return Promise.all((assets ?? []).map(renamePickedCopy));
    },
    hasLocationAccess,
    async requestLocationAccess() {
      if (await hasLocationAccess()) {
        return true;
      }
      // It has no prompt of its own, so it is requested with the photo and video permissions.
      const readPermissions: Permission[] =
        Number(Platform.Version) < 33
          ? ['android.permission.READ_EXTERNAL_STORAGE']
          : ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VIDEO'];
      await PermissionsAndroid.requestMultiple([...readPermissions, LOCATION_PERMISSION]);
      return hasLocationAccess();
    },
    async saveToAlbum(temporaryPath, fileName) {
      const namedFile = getChildFile(getJobDirectory(), fileName);
      await getCachedFile(temporaryPath).move(namedFile);
      const minModifiedMs = Date.now() - CLOCK_TOLERANCE_MS;
      // Creating the asset in the album needs no consent dialog, while moving it there does.
      const album = await Album.create(ALBUM_NAME, [encodeUriMarks(namedFile.uri)]);
      // The call does not return the new asset, but MediaStore's row IDs only grow. The time
      // filter keeps a long queue from reading the whole album after each item.
      const assets = await new Query()
        .album(album)
        .gte(AssetField.MODIFICATION_TIME, minModifiedMs)
        .exe();
      const [newestAsset] = assets.sort((left, right) => getRowId(right) - getRowId(left));
      return toFilePath(await newestAsset.getUri());
    },
  };
}
