import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FileReport } from '../../../application/file-controls';
import { formatCount } from '../../../runtime/counting';
import type { RunningImport } from '../../../storage/records';
import { useApp } from '../../app-context';
import { Text } from '../../components/Text';
import { ImportSummarySheet } from './ImportSummarySheet';
import { Names, Outcome, ReportSheet } from './ReportSheet';

export function FileReportSheet({ report }: { report: FileReport }) {
  const { files } = useApp();
  const onDone = () => files.dismiss(report);
  switch (report.kind) {
    case 'import':
      return <ImportSummarySheet key={report.key} summary={report.summary} onDone={onDone} />;
    case 'cut-off':
      return <CutOffSheet key={report.key} {...report.cutOff} onDone={onDone} />;
    case 'backup':
      return <BackupSheet key={report.key} titles={report.withoutFiles} onDone={onDone} />;
  }
}

function CutOffSheet({ name, isRestore, onDone }: RunningImport & { onDone(): void }) {
  const source = name ? `“${name}”` : 'a file';
  return (
    <ReportSheet title={`${isRestore ? 'Restore' : 'Import'} cut off`} onDone={onDone}>
      <Text color="textSoft">
        {isRestore
          ? `The app closed while it was restoring ${source}, so some songs, playlists, favorites or piano settings may be missing. Restore the same backup again to finish.`
          : `The app closed during an import that began with ${source}, so some songs may be missing. Import the same files again to finish.`}{' '}
        Nothing will be copied twice.
      </Text>
    </ReportSheet>
  );
}

function BackupSheet({ titles, onDone }: { titles: readonly string[]; onDone(): void }) {
  return (
    <ReportSheet title="Backup incomplete" onDone={onDone}>
      <Outcome icon={CircleAlert} color="danger">
        {formatCount(titles.length, 'song')} without a file
      </Outcome>
      <Names
        text="These files are gone from this device, so the backup lacks them. Import them again, then make a new backup"
        color="danger"
        names={titles}
      />
    </ReportSheet>
  );
}
