import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Progress } from '../../application/app';
import { formatNumber } from '../../runtime/counting';
import { useApp } from '../app-context';
import { Button } from '../components/controls/Button';
import { ProgressBar } from '../components/status/ProgressBar';
import { Text } from '../components/Text';
import { space, themedStyles } from '../theme';

const JOB_VERBS = { saving: 'Saving', moving: 'Moving', deleting: 'Deleting' };

/**
 * Shows the long jobs that are under way. `lowest` means that nothing lies between it and the
 * screen's edge.
 */
export function Transfers({ lowest }: { lowest?: boolean }) {
  const styles = useStyles();
  const { files, library } = useApp();
  const { downloadAll } = library;
  const { bottom, left, right } = useSafeAreaInsets();
  const importing = useStore(files.state, (state) => state.progress);
  const downloading = useStore(downloadAll.state, (state) => state.progress);
  const changing = useStore(library.jobs, (state) => state.progress);
  if (!importing && !downloading && !changing) return null;
  const safeArea = { paddingLeft: left, paddingRight: right, paddingBottom: lowest ? bottom : 0 };
  return (
    <View role="region" aria-label="In progress" style={[styles.transfers, safeArea]}>
      {importing && (
        <Transfer verb="Importing" progress={importing} onCancel={files.cancelImport} />
      )}
      {downloading && (
        <Transfer verb="Downloading" progress={downloading} onCancel={downloadAll.cancel} />
      )}
      {changing && <Transfer verb={JOB_VERBS[changing.job]} progress={changing} />}
    </View>
  );
}

interface TransferProps {
  verb: string;
  progress: Progress;
  onCancel?(): void;
}

function Transfer({ verb, progress: { done, total }, onCancel }: TransferProps) {
  const styles = useStyles();
  return (
    <View style={[styles.transfer, !onCancel && styles.withoutButton]}>
      <View style={styles.progress}>
        <Text variant="detail">
          {total > 1 ? `${verb} ${formatNumber(done)} of ${formatNumber(total)}` : `${verb}…`}
        </Text>
        <ProgressBar label={verb} fraction={done / Math.max(1, total)} />
      </View>
      {onCancel && (
        <Button
          kind="quiet"
          label="Cancel"
          aria-label={`Cancel ${verb.toLowerCase()}`}
          onPress={onCancel}
        />
      )}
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
  withoutButton: { paddingRight: space.margin },
  progress: { flex: 1, gap: space.xs, paddingBottom: space.xs },
}));
