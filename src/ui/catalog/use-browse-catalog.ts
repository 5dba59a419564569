import type { Action } from '../components/controls/Button';
import { useOpenSection } from '../routes';

/** The action that an empty list offers. */
export function useBrowseCatalog(): Action {
  return { label: 'Browse the Catalog', onPress: useOpenSection('Catalog') };
}
