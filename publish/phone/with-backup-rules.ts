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
  // The first file is read up to Android 11, and the second from Android 12 on.
  full_backup: `<full-backup-content>${EXCLUDED}</full-backup-content>`,
  data_extraction: `<data-extraction-rules><cloud-backup>${EXCLUDED}</cloud-backup></data-extraction-rules>`,
};

/**
 * Android backs up nothing of an app that holds over 25 MB. The Concert Grand alone is larger than
 * that, so whatever can be downloaded again is left out.
 */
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
