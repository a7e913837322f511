import os from 'node:os';

import { killJvm, startJvm } from './jvmProcess';
import { filesModule } from '../../modules/sparebyte/src/FilesModule';
import { createFileSystemAdapter } from '../../src/adapters/fileSystemAdapter';
import { createContractDirectory, testFileSystemContract } from '../support/fileSystemContract';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

/** On Linux this is a mount of its own, as a card is. */
const CARD_MOUNT_PATH = '/dev/shm';

jest.mock('expo', () => ({
  requireNativeModule: jest.requireActual('./jvmProcess').createJvmModule,
}));

function mountCard() {
  const rootPath = createTemporaryDirectory({}, CARD_MOUNT_PATH);
  filesModule.listVolumes = async () => [
    { rootPath, description: 'SD card', state: 'mounted', isPrimary: false },
  ];
}

beforeAll(() => startJvm(os.tmpdir()));

afterAll(killJvm);

describe('FileSystemPort through the Android adapter and Kotlin', () => {
  testFileSystemContract(() => {
    const rootPath = createContractDirectory();
    filesModule.getRootPath = () => rootPath;
    filesModule.hasAllFilesAccess = () => true;
    return { ...createFileSystemAdapter(), mountCard };
  });
});
