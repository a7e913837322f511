import fs from 'node:fs';

import { PROJECT_ROOT } from './expoCli';

const SOURCE_DIRECTORY = `${PROJECT_ROOT}/modules/sparebyte/android/src/main/java`;
const FILE_NAMES = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.kt'));

// ESLint's no-console rule does the same for src/.
describe('Kotlin source', () => {
  it.each(FILE_NAMES)('%s logs nothing', (fileName) => {
    const source = fs.readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8');

    expect(source).not.toMatch(/\b(Log|Logger|print|println|printStackTrace|System\.(out|err))\b/);
  });
});
