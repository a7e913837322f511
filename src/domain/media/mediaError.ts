import { getErrorCode } from '../../utils/errors';

export type FailureReason =
  | 'missing'
  | 'changed'
  | 'empty'
  | 'trashed'
  | 'unreadable'
  | 'tooLarge'
  | 'animated'
  | 'multipleImages'
  | 'raw'
  | 'unsupported'
  | 'multipleTracks'
  | 'unsupportedAudio'
  | 'unsupportedEdits'
  | 'unsupportedFrameRate'
  | 'lowSpace'
  | 'encodingFailed'
  | 'invalidOutput'
  | 'audioLost'
  | 'framesLost'
  | 'saveFailed'
  | 'savedCopyDiffers';

export class MediaError extends Error {
  readonly reason: FailureReason;
  /** For the diagnostics log: the code of the underlying error, or `reason` if there is none. */
  readonly code: string;

  constructor(reason: FailureReason, code: string = reason) {
    super(`Compression failed with reason ${reason}`);
    this.reason = reason;
    this.code = code;
  }
}

export function getFailureReason(error: unknown, fallbackReason: FailureReason): FailureReason {
  return error instanceof MediaError ? error.reason : fallbackReason;
}

/** Turns a rejection of `step` into a `MediaError` with `reason`, unless it already is one. */
export function attachFailureReason<Value>(
  step: Promise<Value>,
  reason: FailureReason,
): Promise<Value> {
  return step.catch((error) => {
    throw new MediaError(getFailureReason(error, reason), getErrorCode(error));
  });
}
