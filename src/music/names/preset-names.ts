import { isTrackWord, wordSet, wordsOf } from './track-names';

/** Synthesizers and their parts. No title has these words. */
const TECHNICAL_WORDS = wordSet(`
  syn osc supersaw sawtooth polysynth preset init vst vsti fx soundfont sylenth sytrus harmor
  omnisphere sforzando`);

/** Kinds of sound. Most of them are everyday words too, so their place in a name decides. */
const SOUND_KIND =
  /^(synth|saw|square)?(synth(s|esizer)?|(pad|lead|pluck|stab)s?|arp|bass|saw|sine|rhodes|kit|serum|nexus)$/;

/** Words that may follow the kind in a preset's name, as in "Pad Warm". */
const QUALITIES = wordSet(`
  warm soft hard dark deep fat big wide high low long short slow fast mellow smooth analog analogue
  digital mono poly square pulse triangle sweep swell strings bell bells hook layer copy final
  a b c d v`);

/** In these the kind is part of an everyday name for something else. */
const EVERYDAY_PHRASE =
  /\b(lily|launch(ing)?|landing|bachelor|crash|note|sketch|writing) pads?\b|\bsee saw\b|\btruth serum\b/;

/** Words that titles have and the names of presets do not. */
const TITLE_WORDS = wordSet(`
  the of for in on to at and with my your our me us you we i is op where when who still`);
const MOST_PRESET_WORDS = 4;

/**
 * True of "Warm Pad 2", "Lead 1 (square)" and "Bright Pluck", and not of "Lead, Kindly Light" or
 * "Lily Pad Waltz". A preset's name ends in its kind, or in qualities and a number after that.
 */
export function namesPreset(name: string): boolean {
  if (/\((classic|midi)\)( ?#?\d+)?$/i.test(name)) return true;
  const bare = name.replace(/[([].*?[)\]]|\bno\./gi, ' ').replace(/([a-z])([A-Z])/g, '$1 $2');
  const words = wordsOf(bare);
  if (EVERYDAY_PHRASE.test(words.join(' '))) return false;
  if (/(synth|pad|lead|pluck)[ _#-]*\d{1,3} *$/i.test(bare) && words.some(isKind)) return true;
  if (words.length > MOST_PRESET_WORDS || words.some((word) => TITLE_WORDS.has(word))) return false;
  if (words.some((word) => TECHNICAL_WORDS.has(word))) return true;

  const kindAt = words.map(isKind).lastIndexOf(true);
  const isQuality = (word: string): boolean => QUALITIES.has(word) || isTrackWord(word);
  const isLabelled = /\d *$|^[a-z]+( ?[\d:_]| -)|^synth \S+$/i.test(bare);
  return kindAt >= 0 && (isLabelled || words.slice(kindAt + 1).every(isQuality));
}

function isKind(word: string): boolean {
  return SOUND_KIND.test(word);
}
