import { memo, use, useEffect, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { clamp } from '../../runtime/clamp';
import { useLargeText } from '../layout';
import { useOutputs } from '../output/use-outputs';
import { space } from '../theme';
import { InstrumentVolume } from './controls/InstrumentVolume';
import { ListeningTools } from './controls/ListeningTools';
import { SeekBar } from './controls/SeekBar';
import { Transport } from './controls/Transport';
import { EmptyPlayer } from './EmptyPlayer';
import { UpNext } from './queue/UpNext';
import { RollArea } from './RollArea';
import { ScrollContext } from './scroll';
import { LostLinkOffer } from './status/LostLinkOffer';
import { TitleAndComposer } from './TitleAndComposer';
import { useIsVisible } from './use-is-visible';
import { usePlayer } from './use-player';
import { useWords } from './words/use-words';

export interface PlayerHeaderProps {
  /** The height in view before any scrolling. */
  viewHeight: number;
  /** The heading level of the title. */
  level: 1 | 2;
}

/** The queue's heading shows under the controls if the roll can spare the room. */
const QUEUE_HEADING_HEIGHT = 72;
const ROLL_HEIGHT = { least: 88, enough: 132, most: 380 };
/** Words are never left out. If they do not fit, the controls under them scroll. */
const WORDS_HEIGHT = { least: 168, enough: 232, inLargeText: 320 };

function heightOfRollArea(spare: number, hasWords: boolean, largeText: boolean): number {
  if (!hasWords && spare < ROLL_HEIGHT.least) return 0;
  const { least, enough } = hasWords ? WORDS_HEIGHT : ROLL_HEIGHT;
  const needed = hasWords && largeText ? WORDS_HEIGHT.inLargeText : clamp(spare, least, enough);
  return clamp(spare - QUEUE_HEADING_HEIGHT, needed, ROLL_HEIGHT.most);
}

const heightOf = ({ nativeEvent }: LayoutChangeEvent): number => nativeEvent.layout.height;

/** The current piece and its controls, under words or a roll as tall as they leave room for. */
export const PlayerHeader = memo(function PlayerHeader({ viewHeight, level }: PlayerHeaderProps) {
  const scroll = use(ScrollContext);
  const [controlsHeight, setControlsHeight] = useState(viewHeight / 2);
  // A browser reports a view's change of size but not of place, so the heights are added up.
  const [topHeight, setTopHeight] = useState(0);
  const [namesHeight, setNamesHeight] = useState(0);
  useEffect(
    () => scroll.setState({ transportTop: topHeight + namesHeight }),
    [scroll, topHeight, namesHeight],
  );
  const { hasWords } = useWords();
  const wanted = heightOfRollArea(viewHeight - controlsHeight, hasWords, useLargeText());
  const height = Math.min(wanted, viewHeight - QUEUE_HEADING_HEIGHT);
  const isVisible = useIsVisible(topHeight + controlsHeight);
  const lost = useOutputs(({ link }) => link.status === 'lost');
  return (
    <>
      <View style={!lost && styles.margins} onLayout={(event) => setTopHeight(heightOf(event))}>
        {lost ? <LostLinkOffer /> : height > 0 && <RollArea height={height} />}
      </View>
      <View style={styles.margins} onLayout={(event) => setControlsHeight(heightOf(event))}>
        <Controls
          level={level}
          isVisible={isVisible}
          viewHeight={viewHeight}
          onNamesHeight={setNamesHeight}
        />
      </View>
    </>
  );
});

interface ControlsProps extends PlayerHeaderProps {
  isVisible: boolean;
  /** Reports the height of the title and seek bar, which stand above the Play button. */
  onNamesHeight(height: number): void;
}

const Controls = memo(function Controls({
  level,
  isVisible,
  viewHeight,
  onNamesHeight,
}: ControlsProps) {
  const hasSong = usePlayer((now) => now.songId !== undefined);
  const largeText = useLargeText();
  if (!hasSong) return <EmptyPlayer level={level} />;
  return (
    <>
      <View onLayout={(event) => onNamesHeight(heightOf(event))}>
        <TitleAndComposer level={level} />
        <SeekBar isVisible={isVisible} />
      </View>
      <Transport viewHeight={viewHeight} />
      <InstrumentVolume style={styles.volume} />
      <ListeningTools />
      <View style={styles.next}>
        <UpNext titleLines={largeText ? 2 : 1} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.margin },
  volume: { marginTop: space.s },
  next: { paddingVertical: space.m },
});
