import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useLibrary, useLibraryLoaded, useOffline } from '../app-context';
import { isLongTitle } from '../format';
import { useLargeText, useLayout, useLowWindow } from '../layout';
import { needsDownload } from '../needs-download';
import { space } from '../theme';
import { Mosaic } from './Artwork';
import { Button, ButtonRow } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { ListFrame } from './List';
import { Screen } from './Screen';
import { Text } from './Text';

interface CoverProps {
  title: string;
  /** Such as "12 pieces". */
  summary: string;
  songIds: readonly string[];
  /** A quiet button under the summary. */
  extra?: ReactNode;
}

interface Props extends CoverProps {
  actions?: ReactNode;
  banner?: ReactNode;
  empty: EmptyStateProps;
  children(frame: ListFrame): ReactElement;
}

/** Past this, the cover's title has left the screen and the bar takes it over. */
const TITLE_SCROLLED_OUT = 56;
/** From this width, a word as long as "Downloaded" fits beside the artwork in the largest face. */
const ROOMY_WIDTH = 440;
/** A step down for want of room, and another for a long title. */
const TITLE_FACES = ['title', 'heading', 'longTitle'] as const;

/** A list of songs under a cover with Play All and Shuffle. */
export function CollectionScreen({ actions, banner, empty, children, ...cover }: Props) {
  const loaded = useLibraryLoaded();
  const lowWindow = useLowWindow();
  const [scrolled, setScrolled] = useState(false);
  const hasSongs = cover.songIds.length > 0;
  if (scrolled && !hasSongs) setScrolled(false);
  return (
    <Screen
      back
      title={cover.title}
      ruled={scrolled}
      titleInContent={hasSongs && !scrolled && !lowWindow}
      actions={actions}
    >
      {banner}
      {hasSongs ? (
        children({
          header: lowWindow ? <LowCover {...cover} /> : <Cover {...cover} />,
          onScroll: (event) => setScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLLED_OUT),
        })
      ) : (
        <EmptyState {...(loaded ? empty : { text: 'Loading…' })} />
      )}
    </Screen>
  );
}

function Cover({ title, summary, songIds, extra }: CoverProps) {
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
function LowCover({ songIds, extra }: CoverProps) {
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

/** Shown only while some of the songs are not on the device. */
export function DownloadAllButton({ songIds }: { songIds: readonly string[] }) {
  const { downloadAll } = useApp();
  const offline = useOffline();
  const busy = useStore(downloadAll.state, (state) => state.progress !== undefined);
  const wanted = useLibrary((library) =>
    songIds.some((songId) => needsDownload(library.song(songId))),
  );
  if (!wanted) return null;
  return (
    <Button
      kind="quiet"
      icon={CircleArrowDown}
      label="Download All"
      disabled={offline || busy}
      onPress={() => downloadAll.start(songIds)}
    />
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
