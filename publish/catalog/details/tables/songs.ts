import type { Facts, FactsByWords } from './facts';

const each = (titles: string, facts: Facts): [string, Facts][] =>
  titles.split(/;\s+/).map((words) => [words, facts]);

/** The hymns and folk songs of sources that say nothing of their fame or season, by any composer. */
// prettier-ignore
export const SONGS: FactsByWords = {
  ...Object.fromEntries([
    ...each(`Away in a Manger; Good King Wenceslas; Hark the Herald; Joy to the World; O Little Town; The First Noel; Midnight Clear`,
      { fame: 3, tags: 'christmas' }),
    ...each(`Angels from the Realms; In the Bleak Midwinter; Lo How a Rose; O Come Emmanuel; Once in Royal`, { fame: 2, tags: 'christmas' }),
    ...each(`All My Heart This Night; Break Forth O Beauteous; From Heaven Above; Long-Expected Jesus`, { fame: 1, tags: 'christmas' }),
    ...each(`Abide with Me; Amazing Grace; A Mighty Fortress; Holy Holy Holy; Nearer My God`, { fame: 3 }),
    ...each(`All Hail the Power; All People That on Earth; Blessed Assurance; Come Thou Almighty King; Come Thou Fount; Crown Him with Many;
      Fairest Lord Jesus; For the Beauty of the Earth; Glorious Things; Guide Me O Thou; How Firm a Foundation; Immortal Invisible; It Is Well;
      Just As I Am; O for a Thousand Tongues; Our Help in Ages Past; O Worship the King; Praise My Soul; Praise to the Lord; Rock of Ages;
      Shall We Gather; This Is My Father’s World; To God Be the Glory`, { fame: 2 }),
    ...each(`All Glory Laud; He Leadeth Me; Jesus Shall Reign; My Faith Looks Up; Near the Cross; Savior Like a Shepherd; The King of Love;
      The Lord Bless You; The Lord’s My Shepherd; Trust and Obey; Standing in the Need of Prayer; Soldier’s Joy; The Water of Tyne`, { fame: 1 }),
  ]),
  'Eternal Father': { fame: 2, aliases: 'The Navy Hymn; For Those in Peril on the Sea' },
  Greensleeves: { fame: 3, genre: 'Folk' },
  'Home, Sweet Home': { fame: 2, year: '1823', aliases: 'There’s No Place Like Home' },
  'I Vow to Thee': { fame: 2, year: '1921', aliases: 'Jupiter; The Planets', tags: 'patriotic' },
  'Jesus Christ Is Risen Today': { fame: 2, tags: 'easter' },
  'Last Rose of Summer': { fame: 2, aliases: 'Irish Melodies; Martha' },
  'O Come, All Ye Faithful': { fame: 3, aliases: 'Oh Come, All Ye Faithful', tags: 'christmas' },
  'O Holy Night': { fame: 3, year: '1847', aliases: 'Oh Holy Night; Cantique de Noël', tags: 'christmas' },
  'Ode to Joy': { fame: 3, year: '1824', aliases: 'Beethoven’s Ninth Symphony; 9th Symphony; Symphony No. 9' },
  'Old Folks at Home': { fame: 2, year: '1851', aliases: 'Way Down upon the Swanee River' },
  'Rule, Britannia': { fame: 3, year: '1740', period: 'march', tags: 'patriotic' },
  'Silent Night': { fame: 3, year: '1818' },
};
