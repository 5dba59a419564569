import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeferred } from '../components/use-deferred';
import { DarkPalette, palettes } from '../theme';
import { Deck } from './Deck';
import { Queue } from './Queue';
import { StatusLine, type StatusLineProps } from './StatusLine';
import { createScroll, ScrollContext } from './use-seen';

/** The phone's Now Playing screen, and the tablet's pane and slide-over. It fills its container. */
export function NowPlaying(props: StatusLineProps) {
  const [scroll] = useState(createScroll);
  const [measured, setMeasured] = useState(0);
  const height = useDeferred(measured);
  return (
    <DarkPalette>
      <View style={styles.player}>
        <StatusLine {...props} />
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}
        >
          {height > 0 && (
            <ScrollContext value={scroll}>
              <Queue viewHeight={height}>
                <Deck level={props.onClose ? 1 : 2} viewHeight={height} />
              </Queue>
            </ScrollContext>
          )}
        </View>
      </View>
    </DarkPalette>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: palettes.dark.page },
  fill: { flex: 1 },
});
