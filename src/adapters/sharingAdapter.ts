import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { sharingModule } from '../../modules/sparebyte/src/SharingModule';
import type { SharingPort } from '../ports/sharing';
import { getBaseName, getExtension } from '../utils/paths';

function getMimeType(path: string): string {
  return sharingModule.getMimeType(getExtension(getBaseName(path))) ?? 'application/octet-stream';
}

/** Returns the narrowest MIME type that covers all `paths`. */
function getCommonMimeType(paths: string[]): string {
  const mimeTypes = [...new Set(paths.map(getMimeType))];
  const topLevelTypes = [...new Set(mimeTypes.map((mimeType) => mimeType.split('/')[0]))];
  if (mimeTypes.length === 1) {
    return mimeTypes[0];
  }
  return topLevelTypes.length === 1 ? `${topLevelTypes[0]}/*` : '*/*';
}

export function createSharingAdapter(): SharingPort {
  return {
    openFile: (path) => sharingModule.openFile(path, getMimeType(path)),
    shareFiles: (paths) => sharingModule.shareFiles(paths, getCommonMimeType(paths)),
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
