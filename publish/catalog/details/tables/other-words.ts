import type { FactsByWords } from './facts';

/** These hold for any composer: other words for a form, and what a title says of its occasion. */
// prettier-ignore
export const OTHER_WORDS: FactsByWords = {
  Menuet: { aliases: 'Minuet' }, Menuets: { aliases: 'Minuet' }, Menuetto: { aliases: 'Minuet' }, Minuetto: { aliases: 'Minuet' },
  Valse: { aliases: 'Waltz' }, Fuga: { aliases: 'Fugue' }, Rondeau: { aliases: 'Rondo' },
  Praeludium: { aliases: 'Prelude' }, Preludio: { aliases: 'Prelude' },
  Fantasia: { aliases: 'Fantasy' }, Fantasy: { aliases: 'Fantasia' },
  Étude: { aliases: 'Study' }, Studies: { aliases: 'Études' },
  Berceuse: { aliases: 'Lullaby', tags: 'lullaby' }, Lullaby: { tags: 'lullaby' },
  Christmas: { tags: 'christmas' }, 'Silent Night': { tags: 'christmas' },
  'Funeral March': { aliases: 'Marche funèbre', tags: 'funeral sombre' },
  Rag: { tags: 'ragtime' },
  'March of': { tags: 'march' }, 'March in': { tags: 'march' },
};
