import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FolderIcon from 'lucide-react-native/icons/folder';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { Folder } from '../../library/library';
import type { Settings } from '../../storage/records';
import { useApp, useLibrary } from '../app-context';
import { Button } from '../components/Button';
import { Choice } from '../components/Choice';
import { CollectionScreen } from '../components/CollectionScreen';
import { useDialogs } from '../components/DialogHost';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { SongList } from '../components/SongList';
import { Tile } from '../components/Tile';
import { formatCount } from '../format';
import { useStack, type ScreenProps } from '../routes';
import { ImportButton, useImportAction } from './ImportButton';
import { useImportedSongItems } from './use-imported-song-items';

const ORDERS = [
  { value: 'title', label: 'Title' },
  { value: 'date-added', label: 'Date Added' },
] as const;

const NOTHING_IMPORTED = {
  text: 'Import a .mid file from Files, Mail or Share',
  hint:
    Platform.OS === 'web'
      ? 'You can also drop files, or a zip of a whole collection, on this page.'
      : 'A zip brings in a whole collection, with its folders.',
};

export function MyMidiScreen({ route, navigation }: ScreenProps<'MyMidi'>) {
  const path = route.params?.folder ?? '';
  const importAction = useImportAction();
  const extraItems = useImportedSongItems();
  const order = useStore(useApp().settings.state, (settings) => settings.myMidiOrder);
  const { folders, songIds } = useLibrary((library) => library.myMidi(order, path));
  const within = useLibrary((library) => library.myMidiWithin(order, path));
  const folderRows = useMemo(
    () =>
      folders.map((folder) => ({
        before: 0,
        element: <FolderRow key={folder.path} {...folder} />,
      })),
    [folders],
  );

  return (
    <CollectionScreen
      title={path.slice(path.lastIndexOf('/') + 1) || 'My MIDI'}
      summary={formatCount(within.length, 'song')}
      songIds={within}
      actions={!path && within.length > 0 && <ImportButton />}
      extra={<SortButton order={order} />}
      empty={
        path
          ? {
              text: 'This folder is empty',
              action: { label: 'Go Back', onPress: navigation.goBack },
            }
          : { ...NOTHING_IMPORTED, action: importAction }
      }
    >
      {(frame) => (
        <SongList {...frame} songIds={songIds} inserts={folderRows} extraItems={extraItems} />
      )}
    </CollectionScreen>
  );
}

function FolderRow({ name, path, songCount }: Folder['folders'][number]) {
  const stack = useStack();
  const detail = formatCount(songCount, 'song');
  return (
    <Row
      opens
      title={name}
      detail={detail}
      aria-label={`${name}, folder, ${detail}`}
      leading={<Tile icon={FolderIcon} />}
      onPress={() => stack.push('MyMidi', { folder: path })}
    />
  );
}

function SortButton({ order }: { order: Settings['myMidiOrder'] }) {
  const { settings } = useApp();
  const dialogs = useDialogs();
  const { label } = ORDERS.find(({ value }) => value === order)!;
  const sheet = (
    <Sheet title="Sort By">
      <Choice
        label="Sort by"
        options={ORDERS}
        value={order}
        onChange={(myMidiOrder) => {
          dialogs.close();
          settings.update({ myMidiOrder });
        }}
      />
    </Sheet>
  );
  return (
    <Button
      kind="quiet"
      icon={ArrowUpDown}
      label={`By ${label}`}
      aria-label={`Sort by ${label}`}
      onPress={() => dialogs.open(sheet)}
    />
  );
}
