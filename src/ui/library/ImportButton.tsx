import Plus from 'lucide-react-native/icons/plus';
import { useApp } from '../app-context';
import { Button, type Action } from '../components/controls/Button';
import { IconButton } from '../components/controls/IconButton';
import { useLargeText } from '../layout';

export function useImportAction(): Required<Action> {
  return { label: 'Import', icon: Plus, onPress: useApp().files.pickAndImport };
}

/** The button shares a screen's bar with the title, so in large text it is only an icon. */
export function ImportButton() {
  const action = useImportAction();
  return useLargeText() ? <IconButton filled {...action} /> : <Button kind="quiet" {...action} />;
}
