import { useApp, useLibrary } from '../../app-context';

export function useFavorite(songId: string): { favorite: boolean; toggle(): void } {
  const { bulk, library, notices } = useApp();
  const favorite = useLibrary(() => library.favorites.has(songId));

  // Adding one loses nothing, so its toast offers no Undo and makes way for the next.
  async function add() {
    await library.favorites.setAll([songId], true);
    notices.tell('Added to Favorites');
  }

  return {
    favorite,
    toggle: () => (favorite ? bulk.setFavorite([songId], false) : notices.report(add())),
  };
}
