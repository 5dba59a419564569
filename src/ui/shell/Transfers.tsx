import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Progress } from '../../application/app';
import { useApp } from '../app-context';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { formatNumber } from '../format';
import { space, themedStyles } from '../theme';

/** An import or a Download All that is under way. `lowest`: nothing lies between it and the edge. */
export function Transfers({ lowest }: { lowest?: boolean }) {
  const styles = useStyles();
  const { files, downloadAll } = useApp();
  const { bottom, left, right } = useSafeAreaInsets();
  const importing = useStore(files.state, (state) => state.progress);
  const downloading = useStore(downloadAll.state, (state) => state.progress);
  if (!importing && !downloading) return null;
  const safeArea = { paddingLeft: left, paddingRight: right, paddingBottom: lowest ? bottom : 0 };
  return (
    <View role="region" aria-label="In progress" style={[styles.transfers, safeArea]}>
      {importing && (
        <Transfer verb="Importing" progress={importing} onCancel={files.cancelImport} />
      )}
      {downloading && (
        <Transfer verb="Downloading" progress={downloading} onCancel={downloadAll.cancel} />
      )}
    </View>
  );
}

interface TransferProps {
  verb: string;
  progress: Progress;
  onCancel(): void;
}

function Transfer({ verb, progress: { done, total }, onCancel }: TransferProps) {
  const styles = useStyles();
  return (
    <View style={styles.transfer}>
      <View style={styles.progress}>
        <Text variant="detail">
          {total > 1 ? `${verb} ${formatNumber(done)} of ${formatNumber(total)}` : `${verb}…`}
        </Text>
        <ProgressBar label={verb} fraction={done / Math.max(1, total)} />
      </View>
      <Button
        kind="quiet"
        label="Cancel"
        aria-label={`Cancel ${verb.toLowerCase()}`}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  transfers: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.hairline },
  transfer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.margin,
    paddingRight: space.s,
    paddingVertical: space.s,
  },
  progress: { flex: 1, gap: space.xs, paddingBottom: space.xs },
}));
