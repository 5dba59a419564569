import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeferredMount } from '../components/layout/use-deferred';
import { DarkPalette, palettes } from '../theme';
import { MiniPlayer } from './MiniPlayer';
import { PlayerHeader, type PlayerHeaderProps } from './PlayerHeader';
import { Queue } from './queue/Queue';
import { createScroll, ScrollContext, useTransportInView } from './scroll';
import { StatusLine, type StatusLineProps } from './status/StatusLine';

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
          {height > 0 && <HeaderAndQueue level={props.onClose ? 1 : 2} viewHeight={height} />}
        </View>
      </View>
    </DarkPalette>
  );
}

function HeaderAndQueue(header: PlayerHeaderProps) {
  const [scroll] = useState(createScroll);
  if (!useDeferredMount()) return null;
  return (
    <ScrollContext value={scroll}>
      <Queue
        viewHeight={header.viewHeight}
        footer={<PinnedControls viewHeight={header.viewHeight} />}
      >
        <PlayerHeader {...header} />
      </Queue>
    </ScrollContext>
  );
}

/** Keeps Pause in sight while the player's own button is scrolled out of it. */
function PinnedControls({ viewHeight }: { viewHeight: number }) {
  const { returnToTop } = use(ScrollContext).getState();
  if (useTransportInView(viewHeight)) return null;
  return <MiniPlayer action="Back to the top" onPress={returnToTop} />;
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: palettes.dark.page },
  fill: { flex: 1 },
});
