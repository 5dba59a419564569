import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet } from 'react-native';
import { useApp } from '../../app-context';
import { Button } from '../../components/controls/Button';
import { useDialogs } from '../../components/sheets/DialogHost';
import { NewPlaylist } from '../../components/songs/NewPlaylist';
import { space } from '../../theme';

/** Makes a playlist of the whole queue, in its playing order. */
export function SaveQueueButton() {
  const { notices, queue } = useApp();
  const dialogs = useDialogs();
  const askForName = () =>
    dialogs.open(
      <NewPlaylist
        songIds={queue.state.getState().entries.map(({ songId }) => songId)}
        onCreated={({ name }) => notices.tell(`Saved the queue as ${name}`)}
      />,
    );
  return (
    <Button
      kind="quiet"
      icon={ListPlus}
      label="Save as Playlist"
      onPress={askForName}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginHorizontal: space.s },
});
