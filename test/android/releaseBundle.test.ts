import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { formatter } from '@lingui/format-po';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';

import { PROJECT_ROOT, runExpo } from './expoCli';
import { launchBundle } from './launchBundle';
import { IMAGE_FIXTURE_DIRECTORY } from './nativeModules';
import { createFakeDatabase } from '../fakes/fakeDatabase';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFakeApp, createFakeInstalledApps } from '../fakes/fakeInstalledApps';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { createFakeLocalization } from '../fakes/fakeLocalization';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFileEntry } from '../fakes/fileTree';

const EXPORT_TIMEOUT_MS = 600_000;
/** The options that Gradle passes in a release build, before it runs hermesc. */
const EXPORT_OPTIONS = [
  '--platform=android',
  '--entry-file=index.ts',
  '--dev=false',
  '--minify=false',
];
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMES_MAGIC = 'c61fbc03c103191f';
const LANGUAGES = ['en', 'es', 'pt-BR', 'hi', 'id'];
const TOOL_TITLES = [
  'Storage',
  'Junk scan',
  'Files',
  'Compressor',
  'Apps',
  'Device info',
  'Phone tests',
  'Speaker',
  'Notifications',
];

const junkFile = createFileEntry({ path: 'App/cache/a.tmp', sizeBytes: 7_000_000 });
const video = createFileEntry({ path: 'b.mp4' });

let outputDirectory;
let bundlePath;
let bundleScript;
let sourcePaths;

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sparebyte-export-'));
  bundlePath = path.join(outputDirectory, 'index.android.bundle');
  runExpo(
    'export:embed',
    ...EXPORT_OPTIONS,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  bundleScript = new vm.Script(fs.readFileSync(bundlePath, 'utf8'), { filename: bundlePath });
  sourcePaths = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}, EXPORT_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function compileBytecode() {
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(
    packageDirectory,
    'hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  return fs.readFileSync(`${bundlePath}.hbc`);
}

function createServices({ languageTag = 'en-GB', files = [junkFile, video] } = {}) {
  return {
    database: createFakeDatabase(),
    fileSystem: createFakeFileSystem(files),
    installedApps: createFakeInstalledApps({ apps: [createFakeApp('Chat')] }),
    keyValueStorage: createFakeKeyValueStorage(),
    localization: createFakeLocalization({ languageTags: [languageTag] }),
    notifications: createFakeNotifications(),
  };
}

/** Like the app, falls back to `message` where the catalog has no translation. */
function translateMessage(language, message) {
  const catalogText = fs.readFileSync(`${PROJECT_ROOT}/src/i18n/locales/${language}.po`, 'utf8');
  return formatter().parse(catalogText, {})[generateMessageId(message)]?.translation || message;
}

async function cleanJunk(services) {
  const app = await launchBundle(bundleScript, services);
  await app.openTool('Junk scan');
  await app.pressButton(/^Start$/);
  await app.pressButton(/^Clean 7.MB/);
  await app.pressButton(/^Delete/);
  await app.findByRole('heading', /^7.MB freed$/);
  expect(await app.listErrors()).toEqual([]);
}

describe('release bundle', () => {
  it(
    'compiles to Hermes bytecode',
    () => {
      expect(compileBytecode().toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    },
    EXPORT_TIMEOUT_MS,
  );

  it('contains the Android adapters', () => {
    expect(sourcePaths).toContain('/src/adapters/createAndroidServices.ts');
  });

  it.each(LANGUAGES)('contains the %s catalog', (language) => {
    expect(sourcePaths).toContain(`/src/i18n/locales/${language}.po`);
  });

  it('contains no fake, fixture or benchmark', () => {
    expect(sourcePaths.filter((sourcePath) => /^\/(dev|test|bench)\//.test(sourcePath))).toEqual(
      [],
    );
  });
});

describe('release bundle under the native host', () => {
  it.each(LANGUAGES)('shows Home in %s', async (languageTag) => {
    const app = await launchBundle(bundleScript, createServices({ languageTag }));

    await app.findText(translateMessage(languageTag, 'Settings'));

    expect(await app.listErrors()).toEqual([]);
  });

  it.each(TOOL_TITLES)('opens %s in Hindi', async (englishTitle) => {
    const title = translateMessage('hi', englishTitle);
    const app = await launchBundle(bundleScript, createServices({ languageTag: 'hi-IN' }));

    await app.openTool(title);
    await app.findByRole('heading', new RegExp(`^${title}$`));

    expect(await app.listErrors()).toEqual([]);
  });

  it('suggests what to free up', async () => {
    const app = await launchBundle(bundleScript, createServices());

    await app.pressButton(/^Free up space/);
    await app.findByRole('button', /7.MB/);

    expect(await app.listErrors()).toEqual([]);
  });

  it('goes from Home through a junk scan to a deletion', async () => {
    const services = createServices();

    await cleanJunk(services);

    expect(await services.fileSystem.getEntryInfo(junkFile.path)).toBeNull();
    expect(await services.fileSystem.getEntryInfo(video.path)).not.toBeNull();
    expect(await services.database.executeSql('SELECT freed_bytes FROM journal')).toEqual([
      { freed_bytes: 7_000_000 },
    ]);
  });

  it('loads the stored cleanup at the next launch', async () => {
    const services = createServices();
    await cleanJunk(services);

    const app = await launchBundle(bundleScript, services);
    await app.findByRole('button', /^Junk scan, .*7.MB/);

    expect(await app.listErrors()).toEqual([]);
  });

  it('plays a video in the viewer', async () => {
    const app = await launchBundle(bundleScript, createServices());

    await app.openTool('Files');
    await app.pressButton(/^b\.mp4/);
    await app.pressButton(/^Play video$/);
    await app.findView(/ExpoVideo/);

    expect(await app.listErrors()).toEqual([]);
  });

  it.each(['xmpCaption.png', 'iptcCaption.jpg', 'textCaption.png'])(
    'warns that a copy of %s loses its caption',
    async (name) => {
      const sizeBytes = fs.statSync(path.join(IMAGE_FIXTURE_DIRECTORY, name)).size;
      const files = [createFileEntry({ path: name, sizeBytes })];
      const app = await launchBundle(bundleScript, createServices({ files }));

      await app.openTool('Files');
      await app.pressButton(new RegExp(`^${name}`));
      await app.pressByRole('checkbox', /^Select this file$/);
      await app.pressButton(/^Close/);
      await app.pressButton(/^Compress selected$/);
      await app.findText('The copy loses: Captions and tags.');

      expect(await app.listErrors()).toEqual([]);
    },
  );
});
