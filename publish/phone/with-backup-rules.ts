import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The file store's folders that hold nothing of the listener's own. */
const REPLACEABLE = ['catalog', 'downloads', 'grand', 'sounds', 'scratch'];
const EXCLUDED = REPLACEABLE.map((folder) => `<exclude domain="file" path="${folder}" />`).join('');

const RULES = {
  // Up to Android 11, and from Android 12.
  full_backup: `<full-backup-content>${EXCLUDED}</full-backup-content>`,
  data_extraction: `<data-extraction-rules><cloud-backup>${EXCLUDED}</cloud-backup></data-extraction-rules>`,
};

/** Android backs up nothing of an app that holds over 25 MB, which the Concert Grand alone is. */
const withBackupRules: ConfigPlugin = (config) => {
  const withFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) {
        await writeFile(path.join(folder, `${name}.xml`), xml);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/full_backup',
      'android:dataExtractionRules': '@xml/data_extraction',
    });
    return mod;
  });
};

export default withBackupRules;
