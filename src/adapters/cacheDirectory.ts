import { Directory, Paths } from 'expo-file-system';

/**
 * Returns the directory for the app's own temporary files. It is emptied at each launch, and
 * `sparebyte_shared_paths.xml` names it so that its files can be shared.
 */
export function getTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'temporary');
  directory.create({ idempotent: true });
  return directory;
}
