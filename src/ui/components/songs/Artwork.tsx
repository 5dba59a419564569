import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ARTWORK_CELLS, slotsOf } from '../../../music/artwork';
import type { Song } from '../../../library/songs/song';
import { useSong } from '../../app-context';
import { materials, paperOf, radius, size as sizes } from '../../theme';

const SLOT_WIDTH = 0.8;
/** Not every renderer draws the caps of a stroke that has no length. */
const DOT_LENGTH = 0.01;
const GRID = `0 0 ${ARTWORK_CELLS} ${ARTWORK_CELLS}`;
const SEAM = 2;

/** All the slots are round-ended strokes of one path, which keeps a row cheap to draw. */
function pathOf(artwork: string): string {
  return slotsOf(artwork)
    .map(({ x, y, height }) => `M${x + 0.5} ${y + 0.5}v${height - 1 + DOT_LENGTH}`)
    .join('');
}

/** A piece's opening notes, without the paper behind them. */
export const Slots = memo(function Slots({ artwork, size }: { artwork?: string; size: number }) {
  if (!artwork) return null;
  return (
    <Svg width={size} height={size} viewBox={GRID} aria-hidden>
      <Path
        d={pathOf(artwork)}
        stroke={materials.ivory}
        strokeWidth={SLOT_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
});

interface Props {
  song?: Song;
  size?: number;
  square?: boolean;
}

export function Artwork({ song, size = sizes.artwork, square }: Props) {
  return (
    <View
      style={[
        !square && styles.rounded,
        { width: size, height: size, backgroundColor: paperOf(song) },
      ]}
    >
      <Slots artwork={song?.artwork} size={size} />
    </View>
  );
}

interface MosaicProps {
  songIds: readonly string[];
  size?: number;
}

/** The artwork of a list: that of its first four songs, or of its first if it has fewer. */
export function Mosaic({ songIds, size = sizes.artwork }: MosaicProps) {
  const shown = songIds.length < 4 ? [songIds[0]] : songIds.slice(0, 4);
  const tileSize = shown.length === 1 ? size : (size - SEAM) / 2;
  return (
    <View style={[styles.rounded, styles.tiles, { width: size, height: size }]}>
      {shown.map((songId, index) => (
        <MosaicTile key={index} songId={songId} size={tileSize} />
      ))}
    </View>
  );
}

function MosaicTile({ songId, size }: { songId?: string; size: number }) {
  return <Artwork square song={useSong(songId)} size={size} />;
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.artwork, overflow: 'hidden' },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
  },
});
