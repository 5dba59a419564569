import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { Button } from '../components/controls/Button';
import { useDialogs } from '../components/sheets/DialogHost';
import { Row } from '../components/layout/Row';
import { SectionHeading } from '../components/layout/SectionHeading';
import { formatSize } from '../format';
import { useDownloads } from '../library/use-downloads';
import { ConfirmDeleteGrand } from '../output/ConfirmDeleteGrand';
import { useOpenSection } from '../routes';
import { space } from '../theme';

export function StorageSettings() {
  const { songIds, summary, clear } = useDownloads();
  return (
    <>
      <SectionHeading title="Storage" />
      <Row title="Downloaded pieces" detail={summary} />
      <Button {...clear} disabled={songIds.length === 0} style={styles.button} />
      <SoundPack />
    </>
  );
}

function SoundPack() {
  const { grand } = useApp();
  const pack = useStore(grand.state);
  const dialogs = useDialogs();
  const openOutput = useOpenSection('Output');
  const title = 'Concert Grand sound';

  if (pack.state !== 'installed') {
    const detail =
      pack.state === 'downloading'
        ? `Downloading ${Math.floor(pack.fraction * 100)}%`
        : 'Not downloaded. Get it in Output';
    return <Row opens title={title} detail={detail} onPress={openOutput} />;
  }
  return (
    <>
      <Row title={title} detail={formatSize(pack.storedBytes)} />
      <Button
        icon={Trash}
        label="Delete Concert Grand"
        onPress={() => dialogs.open(<ConfirmDeleteGrand storedBytes={pack.storedBytes} />)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: space.margin, marginBottom: space.s, maxWidth: 320 },
});
