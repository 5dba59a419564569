import { Platform, StyleSheet, View } from 'react-native';
import { useApp } from '../app-context';
import { Screen } from '../components/layout/Screen';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Text } from '../components/Text';
import { space } from '../theme';
import { AnalyticsSwitch } from './AnalyticsSwitch';

const IN_BROWSER = Platform.OS === 'web';

const YOUR_MUSIC = [
  'Midi Piano Player has no account and no advertising, and it does not track you.',
  IN_BROWSER
    ? 'Your files, playlists, history and settings are kept in this browser. They leave it only when you share a song or make a backup. Clearing this site’s data deletes them.'
    : 'Your files, playlists, history and settings are kept on this device. They leave it only when you share a song or make a backup, or in the device’s own backup. Deleting the app deletes them.',
];

const DOWNLOADS = [
  'The catalog, its pieces and the Concert Grand come from the app’s server, over an encrypted connection. The server needs your internet address in order to answer, and keeps no record of it or of what you download.',
];

const PERMISSIONS = [
  IN_BROWSER
    ? 'Access to MIDI devices is used only to find your piano and to send it the music.'
    : 'Bluetooth and the local network are used only to find your piano and to send it the music.',
  ...(Platform.OS === 'android'
    ? ['Android 11 and older ask for Location before any Bluetooth scan. The app never reads it.']
    : []),
];

const ANALYTICS = [
  'Analytics tell us how much the app is used. The install id is made at random on this device, and is not linked to your name or to anything else about you.',
  'Our server keeps the id, the name of the event and its time, and shares them with nobody. Turning the switch off stops them at once. To have earlier ones deleted, send your install id to the app’s publisher.',
];

const NO_ANALYTICS = ['This edition of the app sends no analytics.'];

export function PrivacyScreen() {
  const { analyticsId } = useApp();
  return (
    <Screen back title="Privacy" scroll>
      <SectionHeading first title="Your Music" />
      <Paragraphs texts={YOUR_MUSIC} />
      <SectionHeading title="Analytics" />
      {!!analyticsId && <AnalyticsSwitch />}
      <Paragraphs
        texts={analyticsId ? [...ANALYTICS, `Your install id: ${analyticsId}`] : NO_ANALYTICS}
      />
      <SectionHeading title="Downloads" />
      <Paragraphs texts={DOWNLOADS} />
      <SectionHeading title="Permissions" />
      <Paragraphs texts={PERMISSIONS} />
    </Screen>
  );
}

function Paragraphs({ texts }: { texts: readonly string[] }) {
  return (
    <View style={styles.paragraphs}>
      {texts.map((text) => (
        <Text key={text} selectable>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: space.m, paddingHorizontal: space.margin, paddingTop: space.s },
});
