import { CHAT_MEDIA_PATTERN } from './chatMedia';
import { getParentPath, getRelativePath } from '../../utils/paths';

/** What a directory pattern matches: the lowercase path below the root, with a trailing slash. */
export function getDirectoryKey(rootPath: string, directoryPath: string): string {
  return `${getRelativePath(rootPath, directoryPath).toLowerCase()}/`;
}

export const DOWNLOADS_PATTERN = /^downloads?\//;
export const SCREENSHOTS_PATTERN = /^((pictures|dcim)\/)?screenshots\//;
/** `DCIM/Camera`, or a numbered camera directory such as `DCIM/100ANDRO`. */
const CAMERA_PATTERN = /^dcim\/(camera|\d{3}\w{5})\//;
/** Excludes subdirectories, which hold files that someone has sorted or unpacked. */
const RECEIVED_FILES_PATTERN = /^(downloads?|bluetooth|download\/(quick|nearby) share)\/$/;
/** Android deletes `Android/media/<package>` with its app. */
const APP_MEDIA_PATTERN = /^android\/media\//;

/** Files arrive in an inbox without the user putting them there. `appInbox` is one in app media. */
export type FileLocation = 'camera' | 'filed' | 'inbox' | 'appInbox' | 'app';

export function getFileLocation(rootPath: string, filePath: string): FileLocation {
  const directoryKey = getDirectoryKey(rootPath, getParentPath(filePath));
  if (CAMERA_PATTERN.test(directoryKey)) {
    return 'camera';
  }
  const isInbox =
    RECEIVED_FILES_PATTERN.test(directoryKey) ||
    SCREENSHOTS_PATTERN.test(directoryKey) ||
    CHAT_MEDIA_PATTERN.test(directoryKey);
  if (APP_MEDIA_PATTERN.test(directoryKey)) {
    return isInbox ? 'appInbox' : 'app';
  }
  return isInbox ? 'inbox' : 'filed';
}
