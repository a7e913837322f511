import { isChatMediaDirectory } from './chatMedia';
import { getParentPath, getRelativePath } from '../../utils/paths';

// Each pattern matches a directory's lowercase path relative to the storage root.
export const SCREENSHOTS_PATTERN = /^((pictures|dcim)\/)?screenshots(\/|$)/;
export const DOWNLOADS_PATTERN = /^downloads?(\/|$)/;
/** `DCIM/Camera`, or a numbered camera directory such as `DCIM/100ANDRO`. */
const CAMERA_PATTERN = /^dcim\/(camera|\d{3}\w{5})(\/|$)/;
/** Excludes subdirectories, which hold files that someone has sorted or unpacked. */
const RECEIVED_FILES_PATTERN = /^(downloads?|bluetooth|download\/(quick|nearby) share)$/;
/** Android deletes `Android/media/<package>` with its app. */
const APP_MEDIA_PATTERN = /^android\/media(\/|$)/;

/** Files arrive in an inbox without the user putting them there. `appInbox` is one in app media. */
export type FileLocation = 'camera' | 'filed' | 'inbox' | 'appInbox' | 'app';

export function getFileLocation(rootPath: string, filePath: string): FileLocation {
  const relativePath = getRelativePath(rootPath, getParentPath(filePath)).toLowerCase();
  if (CAMERA_PATTERN.test(relativePath)) {
    return 'camera';
  }
  const isInbox =
    RECEIVED_FILES_PATTERN.test(relativePath) ||
    SCREENSHOTS_PATTERN.test(relativePath) ||
    isChatMediaDirectory(relativePath);
  if (APP_MEDIA_PATTERN.test(relativePath)) {
    return isInbox ? 'appInbox' : 'app';
  }
  return isInbox ? 'inbox' : 'filed';
}
