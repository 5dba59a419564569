import { StyleSheet, View } from 'react-native';
import { mostVerses, VERSE_LIMITS, type VerseDetails } from '../../../music/verses/verse-choice';
import { formatCount } from '../../../runtime/counting';
import { useApp } from '../../app-context';
import { Stepper } from '../../components/controls/Stepper';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { SheetBody } from '../../components/sheets/Sheet';
import { space } from '../../theme';
import { usePlayer } from '../use-player';

/** A choice that equals the file's own is not stored, so the song follows any later edition. */
export function Verses({ details }: { details: VerseDetails }) {
  const { player } = useApp();
  const count = usePlayer((now) => now.adjustments.verses ?? details.count);
  const hasIntroduction = usePlayer((now) => now.adjustments.introduction ?? true);
  return (
    <View style={styles.verses}>
      <SheetBody>
        <Stepper
          label="Verses"
          hint={
            details.withWords > 1 ? `There are words for ${details.withWords} verses.` : undefined
          }
          {...VERSE_LIMITS}
          max={Math.max(mostVerses(details), count)}
          value={count}
          valueText={(verses) => formatCount(verses, 'verse')}
          onChange={(verses) =>
            player.adjust({ verses: verses === details.count ? undefined : verses })
          }
        />
      </SheetBody>
      {details.introductionMs > 0 && (
        <SwitchRow
          title="Introduction"
          detail="A few bars before the first verse"
          value={hasIntroduction}
          onChange={(isOn) => player.adjust({ introduction: isOn ? undefined : false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ verses: { marginBottom: space.m } });
