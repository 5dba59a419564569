import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { Subfolder } from '../../library/library';
import { folderLabel } from '../../library/songs/folder-path';
import { formatCount } from '../../runtime/counting';
import { useApp, useLibrary, useSetting } from '../app-context';
import { useSelectableRow } from '../components/selection/use-selectable-row';
import { CollectionScreen } from '../components/songs/CollectionScreen';
import { insertKey, SongList } from '../components/songs/SongList';
import { useStack, type ScreenProps } from '../routes';
import { FolderMenuButton } from './FolderMenuButton';
import { FolderRow } from './FolderRow';
import { ImportButton, useImportAction } from './ImportButton';
import { SortButton } from './SortButton';
import { useImportedSongItems } from './use-imported-song-items';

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
  const order = useSetting('myMidiOrder');
  const { myMidiWithin } = useApp().library;
  const { folders, songIds } = useLibrary((library) => library.myMidi(order, path));
  const within = useLibrary(() => myMidiWithin(order, path));
  const folderRows = useMemo(
    () =>
      folders.map((folder) => ({
        before: folder.before,
        element: <SubfolderRow key={folder.path} folder={folder} />,
        songIds: () => myMidiWithin(order, folder.path),
      })),
    [folders, myMidiWithin, order],
  );

  return (
    <CollectionScreen
      title={folderLabel(path)}
      summary={formatCount(within.length, 'song')}
      songIds={within}
      actions={!path && within.length > 0 && <ImportButton />}
      extra={<SortButton />}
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
        <SongList
          {...frame}
          songIds={songIds}
          folder={path}
          inserts={folderRows}
          extraItems={extraItems}
        />
      )}
    </CollectionScreen>
  );
}

function SubfolderRow({ folder }: { folder: Subfolder }) {
  const stack = useStack();
  const { rowProps } = useSelectableRow(insertKey(folder.path), folder.name);
  return (
    <FolderRow
      folder={folder}
      action={<FolderMenuButton path={folder.path} />}
      onPress={() => stack.push('MyMidi', { folder: folder.path })}
      {...rowProps}
    />
  );
}
