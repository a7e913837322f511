/** Encodes each segment exactly once, so that `#`, `%` and `?` in a name stay part of the name. */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** The inverse of `toFileUri`, for the encoded `file://` URIs that libraries return. */
export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice('file://'.length));
}
