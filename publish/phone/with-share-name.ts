import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const DISPLAY_NAME = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** Gives iOS's share extension the app's name, in place of "expo-sharing-extension". */
const withShareName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      const file = path.join(platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const plist = await readFile(file, 'utf8');
      await writeFile(file, plist.replace(DISPLAY_NAME, `$1${config.name}`));
      return mod;
    },
  ]);

export default withShareName;
