import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp, useLibrary, useLibraryLoaded } from '../app-context';
import { EmptyState } from '../components/EmptyState';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../routes';
import { space } from '../theme';
import { GenreCard } from './GenreCard';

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
  const { catalog } = useApp();
  const { backend, entries, refreshing } = useStore(catalog.state);
  const loaded = useLibraryLoaded();
  if (!loaded || backend === 'unknown' || entries.length > 0) {
    return <EmptyState text="Loading the catalog…" />;
  }
  return (
    <EmptyState
      text="Connect once to load the catalog"
      hint="After that, the pieces you play stay on this device."
      action={{
        label: refreshing ? 'Trying…' : 'Try Again',
        onPress: () => void catalog.refresh(),
      }}
    />
  );
}

const styles = StyleSheet.create({
  genres: { gap: space.m, paddingHorizontal: space.margin, paddingTop: space.xs },
});
