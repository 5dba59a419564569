import type { ExpoConfig } from 'expo/config';
import importable from './src/library/import/mime-types.json';

const APP_ID = 'app.midipianoplayer';
const PAGE = { light: '#F7F3EA', dark: '#12100E' };
const ROLL_PAPER = '#74222B';

/** The last is what mail says of a file that it does not know. */
const MIME_TYPES = [...importable.midi, ...importable.zip, 'application/octet-stream'];

const MIDI_UTI = 'public.midi-audio';
const ZIP_UTI = 'public.zip-archive';
const IS_IMPORTABLE = [MIDI_UTI, ZIP_UTI]
  .map((uti) => `ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "${uti}"`)
  .join(' OR ');
/** Keeps the app out of the share sheet of photos, links and the like. */
const SHARE_RULE = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ${IS_IMPORTABLE}).@count > 0).@count > 0`;

const config: ExpoConfig = {
  name: 'Midi Piano Player',
  slug: 'midi-piano-player',
  version: '1.2.0',
  scheme: 'midipianoplayer',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio', 'bluetooth-central'],
      NSBluetoothAlwaysUsageDescription:
        'Bluetooth is used to find your piano or its MIDI adapter, and to send it the music.',
      NSLocalNetworkUsageDescription:
        'The local network is used to find a piano on your Wi-Fi, and to send it the music.',
      NSBonjourServices: ['_apple-midi._udp'],
      // "Open in" then hands over a copy, which the app is free to move.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'MIDI file or zip of them',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [MIDI_UTI, ZIP_UTI],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: `${APP_ID}.other-midi`,
          UTTypeDescription: 'MIDI file',
          UTTypeConformsTo: [MIDI_UTI],
          UTTypeTagSpecification: { 'public.filename-extension': ['kar', 'rmi', 'smf'] },
        },
      ],
    },
  },

  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      // A themed icon uses only the shapes.
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ROLL_PAPER,
    },
    // The two modules' manifests ask for what the app needs. Expo's template adds these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content' }, ...MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
  },

  plugins: [
    [
      'expo-build-properties',
      // An app built by Xcode 27 does not launch without scenes.
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 144,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash.png', backgroundColor: PAGE.dark },
      },
    ],
    // Plugins change the Xcode project in reverse order, and this one needs the share extension.
    './publish/phone/with-privacy-manifests',
    [
      'expo-sharing',
      {
        ios: { enabled: true, appGroupId: `group.${APP_ID}`, activationRule: SHARE_RULE },
        android: {
          enabled: true,
          singleShareMimeTypes: MIME_TYPES,
          multipleShareMimeTypes: MIME_TYPES,
        },
      },
    ],
    './publish/phone/with-backup-rules',
    './publish/phone/with-opened-files',
    './publish/phone/with-share-name',
  ],
};

export default config;
