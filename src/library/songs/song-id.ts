// A song's id follows from what the song is, so lists mean the same on every device, and a file
// that is taken back in or imported again finds its old place in them. Backups rely on both forms.

export const catalogSongId = (catalogId: string): string => `catalog-${catalogId}`;

export const importedSongId = (sha256: string): string => sha256.slice(0, 32);

/** Returns undefined for the id of an imported song. */
export const catalogIdOf = (songId: string): string | undefined =>
  /^catalog-(.+)/.exec(songId)?.[1];
