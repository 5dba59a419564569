import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Heart from 'lucide-react-native/icons/heart';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { wordingOf } from '../../runtime/failure';
import type { Song } from '../../storage/records';
import { useLibrary, useOffline, useSong } from '../app-context';
import { formatDuration, formatTitle, spokenDuration } from '../format';
import { useLargeText } from '../layout';
import { needsDownload } from '../needs-download';
import { usePlayer } from '../player/use-player';
import { size, space } from '../theme';
import { Artwork } from './Artwork';
import { useDialogs } from './DialogHost';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { MenuItem } from './Menu';
import { Row } from './Row';
import { SongMenu } from './SongMenu';
import { Text } from './Text';
import { Tile } from './Tile';

export interface SongRowProps {
  songId: string;
  /** Its place in its list. The callbacks get it back, so that all rows can share them. */
  index: number;
  onPlay(index: number): void;
  /** Asked for when the menu opens. */
  extraItems?(song: Song, index: number): readonly MenuItem[];
  /** By default, whether the player is on this song. A queue may hold it twice, and knows better. */
  current?: boolean;
  /** A line of its own, such as "played 2 h ago". */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

const MARK_SIZE = 18;

function troubleOf(song: Song): string | undefined {
  if (song.problem) return wordingOf(song.problem);
  return song.downloadState === 'failed' ? 'Download failed. Tap to try again' : undefined;
}

/** Its place and its list's callbacks change often, and are kept from what is drawn. */
export function SongRow({ index, onPlay, extraItems, ...drawn }: SongRowProps) {
  const dialogs = useDialogs();
  const placeRef = useRef({ index, onPlay, extraItems });
  useLayoutEffect(() => {
    placeRef.current = { index, onPlay, extraItems };
  });
  const play = useCallback(() => placeRef.current.onPlay(placeRef.current.index), []);
  const openMenu = useCallback(
    (song: Song, outOfReach: boolean) => {
      const place = placeRef.current;
      dialogs.open(
        <SongMenu
          song={song}
          outOfReach={outOfReach}
          onPlay={() => place.onPlay(place.index)}
          extraItems={place.extraItems?.(song, place.index)}
        />,
      );
    },
    [dialogs],
  );
  return <DrawnSong {...drawn} onPress={play} onOpenMenu={openMenu} />;
}

interface DrawnProps extends Pick<SongRowProps, 'songId' | 'current' | 'note' | 'style'> {
  onPress(): void;
  onOpenMenu(song: Song, outOfReach: boolean): void;
}

const DrawnSong = memo(function DrawnSong(props: DrawnProps) {
  const { songId, style, onPress, onOpenMenu } = props;
  const largeText = useLargeText();
  const offline = useOffline();
  const song = useSong(songId);
  const heardMs = useLibrary((library) => library.adjustments.heardMs(songId));
  const favorite = useLibrary((library) => library.favorites.has(songId));
  const current = usePlayer((now) => props.current ?? now.songId === songId);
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
      title={formatTitle(song.title)}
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
        <IconButton
          icon={EllipsisVertical}
          label={`Actions for ${song.title}`}
          color="textSoft"
          onPress={() => onOpenMenu(song, outOfReach)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  unread: { height: size.row },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  words: { flexShrink: 1 },
});
