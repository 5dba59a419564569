import type { Action } from '../components/Button';
import { useOpenSection } from '../routes';

/** The way out of an empty list. */
export function useBrowseCatalog(): Action {
  return { label: 'Browse the Catalog', onPress: useOpenSection('Catalog') };
}
