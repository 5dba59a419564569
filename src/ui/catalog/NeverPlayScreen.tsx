import { StyleSheet, View } from 'react-native';
import { useApp, useLibrary, useSong } from '../app-context';
import { Button } from '../components/controls/Button';
import { List } from '../components/layout/List';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { Artwork } from '../components/songs/Artwork';
import { EmptyState } from '../components/status/EmptyState';
import { Text } from '../components/Text';
import { formatTitle } from '../format';
import { useLargeText } from '../layout';
import { space } from '../theme';
import { useBrowseCatalog } from './use-browse-catalog';

const keyOf = (songId: string) => songId;
const renderPiece = ({ item }: { item: string }) => <ExcludedPiece songId={item} />;

export function NeverPlayScreen() {
  const songIds = useLibrary((library) => library.neverPlay.songIds());
  const browse = useBrowseCatalog();
  return (
    <Screen back title="Never Play">
      {songIds.length === 0 ? (
        <EmptyState
          text="Stations may play any piece"
          hint="To keep one out, choose Never Play on Stations in its menu."
          action={browse}
        />
      ) : (
        <List
          header={
            <View style={styles.hint}>
              <Text variant="detail" color="textSoft">
                Stations and Surprise Me skip these pieces. You can still play them yourself.
              </Text>
            </View>
          }
          data={songIds}
          keyExtractor={keyOf}
          renderItem={renderPiece}
        />
      )}
    </Screen>
  );
}

function ExcludedPiece({ songId }: { songId: string }) {
  const { stations } = useApp();
  const largeText = useLargeText();
  const song = useSong(songId);
  if (!song) return null;
  return (
    <Row
      title={formatTitle(song.title)}
      detail={song.composer}
      leading={!largeText && <Artwork song={song} />}
      action={
        <Button
          kind="quiet"
          label="Allow"
          aria-label={`Allow ${song.title}`}
          onPress={() => stations.allow(songId)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.margin, paddingBottom: space.s },
});
