import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useApp, useLibrary, useOffline } from '../../app-context';
import { isLongTitle } from '../../format';
import { useLargeText, useLayout } from '../../layout';
import { needsDownload } from '../../needs-download';
import { space } from '../../theme';
import { Mosaic } from './Artwork';
import { Button, ButtonRow } from '../controls/Button';
import { Text } from '../Text';
import { useTotalTime } from './use-total-time';

export interface CoverProps {
  title: string;
  /** A second line, such as a composer's dates. */
  subtitle?: string;
  /** A count, such as "12 pieces". The songs' total time is shown after it. */
  summary: string;
  songIds: readonly string[];
  /** A button above Play All and Shuffle, which takes their place as the main action. */
  mainAction?: ReactNode;
  /** A quiet button under the summary. */
  extra?: ReactNode;
}

/** From this width, a word as long as "Downloaded" fits beside the artwork in the largest face. */
const ROOMY_WIDTH = 440;
/** The title goes one size down where room is short, and another where it is long. */
const TITLE_FACES = ['title', 'heading', 'longTitle'] as const;

export function Cover({ title, subtitle, summary, songIds, mainAction, extra }: CoverProps) {
  const totalTime = useTotalTime(songIds);
  const largeText = useLargeText();
  const phone = useLayout() === 'phone';
  const [roomy, setRoomy] = useState(!phone);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen has no width.
    if (layout.width > 0) setRoomy(layout.width >= ROOMY_WIDTH);
  };
  const face = TITLE_FACES[Number(!roomy || largeText) + Number(isLongTitle(title))];
  return (
    <View style={styles.cover} onLayout={measure}>
      <View style={styles.identity}>
        {!largeText && <Mosaic songIds={songIds} size={roomy ? 120 : 96} />}
        <View style={styles.words}>
          <Text variant={face} level={1}>
            {title}
          </Text>
          {!!subtitle && <Text variant="detail">{subtitle}</Text>}
          <Text variant="detail" color="textSoft">
            {summary} · {totalTime}
          </Text>
          <View style={styles.extra}>{extra}</View>
        </View>
      </View>
      <PlayButtons songIds={songIds} mainAction={mainAction} />
    </View>
  );
}

/** Leaves the title to the bar, so that a phone on its side still shows some songs. */
export function LowCover({ songIds, mainAction, extra }: CoverProps) {
  return (
    <View style={styles.lowCover}>
      <View style={styles.lowButtons}>
        <PlayButtons songIds={songIds} mainAction={mainAction} />
      </View>
      {extra}
    </View>
  );
}

function PlayButtons({ songIds, mainAction }: Pick<CoverProps, 'songIds' | 'mainAction'>) {
  const { player } = useApp();
  const offline = useOffline();
  // The buttons are disabled, or a press would replace the queue with one in which nothing can
  // play.
  const disabled = useLibrary(
    (library) => offline && songIds.every((songId) => needsDownload(library.song(songId))),
  );
  const playing = (shuffle: boolean) => ({
    disabled,
    onPress: () => player.playList(songIds, { shuffle }),
  });
  return (
    <View style={styles.buttons}>
      {mainAction}
      <ButtonRow>
        <Button
          kind={mainAction ? 'secondary' : 'primary'}
          icon={Play}
          label="Play All"
          {...playing(false)}
        />
        <Button icon={Shuffle} label="Shuffle" {...playing(true)} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { gap: space.l, paddingHorizontal: space.margin, paddingBottom: space.m },
  lowCover: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.margin,
    paddingBottom: space.s,
  },
  buttons: { gap: space.m },
  lowButtons: { flexGrow: 1, maxWidth: '100%' },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  words: { flex: 1 },
  // A quiet button's padding hangs outside, so that its icon lines up with the title.
  extra: {
    alignItems: 'flex-start',
    minHeight: space.s,
    marginHorizontal: -space.m,
    marginBottom: -space.s,
  },
});
