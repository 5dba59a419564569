import Plus from 'lucide-react-native/icons/plus';
import { useApp } from '../app-context';
import type { Action } from '../components/Button';

export function useImportAction(): Action {
  return { label: 'Import', icon: Plus, onPress: useApp().files.pickAndImport };
}
