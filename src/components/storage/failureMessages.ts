import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { DeletionFailureReason } from '../../domain/operations/deletionChecks';
import { MAX_NAME_BYTES, type NameFault } from '../../domain/operations/entryNames';
import type { MoveFailureReason } from '../../domain/operations/moveEntries';

const DELETION_FAILURE_MESSAGES: Record<DeletionFailureReason, MessageDescriptor> = {
  missing: msg`It was already gone`,
  changed: msg`It changed after you reviewed it, so it was kept`,
  notEmpty: msg`The folder is not empty, so it was kept`,
  locked: msg`It is in use or Android does not allow deleting it`,
  reserved: msg`Android needs this folder`,
  lastCopy: msg`The copy to keep is gone or has changed, so this one was kept`,
  unrecordedCopy: msg`Sparebyte couldn't save which copy stays. You can still delete this one in Files`,
  trashUnavailable: msg`The “Sparebyte Trash” folder couldn't be created, so it was kept`,
  trashFull: msg`Storage is too full even to add a folder to the trash, so it was kept`,
  unmovable: msg`It is in use or Android does not allow moving it to Trash, so it was kept`,
};

export function describeDeletionFailure(reason: DeletionFailureReason): string {
  return t(DELETION_FAILURE_MESSAGES[reason]);
}

export const MOVE_FAILURE_LABELS: Record<MoveFailureReason, string> = {
  missing: 'It or its destination is no longer there.',
  nameInUse: 'Another item in this folder already has that name.',
  ownDescendant: "A folder can't be moved into itself.",
  reserved: 'Android needs this folder.',
  locked: 'It is in use or Android does not allow this change.',
};

export function describeNameFault(fault: NameFault): string {
  switch (fault.code) {
    case 'empty':
      return 'Enter a name.';
    case 'onlyDots':
      return "A name can't be just one or two dots.";
    case 'forbiddenCharacter':
      return `A name can't contain “${fault.character}”.`;
    case 'controlCharacter':
      return "A name can't contain a line break, a tab or another invisible character.";
    case 'tooLong':
      return `This name is too long: it takes ${fault.byteCount} bytes, and Android allows ${MAX_NAME_BYTES}.`;
  }
}
