import { useApp, useLibrary } from '../app-context';

export function useFavorite(songId: string): { favorite: boolean; toggle(): void } {
  const { library, notices } = useApp();
  const favorite = useLibrary(() => library.favorites.has(songId));

  async function toggle() {
    await library.favorites.set(songId, !favorite);
    const run = () => notices.report(library.favorites.set(songId, true));
    notices.post(
      favorite
        ? { tone: 'info', text: 'Removed from Favorites', action: { label: 'Undo', run } }
        : { tone: 'info', text: 'Added to Favorites' },
    );
  }

  return { favorite, toggle: () => notices.report(toggle()) };
}
