import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another device. */
const withoutBackup: ConfigPlugin = (config) => {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      const xmlDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, 'data_extraction_rules.xml'), RULES_XML);
      return mod;
    },
  ]);
  return withAndroidManifest(configWithRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // Without this, the manifest merger fails if any library's manifest allows backup.
    application.$['tools:replace'] = 'android:allowBackup';
    return mod;
  });
};

export default withoutBackup;
