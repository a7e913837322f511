import type { DirectoryListing, StorageEntry } from '../../../ports/fileSystem';
import { joinPath } from '../../../utils/paths';
import type { TimeSlicer } from '../../../utils/timeSlicer';

export async function forEachListedEntry(
  directoryPath: string,
  listing: DirectoryListing,
  slicer: TimeSlicer,
  visit: (entry: StorageEntry, name: string) => void,
): Promise<void> {
  await slicer.forEach(listing.directoryNames, (name, nameIndex) => {
    const path = joinPath(directoryPath, name);
    const modifiedMs = listing.directoryModifiedTimes[nameIndex];
    visit({ path, type: 'directory', sizeBytes: 0, modifiedMs }, name);
  });
  await slicer.forEach(listing.fileNames, (name, nameIndex) => {
    const path = joinPath(directoryPath, name);
    const modifiedMs = listing.fileModifiedTimes[nameIndex];
    visit({ path, type: 'file', sizeBytes: listing.fileSizes[nameIndex], modifiedMs }, name);
  });
}
