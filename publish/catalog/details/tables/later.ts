import type { FactsByComposer } from './facts';

/** Modern music, ragtime and marches. */
// prettier-ignore
export const LATER: FactsByComposer = {
  Bartók: { Romanian: { fame: 1, year: '1915', period: 'folk' } },
  Debussy: {
    '': { fame: 1, period: 'impressionist' },
    Arabesque: { fame: 2, year: '1891', aliases: 'Deux Arabesques' },
    'Arabesque No. 1': { fame: 3, key: 'E major', aliases: 'First Arabesque; Première Arabesque' },
    'L. 75': { year: '1905', movementCount: 4 }, 'Clair de lune': { fame: 3, key: 'D-flat major', aliases: 'Claire de Lune' }, Passepied: { fame: 2 },
    'L. 113': { year: '1908' }, Gradus: { fame: 2 }, Cakewalk: { fame: 2, aliases: 'Golliwog’s Cake Walk', tags: 'ragtime' },
    'L. 117': { year: '1910', aliases: 'Sounds and Scents Turn in the Evening Air' },
  },
  Joplin: {
    '': { fame: 1 },
    Bethena: { fame: 2, year: '1905', aliases: 'A Concert Waltz' }, Breeze: { year: '1902' },
    'Easy Winners': { fame: 2, year: '1901' }, Elite: { fame: 2, year: '1902' },
    Entertainer: { fame: 3, year: '1902', key: 'C major', aliases: 'The Sting' }, Eugenia: { year: '1906' }, Magnetic: { year: '1914' },
    'Maple Leaf': { fame: 3, year: '1899', key: 'A-flat major' }, 'Original Rags': { year: '1899' }, Peacherine: { year: '1901' },
    Pineapple: { fame: 2, year: '1908', aliases: 'Pine Apple Rag' }, 'Search-Light': { year: '1907', aliases: 'Searchlight Rag' },
    Solace: { fame: 2, year: '1909', aliases: 'A Mexican Serenade' }, 'Something Doing': { year: '1903' },
    Strenuous: { year: '1902' }, 'Sugar Cane': { year: '1908' }, 'Sun Flower': { year: '1901', aliases: 'Sunflower Slow Drag' }, 'Wall Street': { year: '1909' },
  },
  Ravel: {
    '': { fame: 1, period: 'impressionist' },
    Jeux: { fame: 2, year: '1901', aliases: 'Fountains; Water Games' }, Miroirs: { year: '1905', movementCount: 5, aliases: 'Mirrors' },
    Gaspard: { year: '1908' }, Ondine: { fame: 2 }, Gibet: { tags: 'sombre' }, Scarbo: { tags: 'sombre' },
  },
  'Rouget de Lisle': { Marseillaise: { fame: 3, year: '1792', aliases: 'French National Anthem', tags: 'patriotic' } },
  Satie: {
    '': { period: 'impressionist' },
    Gymnopédie: { fame: 2, year: '1888', aliases: 'Trois Gymnopédies' }, 'Gymnopédie No. 1': { fame: 3, key: 'D major' },
    Gnossienne: { fame: 1, year: '1890', aliases: 'Trois Gnossiennes' }, 'Gnossienne No. 1': { fame: 3, key: 'F minor' }, 'Gnossienne No. 3': { fame: 2 },
    Enfantillages: { year: '1913' },
  },
  Sousa: {
    '': { fame: 1, tags: 'march' },
    'El Capitan': { fame: 2, year: '1896' }, 'King Cotton': { year: '1895' },
    'Liberty Bell': { key: 'F major', fame: 3, year: '1893', aliases: 'Monty Python' },
    'Stars and Stripes': { fame: 3, year: '1896', aliases: 'Fourth of July', tags: 'patriotic' }, 'Washington Post': { fame: 3, year: '1889' },
  },
  Turpin: { Harlem: { fame: 1, year: '1897' }, 'St. Louis': { fame: 1, year: '1903' } },
};
