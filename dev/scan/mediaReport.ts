import { inspectMedia, type InspectionServices } from '../../src/domain/media/inspectMedia';
import { predictLosses } from '../../src/domain/media/losses';
import { getFailureReason } from '../../src/domain/media/mediaError';
import { findFilesBySize } from '../../src/domain/storage/indexQueries';
import type { StorageIndex } from '../../src/domain/storage/storageIndex';
import type { FileSystemPort } from '../../src/ports/fileSystem';
import { getFileCategory, isVisualCategory } from '../../src/utils/fileCategories';
import { getBaseName } from '../../src/utils/paths';
import { createFakeMediaCodec } from '../../test/fakes/fakeMediaCodec';
import { nodeMediaReader } from '../../test/fakes/nodeMedia';

function listMediaPaths(index: StorageIndex): string[] {
  return findFilesBySize(index, 0)
    .map((file) => file.path)
    .filter((path) => isVisualCategory(getFileCategory(getBaseName(path))))
    .sort();
}

async function predictOutcome(services: InspectionServices, path: string) {
  try {
    const source = await inspectMedia(services, path);
    return { path, skipReason: null, losses: predictLosses(source, 'medium') };
  } catch (error) {
    return { path, skipReason: getFailureReason(error, 'unreadable'), losses: [] };
  }
}

/** Reports what the Compressor says about each photo and video before it encodes anything. */
export async function createMediaReport(fileSystem: FileSystemPort, index: StorageIndex) {
  // The codec supplies only a video's dimensions and duration, on which no outcome depends.
  const services = { fileSystem, mediaFiles: nodeMediaReader, mediaCodec: createFakeMediaCodec() };
  const media = [];
  for (const path of listMediaPaths(index)) {
    media.push(await predictOutcome(services, path));
  }
  return { media };
}
