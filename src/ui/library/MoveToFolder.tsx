import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import { useState } from 'react';
import { folderName } from '../../library/names';
import { childOf, folderLabel, folderTrail, parentOf } from '../../library/songs/folder-path';
import { formatCount } from '../../runtime/counting';
import { useApp, useLibrary } from '../app-context';
import { Button, ButtonRow } from '../components/controls/Button';
import { Row } from '../components/layout/Row';
import { Tile } from '../components/layout/Tile';
import { useDialogs } from '../components/sheets/DialogHost';
import { NamePrompt } from '../components/sheets/NamePrompt';
import { Sheet, SheetBody } from '../components/sheets/Sheet';
import { Text } from '../components/Text';
import { FolderRow } from './FolderRow';
import { useImportsAmong } from './use-imports-among';

/** A sheet draws all of its rows, and one level of a collection can have thousands of folders. */
const FOLDERS_PER_STEP = 40;

interface Props {
  songIds: readonly string[];
  /** The folder on screen. Songs in folders below it take those folders with them. */
  from?: string;
  onDone?(): void;
}

export function MoveToFolder(props: Props) {
  const { bulk } = useApp();
  const imports = useImportsAmong(props.songIds);
  return (
    <FolderChooser
      subject={imports.length === 1 ? imports[0]!.title : formatCount(imports.length, 'song')}
      onChoose={(folder) => {
        bulk.moveToFolder(props.songIds, folder, props.from);
        props.onDone?.();
      }}
    />
  );
}

interface ChooserProps {
  /** What is being moved. */
  subject: string;
  /** A folder cannot be moved into itself. */
  except?: string;
  onChoose(folder: string): void;
}

export function FolderChooser({ subject, except, onChoose }: ChooserProps) {
  const dialogs = useDialogs();
  const [{ path, shown }, setView] = useState({ path: '', shown: FOLDERS_PER_STEP });
  const open = (next: string) => setView({ path: next, shown: FOLDERS_PER_STEP });
  const folders = useLibrary((library) => library.myMidi('title', path)).folders.filter(
    (folder) => folder.path !== except,
  );
  const newFolder = (
    <NamePrompt
      title="New Folder"
      fieldLabel="Folder name"
      rules={folderName}
      saveLabel="Move"
      onSave={async (name) => onChoose(childOf(path, name))}
    />
  );

  return (
    <Sheet key={path} title="Move to Folder" subtitle={subject}>
      <SheetBody>
        <Text variant="label">{folderTrail(path)}</Text>
        <ButtonRow>
          <Button label="New Folder" onPress={() => dialogs.open(newFolder)} />
          <Button
            kind="primary"
            label="Move Here"
            onPress={() => {
              dialogs.close();
              onChoose(path);
            }}
          />
        </ButtonRow>
      </SheetBody>
      {path !== '' && (
        <Row
          title={`Back to ${folderLabel(parentOf(path))}`}
          titleColor="accent"
          leading={<Tile icon={CornerLeftUp} />}
          onPress={() => open(parentOf(path))}
        />
      )}
      {folders.slice(0, shown).map((folder) => (
        <FolderRow key={folder.path} folder={folder} opens onPress={() => open(folder.path)} />
      ))}
      {folders.length > shown && (
        <Button
          kind="quiet"
          label="Show More Folders"
          onPress={() => setView({ path, shown: shown + FOLDERS_PER_STEP })}
        />
      )}
    </Sheet>
  );
}
