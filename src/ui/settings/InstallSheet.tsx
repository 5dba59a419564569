import { View } from 'react-native';
import { Sheet, SheetBody } from '../components/sheets/Sheet';
import { Text } from '../components/Text';

const WAYS = [
  ['iPhone or iPad', 'Tap Share, then Add to Home Screen.'],
  ['Safari on a Mac', 'In the File menu, choose Add to Dock.'],
  ['Chrome or Edge', "Choose Install in the address bar or the browser's menu."],
  ['Firefox', 'There is no need to install. Choose Allow when it asks about persistent storage.'],
];

/** Explains how to install the app in browsers that do not let a page start the installation. */
export function InstallSheet() {
  return (
    <Sheet title="Install the App">
      <SheetBody>
        {WAYS.map(([where, how]) => (
          <View key={where}>
            <Text variant="label">{where}</Text>
            <Text color="textSoft">{how}</Text>
          </View>
        ))}
        <Text>
          An app installed from Safari starts empty. Back up here first, and then choose Restore in
          its Settings.
        </Text>
      </SheetBody>
    </Sheet>
  );
}
