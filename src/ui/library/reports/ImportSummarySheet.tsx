import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { Kept } from '../../../library/backup/merging';
import type { Restored } from '../../../library/backup/restore';
import { outcomeOf, songsToTakeBack, type ImportSummary } from '../../../library/import/importer';
import { formatCount, formatNumber } from '../../../runtime/counting';
import { wordingOf } from '../../../runtime/failure';
import { groupBy } from '../../../runtime/grouping';
import { useApp } from '../../app-context';
import { useDialogs } from '../../components/sheets/DialogHost';
import { Text } from '../../components/Text';
import { ConfirmDeleteSongs } from '../ConfirmDeleteSongs';
import { Names, Outcome, ReportSheet } from './ReportSheet';

const RESTORED = [
  { key: 'playlists', noun: 'playlist' },
  { key: 'favorites', noun: 'favorite' },
  { key: 'instruments', noun: 'instrument' },
] as const;
const KEPT: Record<Kept['what'], string> = {
  title: 'title',
  composer: 'composer',
  folder: 'folder',
  adjustments: 'adjustments',
  name: 'name',
  order: 'order',
  'piano-volume': 'Piano Volume',
  settings: 'settings',
};
const UNREADABLE_NAMES =
  "The zip has these names in an old encoding, so some letters couldn't be read. You can rename the songs and folders";

export function ImportSummarySheet(props: { summary: ImportSummary; onDone(): void }) {
  const { summary, onDone } = props;
  const { imported, newSongIds, passedOver, alreadyThere, refused, restored } = summary;
  const { library } = useApp();
  const dialogs = useDialogs();
  const outcome = outcomeOf(summary);
  const takeBack = {
    label: 'Undo Import',
    onPress: () =>
      dialogs.open(
        <ConfirmDeleteSongs
          title="Undo this import?"
          songIds={songsToTakeBack(summary, library)}
          onDone={onDone}
        />,
      ),
  };
  return (
    <ReportSheet
      title={`${restored ? 'Restore' : 'Import'} ${outcome}`}
      action={!restored && newSongIds.length > 0 ? takeBack : undefined}
      onDone={onDone}
    >
      {restored && outcome === 'cancelled' && (
        <Text color="textSoft">
          Playlists, favorites and piano settings come last. Restore the backup again to get the
          rest.
        </Text>
      )}
      <Outcome icon={CircleCheck} color={imported.length > 0 ? 'connected' : 'textSoft'}>
        {formatCount(imported.length, 'song')} imported
      </Outcome>
      <Names text={UNREADABLE_NAMES} names={summary.unreadableNames} />
      {alreadyThere > 0 && (
        <Outcome icon={Copy} color="textSoft">
          {formatNumber(alreadyThere)} already in My MIDI
        </Outcome>
      )}
      {restored && <RestoredOutcomes restored={restored} />}
      {refused.length > 0 && (
        <Outcome icon={CircleAlert} color="danger">
          {formatCount(refused.length, 'file')} refused
        </Outcome>
      )}
      {Array.from(
        groupBy(refused, (file) => file.reason),
        ([reason, files]) => (
          <Names
            key={reason}
            text={wordingOf(reason)}
            color="danger"
            names={files.map((file) => file.name)}
          />
        ),
      )}
      {passedOver.length > 0 && (
        <Outcome icon={CircleMinus} color="textSoft">
          {formatCount(passedOver.length, 'other file')} passed over
        </Outcome>
      )}
      <Names text="Only MIDI files are imported" names={passedOver} />
    </ReportSheet>
  );
}

function describe({ subject, what, inBackup }: Kept): string {
  const other =
    inBackup === undefined ? '' : ` (the backup has ${inBackup ? `“${inBackup}”` : 'none'})`;
  return `The ${KEPT[what]} of “${subject}”${other}`;
}

function RestoredOutcomes({ restored }: { restored: Readonly<Restored> }) {
  const { songDetails, kept, withoutFiles } = restored;
  return (
    <>
      {songDetails > 0 && (
        <Outcome icon={ArchiveRestore} color="connected">
          Details of {formatCount(songDetails, 'song')} restored
        </Outcome>
      )}
      {RESTORED.filter(({ key }) => restored[key] > 0).map(({ key, noun }) => (
        <Outcome key={key} icon={ArchiveRestore} color="connected">
          {formatCount(restored[key], noun)} restored
        </Outcome>
      ))}
      {kept.length > 0 && (
        <Outcome icon={Pencil} color="textSoft">
          {formatCount(kept.length, 'change')} on this device kept
        </Outcome>
      )}
      <Names text="These stay as they were set here" names={kept.map(describe)} />
      {withoutFiles.length > 0 && (
        <Outcome icon={CircleAlert} color="danger">
          {formatCount(withoutFiles.length, 'song')} without a file
        </Outcome>
      )}
      <Names
        text="The backup lacks these files. Import them again to play the songs"
        color="danger"
        names={withoutFiles}
      />
    </>
  );
}
