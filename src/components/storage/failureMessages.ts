import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { DeletionFailureReason } from '../../domain/operations/deletionChecks';
import { MAX_NAME_BYTES, type NameFault } from '../../domain/operations/entryNames';
import type { TransferFailureReason } from '../../domain/operations/transferFailures';

const DELETION_FAILURE_MESSAGES: Record<DeletionFailureReason, MessageDescriptor> = {
  missing: msg`It was already gone`,
  changed: msg`It changed after you reviewed it, so it was kept`,
  notEmpty: msg`The folder is not empty, so it was kept`,
  locked: msg`It is in use or Android does not allow deleting it`,
  readOnly: msg`The card or drive is read-only`,
  reserved: msg`Android needs this folder`,
  lastCopy: msg`The copy to keep is gone or has changed, so this one was kept`,
  neededInstaller: msg`You may need it to install its app again, so it was kept`,
  neededBackup: msg`A newer backup is gone, so this one was kept`,
  unrecordedCopy: msg`Sparebyte couldn't save which copy stays. You can still delete this one in Files`,
  copyNotMoved: msg`The copy couldn't be moved to its folder, which may be full or read-only`,
  trashUnavailable: msg`The “Sparebyte Trash” folder couldn't be created, so it was kept`,
  trashFull: msg`Storage is too full even to add a folder to the trash, so it was kept`,
  unmovable: msg`It is in use or Android does not allow moving it to Trash, so it was kept`,
};

export function describeDeletionFailure(reason: DeletionFailureReason): string {
  return t(DELETION_FAILURE_MESSAGES[reason]);
}

const MOVE_FAILURE_MESSAGES: Record<TransferFailureReason, MessageDescriptor> = {
  missing: msg`It or its destination is no longer there.`,
  nameInUse: msg`Another item in this folder already has that name.`,
  ownDescendant: msg`A folder can't be moved or copied into itself.`,
  reserved: msg`Android needs this folder.`,
  locked: msg`It is in use or Android does not allow this change.`,
  volumeRemoved: msg`The card or drive was removed. Insert it and try again.`,
  volumeFull: msg`There is not enough free space at the destination.`,
  readOnly: msg`The card or drive is read-only. Check its lock switch, or try another one.`,
  fileTooLarge: msg`The card or drive is formatted as FAT32, which can't hold a file of 4.3 GB or more.`,
  corrupted: msg`The copy read back differently from the original, so it was discarded. The card or drive may be worn out or fake.`,
  noLocationAccess: msg`Android would erase where it was taken. Allow Sparebyte all photos and videos in Android Settings, then try again.`,
  changed: msg`It changed in the meantime, so it stayed where it was.`,
  sourceKept: msg`It was copied, but the original couldn't be deleted.`,
  ioError: msg`It couldn't be read or written. The card or drive may be loose or damaged.`,
};

/** Also describes the failure of a copy, a rename or a new directory. */
export function describeMoveFailure(reason: TransferFailureReason): string {
  return t(MOVE_FAILURE_MESSAGES[reason]);
}

export function describeNameFault(fault: NameFault): string {
  switch (fault.code) {
    case 'empty':
      return t`Enter a name.`;
    case 'onlyDots':
      return t`A name can't be just one or two dots.`;
    case 'forbiddenCharacter': {
      const { character } = fault;
      return t`A name can't contain “${character}”.`;
    }
    case 'controlCharacter':
      return t`A name can't contain a line break, a tab or another invisible character.`;
    case 'tooLong': {
      const { byteCount } = fault;
      return t`This name is too long: it takes ${byteCount} bytes, and Android allows ${MAX_NAME_BYTES}.`;
    }
  }
}
