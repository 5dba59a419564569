/** The line height is a multiple of the font size. */
export const LINE_HEIGHT = 1.28;

// Widths are in ems, and are a little over those of the serif face.
const WIDTHS = { narrow: 0.32, letter: 0.6, capital: 0.78, ideograph: 1 };
/** Shorter lines are set as if they were this long, so the size holds steady through a song. */
const USUAL_LINE_EMS = 19;
const MOST_ROWS = 4;
/** A row that is broken between words is about this full. */
const FILL_OF_ROW = 0.8;

function emsOf(text: string): number {
  let ems = 0;
  for (const letter of text) {
    if (letter >= '\u1100' && !/[‘-‟]/.test(letter)) ems += WIDTHS.ideograph;
    else if (/[ ilj.,;:!'’]/.test(letter)) ems += WIDTHS.narrow;
    else ems += letter === letter.toLowerCase() ? WIDTHS.letter : WIDTHS.capital;
  }
  return ems;
}

/** The largest font size at which a line of words fits in a box with none of its words broken. */
export function fontSizeToFit(text: string, width: number, height: number): number {
  const ems = Math.max(emsOf(text), USUAL_LINE_EMS);
  const sizes = Array.from({ length: MOST_ROWS }, (_, index) => {
    const rows = index + 1;
    const length = rows === 1 ? width : width * rows * FILL_OF_ROW;
    return Math.min(length / ems, height / (rows * LINE_HEIGHT));
  });
  const words = text.split(/[ \u3000-\uffef]/);
  const widestWordEms = Math.max(1, ...words.map(emsOf));
  // Android refuses a font size of zero.
  return Math.max(1, Math.floor(Math.min(Math.max(...sizes), width / widestWordEms)));
}
