import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useApp, useLibrary, useOffline } from '../app-context';
import { isLongTitle } from '../format';
import { useLargeText, useLayout } from '../layout';
import { needsDownload } from '../needs-download';
import { space } from '../theme';
import { Mosaic } from './Artwork';
import { Button, ButtonRow } from './Button';
import { Text } from './Text';

export interface CoverProps {
  title: string;
  /** Such as "12 pieces". */
  summary: string;
  songIds: readonly string[];
  /** A quiet button under the summary. */
  extra?: ReactNode;
}

/** From this width, a word as long as "Downloaded" fits beside the artwork in the largest face. */
const ROOMY_WIDTH = 440;
/** A step down for want of room, and another for a long title. */
const TITLE_FACES = ['title', 'heading', 'longTitle'] as const;

export function Cover({ title, summary, songIds, extra }: CoverProps) {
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
          <Text variant="detail" color="textSoft">
            {summary}
          </Text>
          <View style={styles.extra}>{extra}</View>
        </View>
      </View>
      <PlayButtons songIds={songIds} />
    </View>
  );
}

/** Leaves the title to the bar, so that a phone on its side still shows some songs. */
export function LowCover({ songIds, extra }: CoverProps) {
  return (
    <View style={styles.lowCover}>
      <View style={styles.lowButtons}>
        <PlayButtons songIds={songIds} />
      </View>
      {extra}
    </View>
  );
}

function PlayButtons({ songIds }: Pick<CoverProps, 'songIds'>) {
  const { player } = useApp();
  const offline = useOffline();
  // Else a press would give up the queue for one in which nothing can play.
  const disabled = useLibrary(
    (library) => offline && songIds.every((songId) => needsDownload(library.song(songId))),
  );
  const playing = (shuffle: boolean) => ({
    disabled,
    onPress: () => player.playList(songIds, { shuffle }),
  });
  return (
    <ButtonRow>
      <Button kind="primary" icon={Play} label="Play All" {...playing(false)} />
      <Button icon={Shuffle} label="Shuffle" {...playing(true)} />
    </ButtonRow>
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
