import type { AbcFile } from '../../abc/abc-file';

const TAGS_BY_CATEGORY = new Map(
  Object.entries({
    ADVENT: ['advent'],
    CHRISTMAS: ['christmas'],
    EPIPHANY: ['epiphany'],
    LENT: ['lent', 'sombre'],
    'PALM SUNDAY': ['palm-sunday'],
    'GOOD THURSDAY': ['holy-week', 'sombre'],
    'GOOD FRIDAY': ['holy-week', 'sombre'],
    EASTER: ['easter'],
    ASCENSION: ['ascension'],
    PENTECOST: ['pentecost'],
    THANKSGIVING: ['thanksgiving'],
    FUNERAL: ['funeral', 'sombre'],
    "LORD'S SUPPER": ['communion'],
    MORNING: ['morning'],
    EVENING: ['evening'],
  }),
);

// These lists are model-labelled. Each entry is how the name of a hymn's file begins, and it
// includes the tune where only one of a hymn's tunes is meant.
const names = (list: string): string[] => list.trim().split(/\s+/);

/** The hymnal files these under other seasons, but they are sung as carols. */
const ALSO_CHRISTMAS = names(`
  O_Come_O_Come As_With_Gladness Gabriels_Message Come_Thou_Long_Expected Let_All_Mortal_Flesh`);

const KNOWN_TO_ALL = names(`
  Abide_With_Me Amazing_Grace Angels_We_Have_Heard Away_In_A_Manger God_Rest_Ye Hark_The_Herald
  It_Came_Upon Joy_To_The_World Joyful_Joyful O_Come_All_Ye O_Little_Town Silent_Night
  The_First_Noel What_Child_Is_This`);

const WELL_KNOWN = names(`
  A_Mighty_Fortress_Is_Our_God-Ein_Feste_Burg_Iso All_Creatures All_Hail_The_Power
  Angels_From_The_Realms Be_Still_My_Soul Be_Thou_My_Vision Beautiful_Savior Blessed_Assurance
  Come_Thou_Fount Crown_Him For_The_Beauty Guide_Me_O_Thou Holy_Holy_Holy I_Heard_The_Bells
  In_The_Bleak It_Is_Well Jesus_Christ_Is_Risen Jesus_Loves_Me Lo_How_A_Rose Nearer_My_God
  Now_Thank_We O_Come_O_Come Our_God_Our_Help Praise_God_From_Whom Praise_To_The_Lord Rock_of_Ages
  The_Old_Rugged_Cross We_Gather_Together Were_You_There What_A_Friend`);

const KNOWN_IN_CHURCH = names(`
  All_Glory_Laud All_Praise_To_Thee Alleluia_Sing As_With_Gladness Beneath_The_Cross
  Blest_Be_The_Tie_That_Binds-Dennis Christ_Arose Come_Down_O_Love Faith_Of_Our_Fathers
  For_All_The_Saints From_Heaven_Above Gabriels_Message Gentle_Mary Glorious_Things God_That_Madest
  God_Will_Take_Care He_Leadeth_Me He_Who_Would_Valiant Holy_God_We_Praise How_Firm
  I_Know_That_My_Redeemer I_Need_Thee I_Sing_The_Mighty Immortal_Invisible Jesus_Shall_Reign
  Let_All_Mortal_Flesh Lift_High Lo_He_Comes My_Faith_Looks_Up O_For_A_Thousand O_Sacred_Head
  O_The_Deep Of_The_Fathers_Love Pass_Me_Not Praise_My_Soul Savior_Like_A_Shepherd See_Amid
  The_Churchs_One The_Lords_My_Shepherd The_Strife To_God_Be_the_Glory Twas_In_The_Moon
  When_I_Survey_The_Wondrous_Cross-Hamburg When_I_Survey_The_Wondrous_Cross-Rockingham
  When_the_Roll`);

const isIn = (list: readonly string[], name: string): boolean =>
  list.some((start) => name.startsWith(start));

export function tagsOf(name: string, file: AbcFile): string[] {
  const tags = TAGS_BY_CATEGORY.get(file.field('OHCATEGORY')[0] ?? '') ?? [];
  return isIn(ALSO_CHRISTMAS, name) ? [...new Set([...tags, 'christmas'])] : tags;
}

export function fameOf(name: string): number | undefined {
  const lists = [KNOWN_IN_CHURCH, WELL_KNOWN, KNOWN_TO_ALL];
  return lists.findIndex((list) => isIn(list, name)) + 1 || undefined;
}
