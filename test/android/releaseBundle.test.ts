import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from './expoCli';

const EXPORT_TIMEOUT_MS = 600_000;
const HERMES_MAGIC = 'c61fbc03c103191f';

let outputDirectory;
let bundlePath;
let sourcePaths;

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sparebyte-export-'));
  runExpo('export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory);
  const metadata = JSON.parse(fs.readFileSync(`${outputDirectory}/metadata.json`, 'utf8'));
  bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
  sourcePaths = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}, EXPORT_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('release bundle', () => {
  it('compiles to Hermes bytecode', () => {
    expect(fs.readFileSync(bundlePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it('contains the Android adapters', () => {
    expect(sourcePaths).toContain('/src/adapters/createAndroidServices.ts');
  });

  it.each(['en', 'es', 'pt-BR', 'hi', 'id'])('contains the %s catalog', (language) => {
    expect(sourcePaths).toContain(`/src/i18n/locales/${language}.po`);
  });

  it('contains no fake, fixture or benchmark', () => {
    expect(sourcePaths.filter((sourcePath) => /^\/(dev|test|bench)\//.test(sourcePath))).toEqual(
      [],
    );
  });
});
