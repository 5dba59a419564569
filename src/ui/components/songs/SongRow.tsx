import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Heart from 'lucide-react-native/icons/heart';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Song } from '../../../library/songs/song';
import { wordingOf } from '../../../runtime/failure';
import { useLibrary, useOffline, useSong } from '../../app-context';
import { formatDuration, formatTitle, spokenDuration } from '../../format';
import { useLargeText } from '../../layout';
import { needsDownload } from '../../needs-download';
import { usePlayer } from '../../player/use-player';
import { size, space } from '../../theme';
import { MenuButton } from '../controls/MenuButton';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { Tile } from '../layout/Tile';
import type { RowKey } from '../selection/selection';
import { useSelectableRow } from '../selection/use-selectable-row';
import { useDialogs } from '../sheets/DialogHost';
import type { MenuItem } from '../sheets/Menu';
import { Text } from '../Text';
import { Artwork } from './Artwork';
import { SongMenu } from './SongMenu';

export interface SongRowProps {
  songId: string;
  /** Names the row in its list's selection. It is needed only where a song can be listed twice. */
  rowKey?: RowKey;
  /** Its place in its list. The callbacks get it back, so that all rows can share them. */
  index: number;
  onPlay(index: number): void;
  /** What Play Next does, if not queue the song anew. */
  onPlayNext?(index: number): void;
  /** This is called when the menu opens. */
  extraItems?(song: Song, index: number): readonly MenuItem[];
  /** By default, whether the player is on this song. A queue may hold it twice, and knows better. */
  current?: boolean;
  /** A line of its own, such as "played 2 h ago". */
  note?: string;
  /** A shorter title to show, such as a movement's under its work. The whole one is still spoken. */
  titleOf?(song: Song): string;
  style?: StyleProp<ViewStyle>;
}

const MARK_SIZE = 18;

function troubleOf(song: Song): string | undefined {
  if (song.problem) return wordingOf(song.problem);
  return song.downloadState === 'failed' ? 'Download failed. Tap to try again' : undefined;
}

/**
 * A row's index and callbacks change often. They are kept in a ref, so that they cause no redraw.
 */
export function SongRow({ index, onPlay, onPlayNext, extraItems, ...drawn }: SongRowProps) {
  const dialogs = useDialogs();
  const placeRef = useRef({ index, onPlay, onPlayNext, extraItems });
  useLayoutEffect(() => {
    placeRef.current = { index, onPlay, onPlayNext, extraItems };
  });
  const play = useCallback(() => placeRef.current.onPlay(placeRef.current.index), []);
  const openMenu = useCallback(
    (song: Song, onSelect?: () => void) => {
      const place = placeRef.current;
      dialogs.open(
        <SongMenu
          song={song}
          onPlay={() => place.onPlay(place.index)}
          onPlayNext={place.onPlayNext && (() => place.onPlayNext?.(place.index))}
          onSelect={onSelect}
          extraItems={place.extraItems?.(song, place.index)}
        />,
      );
    },
    [dialogs],
  );
  return <DrawnSong {...drawn} onPress={play} onOpenMenu={openMenu} />;
}

interface DrawnProps extends Pick<
  SongRowProps,
  'songId' | 'rowKey' | 'current' | 'note' | 'titleOf' | 'style'
> {
  onPress(): void;
  onOpenMenu(song: Song, onSelect?: () => void): void;
}

const DrawnSong = memo(function DrawnSong(props: DrawnProps) {
  const { songId, style, onPress, onOpenMenu } = props;
  const largeText = useLargeText();
  const offline = useOffline();
  const song = useSong(songId);
  const heardMs = useLibrary((library) => library.adjustments.heardMs(songId));
  const favorite = useLibrary((library) => library.favorites.has(songId));
  const current = usePlayer((now) => props.current ?? now.songId === songId);
  const { select, rowProps } = useSelectableRow(props.rowKey ?? songId, song?.title ?? '');
  if (!song) return <View style={styles.unread} />;

  const downloaded = song.source === 'catalog' && song.downloadState === 'downloaded';
  const outOfReach = offline && needsDownload(song);
  const trouble = outOfReach ? undefined : troubleOf(song);
  const note = trouble ?? props.note;
  const time = song.downloadState === 'downloading' ? 'Downloading…' : formatDuration(heardMs);
  const spoken = [
    song.title,
    song.composer,
    spokenDuration(heardMs),
    downloaded && 'downloaded',
    favorite && 'favorite',
    current && 'current song',
    note,
  ];

  const markSize = largeText ? size.icon : MARK_SIZE;

  return (
    <Row
      title={formatTitle(props.titleOf?.(song) ?? song.title)}
      titleColor={current ? 'accent' : 'text'}
      aria-label={spoken.filter(Boolean).join(', ')}
      current={current}
      disabled={outOfReach}
      onPress={onPress}
      style={style}
      leading={
        !largeText && (current ? <Tile filled icon={AudioLines} /> : <Artwork song={song} />)
      }
      detail={
        <>
          <View style={[styles.facts, largeText && styles.wrapped]}>
            <Text variant="detail" color="textSoft" style={styles.words}>
              {song.composer ? `${song.composer}\u00A0· ${time}` : time}
            </Text>
            {current && largeText && <Icon icon={AudioLines} color="accent" />}
            {downloaded && <Icon icon={CircleArrowDown} color="connected" size={markSize} />}
            {favorite && <Icon icon={Heart} color="accent" size={markSize} />}
          </View>
          {!!note && (
            <Text variant="detail" color={trouble ? 'danger' : 'textSoft'}>
              {note}
            </Text>
          )}
        </>
      }
      action={
        <MenuButton label={`Actions for ${song.title}`} onPress={() => onOpenMenu(song, select)} />
      }
      {...rowProps}
    />
  );
});

const styles = StyleSheet.create({
  unread: { height: size.row },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  words: { flexShrink: 1 },
});
