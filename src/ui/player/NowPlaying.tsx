import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '../../runtime/clamp';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { DarkPalette, palettes, size, space } from '../theme';
import { Deck, type DeckProps } from './Deck';
import { LostLinkOffer } from './LostLinkOffer';
import { Queue } from './Queue';
import { Stage } from './Stage';
import { StatusLine, type StatusLineProps } from './StatusLine';
import { usePlayer } from './use-player';
import { createScroll, ScrollContext } from './use-seen';

const QUEUE_HEADING_HEIGHT = 72;
/** What the controls and a small roll need, and the most that they make good use of. */
const SNUG_DECK_HEIGHT = 550;
const TALLEST_DECK_HEIGHT = 720;

/** The top of the queue shows below the deck, as far as that leaves room for a roll. */
function deckHeightIn(height: number): number {
  const aboveQueue = height - QUEUE_HEADING_HEIGHT - size.row;
  return Math.min(height, clamp(aboveQueue, SNUG_DECK_HEIGHT, TALLEST_DECK_HEIGHT));
}

/** The phone's Now Playing screen, and the tablet's pane and slide-over. It fills its container. */
export function NowPlaying(props: StatusLineProps) {
  const idle = usePlayer((now) => now.songId === undefined);
  return (
    <DarkPalette>
      <View style={styles.player}>
        <StatusLine {...props} />
        {idle ? <Idle onClose={props.onClose} /> : <Underway level={props.onClose ? 1 : 2} />}
      </View>
    </DarkPalette>
  );
}

function Underway({ level }: Pick<DeckProps, 'level'>) {
  const [scroll] = useState(createScroll);
  const [height, setHeight] = useState(0);
  return (
    <ScrollContext value={scroll}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {height > 0 && (
          <Queue>
            <Deck level={level} minHeight={deckHeightIn(height)} />
          </Queue>
        )}
      </View>
    </ScrollContext>
  );
}

function Idle({ onClose }: Pick<StatusLineProps, 'onClose'>) {
  return (
    <ScrollView contentContainerStyle={styles.grow}>
      <LostLinkOffer />
      <View style={styles.idle}>
        <Stage />
        <View style={styles.invitation}>
          <Text variant="heading" level={onClose ? 1 : 2}>
            The roll is empty
          </Text>
          <Text color="textSoft">Choose a piece from the Catalog or your Library.</Text>
          {onClose && (
            <Button kind="primary" label="Choose Music" onPress={onClose} style={styles.action} />
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: palettes.dark.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  idle: { flexGrow: 1, paddingHorizontal: space.margin },
  invitation: { flexGrow: 1, paddingVertical: space.l },
  action: { marginTop: space.xl },
});
