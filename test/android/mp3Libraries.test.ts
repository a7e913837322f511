import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './expoCli';

const SOURCE_DIRECTORY = `${PROJECT_ROOT}/node_modules/react-native-compressor/android/src/main/java`;

function findSourceFileNames(pattern) {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((relativePath) => /\.(kt|java)$/.test(relativePath))
    .filter((relativePath) =>
      pattern.test(fs.readFileSync(`${SOURCE_DIRECTORY}/${relativePath}`, 'utf8')),
    )
    .map((relativePath) => path.basename(relativePath));
}

describe("react-native-compressor's MP3 libraries", () => {
  it('are used only to compress audio files, so video compression runs without them', () => {
    expect(findSourceFileNames(/com\.naman14|javazoom/)).toEqual(['AudioCompressor.kt']);
  });
});
