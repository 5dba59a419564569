import Plus from 'lucide-react-native/icons/plus';
import { useApp } from '../app-context';
import { Button, type Action } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { useLargeText } from '../layout';

export function useImportAction(): Required<Action> {
  return { label: 'Import', icon: Plus, onPress: useApp().files.pickAndImport };
}

/** Shares a screen's bar with the title, which large text needs all of. */
export function ImportButton() {
  const action = useImportAction();
  return useLargeText() ? <IconButton filled {...action} /> : <Button kind="quiet" {...action} />;
}
