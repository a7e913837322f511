export type FailureReason =
  | 'missing'
  | 'changed'
  | 'empty'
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

  constructor(reason: FailureReason) {
    super(`Compression failed with reason ${reason}`);
    this.reason = reason;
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
    throw new MediaError(getFailureReason(error, reason));
  });
}
