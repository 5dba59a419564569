import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Church from 'lucide-react-native/icons/church';
import Moon from 'lucide-react-native/icons/moon';
import Piano from 'lucide-react-native/icons/piano';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Wine from 'lucide-react-native/icons/wine';
import { memo, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { bestKnown } from '../../library/browse/fame';
import type { Station } from '../../library/browse/station';
import { THEME_NAMES, type Theme } from '../../library/browse/themes';
import { useLibrary } from '../app-context';
import { Tappable } from '../components/controls/Tappable';
import { Icon } from '../components/Icon';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Slots } from '../components/songs/Artwork';
import { Text } from '../components/Text';
import { useLargeText, useLayout, useLowWindow } from '../layout';
import { SolidPlay } from '../player/controls/solid-icons';
import { AnalyticsNotice } from '../settings/AnalyticsNotice';
import { DarkPalette, palettes, paperOf, radius, size, space, usePalette } from '../theme';
import { ConnectPianoCard } from './ConnectPianoCard';
import { useStation } from './use-station';

const LOOKS: Record<Theme, { icon: LucideIcon; description: string }> = {
  dinner: { icon: Wine, description: 'Gentle music to talk over' },
  familiar: { icon: Star, description: 'The pieces everyone knows' },
  quiet: { icon: Moon, description: 'Soft and slow' },
  lively: { icon: Sun, description: 'Quick and bright' },
  christmas: { icon: TreePine, description: 'Carols and songs' },
  hymns: { icon: Church, description: 'Tunes to sing along to' },
  ragtime: { icon: Piano, description: 'Joplin and his time' },
};

const STRIP_HEIGHT = 76;

/** The stations that the catalog has music for. The first of them gets a large card. */
export const Stations = memo(function Stations() {
  const browser = useLibrary((library) => library.browse());
  const [first, ...others] = THEME_NAMES.flatMap((name) => {
    const station = browser.station(name);
    return station?.example ? { station, ...LOOKS[name] } : [];
  });
  return (
    <>
      {first && <SectionHeading first title="Stations" />}
      <View style={styles.stations}>
        {first && <LargeCard {...first} />}
        {/* Under the first card, these can never push that one off the screen. */}
        <ConnectPianoCard />
        <AnalyticsNotice />
        {others.map((look) => (
          <SmallCard key={look.station.name} {...look} />
        ))}
      </View>
    </>
  );
});

type CardProps = (typeof LOOKS)[Theme] & { station: Station };

function LargeCard({ station, description }: CardProps) {
  const { playing, whyNot, button } = useStation(station);
  const largeText = useLargeText();
  const lowWindow = useLowWindow();
  if (whyNot) return <IdleCard title={station.title} whyNot={whyNot} style={styles.wholeLine} />;
  return (
    <Tappable filled {...button} style={[styles.card, styles.wholeLine]}>
      <DarkPalette>
        {!largeText && !lowWindow && <Openings station={station} />}
        <View style={styles.largeWords}>
          <View style={styles.fill}>
            <Text variant={largeText ? 'heading' : 'title'}>{station.title}</Text>
            <Text variant="detail" color="textSoft">
              {playing ? 'Playing now' : description}
            </Text>
          </View>
          <View style={styles.disc}>
            <Icon icon={playing ? AudioLines : SolidPlay} color="onAccent" />
          </View>
        </View>
      </DarkPalette>
    </Tappable>
  );
}

/** The openings of the station's best-known pieces, side by side above a brass bar. */
function Openings({ station }: { station: Station }) {
  const count = useLayout() === 'phone' ? 4 : 6;
  const shown = useMemo(() => {
    const pieces = station
      .first(count * 5)
      .map(({ piece }) => piece)
      .filter((piece) => piece.artwork);
    return [...new Set([...bestKnown(pieces, count), ...pieces.slice(0, count)])].slice(0, count);
  }, [station, count]);
  if (shown.length === 0) return null;
  return (
    <View style={styles.strip}>
      {shown.map((piece) => (
        <View key={piece.id} style={[styles.opening, { backgroundColor: paperOf(piece) }]}>
          <Slots artwork={piece.artwork} size={STRIP_HEIGHT} />
        </View>
      ))}
    </View>
  );
}

function SmallCard({ station, icon }: CardProps) {
  const { playing, whyNot, button } = useStation(station);
  const columns = useLayout() === 'phone' ? styles.half : styles.third;
  const width = useLargeText() ? styles.wholeLine : columns;
  const brass = playing ? 'onAccent' : 'accent';
  if (whyNot) return <IdleCard title={station.title} whyNot={whyNot} style={width} />;
  return (
    <Tappable
      filled
      {...button}
      style={[styles.card, styles.small, width, playing && styles.playing]}
    >
      <DarkPalette>
        <View style={styles.marks}>
          <Icon icon={icon} color={brass} size={size.smallIcon} />
          <Icon icon={playing ? AudioLines : SolidPlay} color={brass} size={size.smallIcon} />
        </View>
        <Text variant="longTitle" color={playing ? 'onAccent' : 'text'}>
          {station.title}
        </Text>
      </DarkPalette>
    </Tappable>
  );
}

/** A station that cannot play now. It is not a dimmed button, so that the reason can be read. */
function IdleCard({ title, whyNot, style }: { title: string; whyNot: string; style: ViewStyle }) {
  const { page, hairline } = usePalette();
  const outline = { backgroundColor: page, borderWidth: 1, borderColor: hairline };
  return (
    <View style={[styles.card, styles.small, style, outline]}>
      <Text variant="longTitle" color="textSoft">
        {title}
      </Text>
      <Text variant="detail" color="textSoft">
        {whyNot}
      </Text>
    </View>
  );
}

// Like the player, a station's card stands for the instrument and is dark in both palettes.
const styles = StyleSheet.create({
  stations: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.margin,
    paddingVertical: space.s,
  },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.artwork,
    backgroundColor: palettes.dark.selected,
  },
  playing: { backgroundColor: palettes.dark.accent },
  wholeLine: { width: '100%' },
  half: { width: '40%' },
  third: { width: '30%', minWidth: 160 },
  fill: { flex: 1 },
  strip: { flexDirection: 'row', gap: 2, borderBottomWidth: 4, borderColor: palettes.dark.accent },
  opening: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  largeWords: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.m,
    paddingBottom: space.l,
  },
  disc: {
    width: size.skip,
    height: size.skip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palettes.dark.accent,
  },
  small: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
  marks: { flexDirection: 'row', justifyContent: 'space-between' },
});
