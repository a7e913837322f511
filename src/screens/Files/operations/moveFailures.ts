import { getErrorCode } from '../../../utils/errors';

export type MoveFailureReason = 'missing' | 'nameInUse' | 'ownDescendant' | 'reserved' | 'locked';

export const MOVE_FAILURE_LABELS: Record<MoveFailureReason, string> = {
  missing: 'It or its destination is no longer there.',
  nameInUse: 'Another item in this folder already has that name.',
  ownDescendant: "A folder can't be moved into itself.",
  reserved: 'Android needs this folder.',
  locked: 'It is in use or Android does not allow this change.',
};

export function toMoveFailureReason(error: unknown): MoveFailureReason {
  switch (getErrorCode(error)) {
    case 'ENOENT':
      return 'missing';
    case 'EEXIST':
      return 'nameInUse';
    default:
      return 'locked';
  }
}
