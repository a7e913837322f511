import { Directory, File, Paths } from 'expo-file-system';

import { getTemporaryDirectory } from './cacheDirectory';
import { toFileUri } from '../utils/fileUri';

/** Returns the directory for the intermediate files of one compression job. */
export function getJobDirectory(): Directory {
  const directory = new Directory(getTemporaryDirectory(), 'compression');
  directory.create({ idempotent: true });
  return directory;
}

/** Throws for a file outside the cache, so that no caller can change or move an original. */
export function getCachedFile(path: string): File {
  const uri = toFileUri(path);
  if (!uri.startsWith(Paths.cache.uri)) {
    throw new Error(`path must be in the cache directory, got ${path}`);
  }
  return new File(uri);
}

/** `new File(directory, name)` leaves some characters unencoded, and then throws on them. */
export function getChildFile(directory: Directory, name: string): File {
  return new File(directory.uri + encodeURIComponent(name));
}
