import { useFocusEffect } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Feather from 'lucide-react-native/icons/feather';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { surnameOf } from '../../catalog/order';
import { bestKnownComposers, composersOf } from '../../library/browse/composers';
import { formatCount } from '../../runtime/counting';
import { useApp, useLibrary } from '../app-context';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { SectionHeading } from '../components/layout/SectionHeading';
import { Tile } from '../components/layout/Tile';
import { EmptyState } from '../components/status/EmptyState';
import { OfflineBanner } from '../components/status/OfflineBanner';
import { useStack, type ScreenProps } from '../routes';
import { space } from '../theme';
import { GenreCard } from './GenreCard';
import { Stations } from './Stations';
import { useNoCatalog } from './use-no-catalog';

const NAMED_COMPOSERS = 3;

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>) {
  const { catalog } = useApp();
  const genres = useLibrary((library) => library.genres());

  useFocusEffect(useCallback(() => void catalog.refresh(), [catalog]));

  if (genres.length === 0) {
    return (
      <Screen title="Catalog">
        <NoCatalog />
      </Screen>
    );
  }
  return (
    <Screen title="Catalog" scroll>
      <OfflineBanner />
      <Stations />
      <NeverPlayRow />
      <ComposersRow />
      <SectionHeading first title="Genres" />
      <View style={styles.genres}>
        {genres.map((genre) => (
          <GenreCard
            key={genre.name}
            genre={genre}
            onPress={() => navigation.navigate('Genre', { genre: genre.name })}
          />
        ))}
      </View>
    </Screen>
  );
}

function NoCatalog() {
  const noCatalog = useNoCatalog();
  return noCatalog && <EmptyState {...noCatalog} />;
}

function ComposersRow() {
  const stack = useStack();
  const { famous, versions } = useLibrary((library) => library.browse());
  const detail = useMemo(() => {
    const leading = composersOf(famous, versions).filter(({ pieces }) => pieces.length > 1);
    const named = bestKnownComposers(leading, NAMED_COMPOSERS);
    const surnames = named.map(({ name }) => surnameOf(name)).join(', ');
    return named.length < NAMED_COMPOSERS ? 'From A to Z' : `${surnames}…`;
  }, [famous, versions]);
  return (
    <Row
      opens
      title="Composers"
      detail={detail}
      aria-label={`Composers, ${detail}`}
      leading={<Tile icon={Feather} />}
      onPress={() => stack.navigate('Composers')}
    />
  );
}

function NeverPlayRow() {
  const stack = useStack();
  const count = useLibrary((library) => library.neverPlay.songIds().length);
  if (count === 0) return null;
  const detail = `${formatCount(count, 'piece')} that stations skip`;
  return (
    <Row
      opens
      title="Never Play"
      detail={detail}
      aria-label={`Never Play, ${detail}`}
      leading={<Tile icon={Ban} />}
      onPress={() => stack.navigate('NeverPlay')}
    />
  );
}

const styles = StyleSheet.create({
  genres: { gap: space.m, paddingHorizontal: space.margin, paddingTop: space.s },
});
