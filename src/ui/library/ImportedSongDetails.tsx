import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { composerName, songTitle } from '../../library/names';
import { folderTrail } from '../../library/songs/folder-path';
import type { Song } from '../../library/songs/song';
import { useApp, useLibrary } from '../app-context';
import { Button } from '../components/controls/Button';
import { Facts } from '../components/layout/Facts';
import { useDialogs } from '../components/sheets/DialogHost';
import { NamesPrompt } from '../components/sheets/NamesPrompt';
import { SheetBody } from '../components/sheets/Sheet';
import { formatDate, formatDuration, formatSize } from '../format';
import { useExpressionNote } from '../player/adjust/use-expression-note';
import { space } from '../theme';

/** The body of the details sheet for one of the listener's own files. */
export function ImportedSongDetails({ song }: { song: Song }) {
  const dialogs = useDialogs();
  const expression = useExpressionNote(song);
  const heardMs = useLibrary((library) => library.adjustments.heardMs(song.id));
  return (
    <>
      <Facts
        facts={{
          Subtitle:
            song.subtitle && !song.title.includes(song.subtitle) ? song.subtitle : undefined,
          Composer: song.composer,
          Performer: song.performer,
          Length: formatDuration(heardMs),
          Expression: expression,
          'File name': song.fileName ?? song.title,
          Folder: folderTrail(song.folder ?? ''),
          Size: formatSize(song.fileSizeBytes),
          Added: song.importedAt && formatDate(song.importedAt),
        }}
      />
      <SheetBody>
        <Button
          icon={Pencil}
          label="Edit Title and Composer"
          onPress={() => dialogs.open(<EditSong song={song} />)}
          style={styles.edit}
        />
      </SheetBody>
    </>
  );
}

function EditSong({ song }: { song: Song }) {
  const { library } = useApp();
  return (
    <NamesPrompt
      title="Edit Song"
      fields={[
        { label: 'Title', initial: song.title, rules: songTitle },
        { label: 'Composer', initial: song.composer ?? '', rules: composerName },
      ]}
      saveLabel="Save"
      // A title on screen may have been lengthened to tell it from others, and is then not stored.
      onSave={([title, composer]) =>
        library.editSong(song.id, { composer, ...(title !== song.title && { title }) })
      }
    />
  );
}

const styles = StyleSheet.create({ edit: { marginTop: space.s } });
