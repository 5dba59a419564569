import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { XMLParser } from 'fast-xml-parser';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../publish/expo';
import { IMPORTABLE_MIME_TYPES } from '../../src/library/import/file-types';
import { DOWNLOADS_FOLDER, IMPORTS_FOLDER } from '../../src/storage/file-store';
import { scratch } from '../support/scratch';
import { filesIn, ROOT } from './project';
import { syntaxErrors } from './syntax';

const project = scratch();
const read = (file) => readFileSync(path.resolve(project, file), 'utf8');
const readPlist = (file) => plist.parse(read(file));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});
const readManifest = (folder) =>
  xml.parse(read(`${folder}/src/main/AndroidManifest.xml`)).manifest[0];

// In a copy, as prebuild writes ios/ and android/ and may rewrite package.json.
beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'modules', 'publish', 'src']) {
    cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  await runExpo(project, ['prebuild', '--no-install']);
});

test('prebuild finds nothing to change in package.json', () => {
  expect(read('package.json')).toBe(read(path.join(ROOT, 'package.json')));
});

test('the generated Swift and Kotlin parse', () => {
  const files = ['ios', 'android'].flatMap((os) =>
    filesIn(path.join(project, os), /(Delegate\.swift|\.kt)$/),
  );
  expect(files).toHaveLength(3);
  expect(files.flatMap((file) => syntaxErrors(file, read(file)))).toEqual([]);
});

describe('iOS', () => {
  const info = () => readPlist('ios/MidiPianoPlayer/Info.plist');

  test('asks for Bluetooth and the local network only, and says what for', () => {
    const texts = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('piano'),
      NSLocalNetworkUsageDescription: expect.stringContaining('piano'),
    });
    expect(info().NSBonjourServices).toContain('_apple-midi._udp');
    expect(info().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('plays in the background, in one scene, on tablets, any way up, light or dark', () => {
    expect(info()).toMatchObject({
      UIBackgroundModes: ['audio', 'bluetooth-central'],
      UIApplicationSceneManifest: { UIApplicationSupportsMultipleScenes: false },
      UIUserInterfaceStyle: 'Automatic',
    });
    expect(info()['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('is handed copies of MIDI files and zips, by "open in" and by its share extension', () => {
    const types = ['public.midi-audio', 'public.zip-archive'];
    expect(info()).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [{ LSItemContentTypes: types }],
    });
    const extension = readPlist('ios/expo-sharing-extension/Info.plist');
    const rule = extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
    expect(rule.match(/public\.[\w-]+/g)).toEqual(types);
    expect(extension.CFBundleDisplayName).toBe('Midi Piano Player');
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain(extension.MainTargetUrlScheme);

    const group = { 'com.apple.security.application-groups': [info().ExpoShareIntoAppGroupId] };
    expect(filesIn(path.join(project, 'ios'), /\.entitlements$/).map(readPlist)).toEqual([
      group,
      group,
    ]);
  });

  test('bundles one privacy manifest with the app, and another with its share extension', () => {
    const { objects } = IOSConfig.XcodeUtils.getPbxproj(project).hash.project;
    const recordsIn = (section) => Object.values(section).filter((record) => record.isa);
    function pathOf(buildFile) {
      const { fileRef } = objects.PBXBuildFile[buildFile.value];
      const group = recordsIn(objects.PBXGroup).find(({ children }) =>
        children.some(({ value }) => value === fileRef),
      );
      const parts = ['ios', group.path ?? '', objects.PBXFileReference[fileRef].path];
      return path.join(...parts).replaceAll('"', '');
    }
    const reasonsIn = (file) =>
      readPlist(file).NSPrivacyAccessedAPITypes.flatMap(
        (api) => api.NSPrivacyAccessedAPITypeReasons,
      );
    const reasonsByTarget = recordsIn(objects.PBXNativeTarget).map(({ buildPhases }) =>
      buildPhases
        .flatMap(({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [])
        .filter(({ comment }) => comment.startsWith('PrivacyInfo'))
        .flatMap((buildFile) => reasonsIn(pathOf(buildFile))),
    );
    expect(reasonsByTarget).toEqual([
      ['CA92.1', '1C8F.1', 'C617.1', '3B52.1', '35F9.1', 'E174.1'],
      ['1C8F.1', 'C617.1'],
    ]);
  });

  test('has its icon and splash', () => {
    const images = filesIn(path.join(project, 'ios'), /\.png$/).join();
    expect(images).toContain('AppIcon');
    expect(images).toContain('SplashScreenLogo');
  });
});

describe('Android', () => {
  const application = () => readManifest('android/app').application[0];

  test('asks for what the two modules need, and no more', () => {
    const asked = ['android/app', 'modules/midi/android', 'modules/sampler/android']
      .flatMap((folder) => readManifest(folder)['uses-permission'])
      .filter(({ node }) => node !== 'remove')
      .map(
        ({ name, maxSdkVersion }) =>
          name.split('.').at(-1) + (maxSdkVersion ? ` to ${maxSdkVersion}` : ''),
      );
    expect([...new Set(asked)].sort()).toEqual([
      'ACCESS_FINE_LOCATION to 30',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH to 30',
      'BLUETOOTH_ADMIN to 30',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'WAKE_LOCK',
    ]);
    expect(application().usesCleartextTraffic).toBeUndefined();
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
    expect(read('android/app/build.gradle')).toContain("applicationId 'app.midipianoplayer'");
  });

  test('takes all that can be imported, opened or shared, into its one activity', () => {
    const [activity] = application().activity;
    expect(activity).toMatchObject({ launchMode: 'singleTask', screenOrientation: 'unspecified' });
    for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE']) {
      const mimeTypes = activity['intent-filter']
        .filter((filter) => filter.action[0].name === `android.intent.action.${action}`)
        .flatMap(({ data }) => data.flatMap(({ mimeType }) => mimeType ?? []));
      expect(mimeTypes).toEqual([...IMPORTABLE_MIME_TYPES, 'application/octet-stream']);
    }
  });

  test('sorts out the launch intent before Expo sees it', () => {
    const activity = read('android/app/src/main/java/app/midipianoplayer/MainActivity.kt');
    expect(activity).toMatch(/^import android\.content\.Intent$/m);
    expect(activity).toMatch(/setIntent\(launchIntent\(savedInstanceState\)\)[^}]+super\.onCreate/);
  });

  test("keeps the Concert Grand out of the system's backup, and the library in", () => {
    for (const rules of [application().fullBackupContent, application().dataExtractionRules]) {
      const excluded = read(`android/app/src/main/res/${rules.slice(1)}.xml`).match(
        /(?<=path=")\w+/g,
      );
      expect(excluded).toEqual(expect.arrayContaining(['grand', 'sounds', DOWNLOADS_FOLDER]));
      for (const kept of ['SQLite', IMPORTS_FOLDER]) expect(excluded).not.toContain(kept);
    }
  });

  test('has its icon and splash', () => {
    const res = 'android/app/src/main/res';
    expect(read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(/foreground[^]*monochrome/);
    expect(existsSync(path.join(project, res, 'drawable-mdpi/splashscreen_logo.png'))).toBe(true);
  });
});
