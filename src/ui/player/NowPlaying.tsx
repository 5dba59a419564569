import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeferredMount } from '../components/use-deferred';
import { DarkPalette, palettes } from '../theme';
import { Deck, type DeckProps } from './Deck';
import { Queue } from './Queue';
import { StatusLine, type StatusLineProps } from './StatusLine';
import { createScroll, ScrollContext } from './use-seen';

/** The phone's Now Playing screen, and the tablet's pane and slide-over. It fills its container. */
export function NowPlaying(props: StatusLineProps) {
  const [height, setHeight] = useState(0);
  return (
    <DarkPalette>
      <View style={styles.player}>
        <StatusLine {...props} />
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {height > 0 && <DeckAndQueue level={props.onClose ? 1 : 2} viewHeight={height} />}
        </View>
      </View>
    </DarkPalette>
  );
}

function DeckAndQueue(deck: DeckProps) {
  const [scroll] = useState(createScroll);
  if (!useDeferredMount()) return null;
  return (
    <ScrollContext value={scroll}>
      <Queue viewHeight={deck.viewHeight}>
        <Deck {...deck} />
      </Queue>
    </ScrollContext>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: palettes.dark.page },
  fill: { flex: 1 },
});
