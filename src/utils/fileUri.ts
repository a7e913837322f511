/** Encodes each segment exactly once, so that `#`, `%` and `?` in a name stay part of the name. */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
