import type { DirectoryListing } from '../../ports/fileSystem';

const CURRENT_BACKUP_PATTERN = /^msgstore\.db\.crypt\d+$/i;
const DATED_BACKUP_PATTERN = /^msgstore-(\d{4}-\d\d-\d\d).*\.db\.crypt\d+$/i;

/** Returns an empty string unless `name` is that of a dated backup. */
function getBackupDate(name: string): string {
  return DATED_BACKUP_PATTERN.exec(name)?.[1] ?? '';
}

/**
 * True for a dated WhatsApp backup beside both a later dated one and the current one. An empty file,
 * which a backup on a full volume can leave, supersedes nothing.
 */
export function isOldChatBackup(
  name: string,
  { fileNames, fileSizes }: Pick<DirectoryListing, 'fileNames' | 'fileSizes'>,
): boolean {
  const date = getBackupDate(name);
  if (date === '') {
    return false;
  }
  const nonEmptyNames = fileNames.filter((_name, fileIndex) => fileSizes[fileIndex] > 0);
  return (
    nonEmptyNames.some((otherName) => CURRENT_BACKUP_PATTERN.test(otherName)) &&
    nonEmptyNames.some((otherName) => getBackupDate(otherName) > date)
  );
}
