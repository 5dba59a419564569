import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { DarkPalette, palettes, space } from '../theme';
import { Deck, type DeckProps } from './Deck';
import { LostLinkOffer } from './LostLinkOffer';
import { Queue } from './Queue';
import { Stage } from './Stage';
import { StatusLine, type StatusLineProps } from './StatusLine';
import { usePlayer } from './use-player';
import { createScroll, ScrollContext } from './use-seen';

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
            <Deck level={level} viewHeight={height} />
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
