import Speaker from 'lucide-react-native/icons/speaker';
import { StyleSheet } from 'react-native';
import { bandOf } from '../../../music/band';
import { hasTestedSpeakers } from '../../../music/profile';
import type { OutputDevice } from '../../../storage/records';
import { Choice } from '../../components/controls/Choice';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { useDialogs } from '../../components/sheets/DialogHost';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { useInstrument } from '../use-instrument';
import { SpeakerTestSheet } from './SpeakerTestSheet';

const PLACES = [
  { value: 'keys', label: 'On the keys', detail: 'The piano plays every part but the drums' },
  { value: 'off', label: 'Nowhere', detail: 'Only the piano parts, or else the melody' },
  {
    value: 'speakers',
    label: "On the piano's speakers",
    detail: 'Strings, bass and drums play along',
  },
] as const;

/** Where the parts of a song other than the piano go. */
export function BandSettings({ device: { id, profile } }: { device: OutputDevice }) {
  const dialogs = useDialogs();
  const { change } = useInstrument(id);
  const tested = hasTestedSpeakers(profile);
  return (
    <>
      <SectionHeading title="The Band" />
      <Text variant="detail" color="textSoft" style={styles.hint}>
        Some songs have parts for other instruments. Where should those go?
      </Text>
      <Choice
        label="The band"
        options={PLACES.filter(({ value }) => tested || value !== 'speakers')}
        value={bandOf(profile)}
        onChange={(band) => change({ band })}
      />
      <Row
        opens
        title={tested ? 'Test the speakers again' : 'Test the speakers'}
        detail={tested ? undefined : 'If the piano has its own, the band can play there'}
        leading={<Icon icon={Speaker} color="accent" />}
        onPress={() => dialogs.open(<SpeakerTestSheet deviceId={id} />)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.margin, paddingTop: space.s },
});
