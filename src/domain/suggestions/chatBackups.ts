import { filterEntryNames } from '../storage/indexQueries';
import type { IndexedDirectory } from '../storage/storageIndex';

const CURRENT_BACKUP_PATTERN = /^msgstore\.db\.crypt\d+$/i;
const DATED_BACKUP_PATTERN = /^msgstore-(\d{4}-\d\d-\d\d).*\.db\.crypt\d+$/i;

/** Returns an empty string unless `name` is that of a dated backup. */
function getBackupDate(name: string): string {
  return DATED_BACKUP_PATTERN.exec(name)?.[1] ?? '';
}

/** True for a dated WhatsApp backup beside both a later dated one and the current one. */
export function isOldChatBackup(name: string, directory: IndexedDirectory): boolean {
  const date = getBackupDate(name);
  return (
    date !== '' &&
    filterEntryNames(directory, CURRENT_BACKUP_PATTERN).length > 0 &&
    filterEntryNames(directory, DATED_BACKUP_PATTERN).some(
      (otherName) => getBackupDate(otherName) > date,
    )
  );
}
