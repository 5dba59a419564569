import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportSummary } from '../../library/importer';
import { wordingOf } from '../../runtime/failure';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Sheet, SheetBody } from '../components/Sheet';
import { Text } from '../components/Text';
import { formatCount, formatNumber } from '../format';
import { size, space, type ColorName } from '../theme';

const RESTORED = [
  { key: 'playlists', noun: 'playlist' },
  { key: 'favorites', noun: 'favorite' },
  { key: 'instruments', noun: 'instrument' },
] as const;
const UNSURE_NAMES =
  "The zip doesn't say which alphabet these names are in, so they may be misspelled. You can rename the songs";
const NAMES_AT_FIRST = 3;
const NAMES_PER_STEP = 100;

export function ImportSummarySheet({ summary }: { summary: ImportSummary }) {
  const { imported, unsureNames, alreadyThere, refused, restored, cancelled } = summary;
  const { dismissSummary } = useApp().files;
  const reasons = [...new Set(refused.map(({ reason }) => reason))];
  return (
    <Sheet
      title={`${restored ? 'Restore' : 'Import'} ${cancelled ? 'cancelled' : 'finished'}`}
      onDismiss={dismissSummary}
    >
      <SheetBody>
        <Outcome icon={CircleCheck} color={imported.length > 0 ? 'connected' : 'textSoft'}>
          {formatCount(imported.length, 'song')} imported
        </Outcome>
        {unsureNames.length > 0 && <FileNames text={UNSURE_NAMES} names={unsureNames} />}
        {restored &&
          RESTORED.map(
            ({ key, noun }) =>
              restored[key] > 0 && (
                <Outcome key={key} icon={ArchiveRestore} color="connected">
                  {formatCount(restored[key], noun)} restored
                </Outcome>
              ),
          )}
        {alreadyThere > 0 && (
          <Outcome icon={Copy} color="textSoft">
            {formatNumber(alreadyThere)} already in My MIDI
          </Outcome>
        )}
        {refused.length > 0 && (
          <Outcome icon={CircleAlert} color="danger">
            {formatCount(refused.length, 'file')} refused
          </Outcome>
        )}
        {reasons.map((reason) => (
          <FileNames
            key={reason}
            text={wordingOf(reason)}
            color="danger"
            names={refused.filter((file) => file.reason === reason).map((file) => file.name)}
          />
        ))}
        <Button kind="primary" label="Done" onPress={dismissSummary} style={styles.done} />
      </SheetBody>
    </Sheet>
  );
}

function Outcome(props: { icon: LucideIcon; color: ColorName; children: ReactNode }) {
  return (
    <View style={styles.outcome}>
      <Icon icon={props.icon} color={props.color} />
      <Text variant="label" style={styles.words}>
        {props.children}
      </Text>
    </View>
  );
}

interface FileNamesProps {
  /** What is the matter with them. */
  text: string;
  color?: ColorName;
  names: readonly string[];
}

function FileNames({ text, color, names }: FileNamesProps) {
  const [shown, setShown] = useState(NAMES_AT_FIRST);
  const hidden = names.length - shown;
  return (
    <View style={styles.names}>
      <Text variant="detail" color={color}>
        {text}
      </Text>
      <Text variant="detail" color="textSoft" selectable>
        {names
          .slice(0, shown)
          .map((name) => name || 'A file with no name')
          .join('\n')}
      </Text>
      {hidden > 0 && (
        <Button
          kind="quiet"
          label={`Show ${Math.min(hidden, NAMES_PER_STEP)} More`}
          onPress={() => setShown(shown + NAMES_PER_STEP)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
  names: { marginLeft: size.icon + space.m, marginTop: -space.s },
  more: { alignSelf: 'flex-start', marginLeft: -space.m },
  done: { marginTop: space.s },
});
