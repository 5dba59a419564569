import { createContext, createElement, use, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const light = {
  page: '#F7F3EA',
  surface: '#FFFDF8',
  selected: '#EBE4D5',
  text: '#1C1814',
  textSoft: '#4F473C',
  accent: '#6E4709',
  onAccent: '#FFFDF8',
  connected: '#1D5C3C',
  danger: '#9C1F24',
  outline: '#7D7263',
  hairline: '#DAD1BF',
};

export type Palette = Readonly<typeof light>;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#12100E',
  surface: '#1E1B18',
  selected: '#2C2823',
  text: '#F5EFE2',
  textSoft: '#C6BCAA',
  accent: '#E2B765',
  onAccent: '#12100E',
  connected: '#8FD1A6',
  danger: '#FF9F94',
  outline: '#8C8272',
  hairline: '#38332C',
};

export const palettes = { light, dark } as const;

/** These colours are the same in the light and dark palettes. */
export const materials = {
  ivory: '#F5EFE2',
  ebony: '#12100E',
  felt: '#C2363C',
  scrim: 'rgba(10, 8, 6, 0.62)',
} as const;

const papers = { myMidi: '#443E37', otherGenres: '#1F4C55' } as const;

const genrePapers = new Map([
  ['Baroque', '#27493C'],
  ['Classical', '#26405F'],
  ['Romantic', '#74222B'],
  ['Folk', '#55501F'],
  ['Hymns', '#48345C'],
  ['Ragtime', '#843F16'],
]);

/** The colour of a song's roll paper. */
export function paperOf(song: { source?: string; genre?: string } | undefined): string {
  if (!song || song.source === 'imported') return papers.myMidi;
  return genrePapers.get(song.genre ?? '') ?? papers.otherGenres;
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48, margin: 20 } as const;
export const radius = { artwork: 8, sheet: 16, round: 999 } as const;
export const size = {
  target: 48,
  button: 56,
  skip: 64,
  play: 88,
  row: 76,
  icon: 28,
  smallIcon: 22,
  artwork: 56,
  miniPlayer: 72,
  sidebar: 240,
  widestScreen: 880,
  paneMin: 360,
  paneMax: 420,
  /** Left free at the end of whatever scrolls, so that its last row can rise above a toast. */
  toastRoom: 96,
} as const;

export const TRANSITION_MS = 200;

/** For what takes the focus without being a control, or shows it in a way of its own. */
export const noFocusRing = { outlineStyle: 'solid', outlineWidth: 0 } as const;

export const fonts = {
  serif: 'Literata_600SemiBold',
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
} as const;

/** Phones scale points by the user's text size, but browsers scale only `rem`. */
function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  if (Platform.OS !== 'web') return { fontFamily, fontSize, lineHeight };
  const rem = (points: number) => `${points / 16}rem` as unknown as number;
  return {
    fontFamily: `${fontFamily}, sans-serif`,
    fontSize: rem(fontSize),
    lineHeight: rem(lineHeight),
  };
}

export const TAB_TEXT = { fontSize: 14, lineHeight: 18 } as const;

export const typography = StyleSheet.create({
  title: face(fonts.serif, 32, 42),
  heading: face(fonts.serif, 24, 32),
  longTitle: face(fonts.serif, 20, 26),
  label: face(fonts.semibold, 20, 26),
  body: face(fonts.regular, 19, 28),
  detail: face(fonts.regular, 17, 24),
  tab: face(fonts.semibold, TAB_TEXT.fontSize, TAB_TEXT.lineHeight),
});

const PaletteContext = createContext<Palette>(light);
const AlwaysDarkContext = createContext(false);

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function SystemPalette({ children }: { children: ReactNode }) {
  const value = useColorScheme() === 'dark' ? dark : light;
  return createElement(PaletteContext, { value }, children);
}

/** The player stands for the instrument, and is dark whatever the system's setting. */
export function DarkPalette({ children }: { children: ReactNode }) {
  const darkened = createElement(PaletteContext, { value: dark }, children);
  return createElement(AlwaysDarkContext, { value: true }, darkened);
}

/** Whether the caller is inside a `DarkPalette`. */
export function useAlwaysDark(): boolean {
  return use(AlwaysDarkContext);
}

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const lightSheet = StyleSheet.create(build(light));
  const darkSheet = StyleSheet.create(build(dark));
  return function useStyles() {
    return usePalette() === dark ? darkSheet : lightSheet;
  };
}
