import { useStore } from 'zustand';
import { useApp, useLibraryLoaded } from '../app-context';
import type { EmptyStateProps } from '../components/status/EmptyState';

/**
 * What an empty screen of the catalog says while the index is on its way or cannot be had. It is
 * undefined once the index is in, and only then may a screen say that the catalog lacks something.
 */
export function useNoCatalog(): EmptyStateProps | undefined {
  const { catalog } = useApp();
  const loaded = useLibraryLoaded();
  const status = useStore(catalog.state, ({ backend, entries, refreshing }) => {
    if (backend === 'unknown') return 'loading';
    if (entries.length > 0) return 'ready';
    return refreshing ? 'trying' : 'missing';
  });
  if (!loaded || status === 'loading') return { text: 'Loading the catalog…' };
  if (status === 'ready') return undefined;
  return {
    text: 'Connect once to load the catalog',
    hint: 'After that, the pieces you play stay on this device.',
    action: {
      label: status === 'trying' ? 'Trying…' : 'Try Again',
      onPress: () => void catalog.refresh(),
    },
  };
}
