import { memo, useMemo } from 'react';
import { Platform, Text as Span, StyleSheet, View } from 'react-native';
import { textOf } from '../../../music/words/syllables';
import { followWords, type Line } from '../../../music/words/words';
import { fonts, palettes } from '../../theme';
import { nextFrame } from '../follow-position';
import { fontSizeToFit, LINE_HEIGHT } from './fit-line';
import { usePlaceInScore } from './use-place-in-score';

interface Props {
  lines: readonly Line[];
  width: number;
  height: number;
  isVisible: boolean;
}

/** The next line's type is this much smaller than that of the line being sung. */
const NEXT_LINE_SCALE = 0.75;

const LINE = {
  // The words fill their room already, so the system's text size is not applied on top.
  allowFontScaling: false,
  // These two, and `textWrap` in a browser, keep a line's last word from standing alone.
  textBreakStrategy: 'balanced',
  lineBreakStrategyIOS: 'push-out',
} as const;

/**
 * The line that is being sung, and the next. What has been sung is brass, and the syllable that is
 * heard now is also underlined.
 */
export const Words = memo(function Words({ lines, width, height, isVisible }: Props) {
  const placeAt = useMemo(() => followWords(lines), [lines]);
  const { lineIndex, syllableIndex } = usePlaceInScore(placeAt, nextFrame, isVisible);
  const { text, syllables } = lines[lineIndex]!;
  const nextText = lines[lineIndex + 1]?.text ?? '';
  const sung = textOf(syllables.slice(0, Math.max(0, syllableIndex)));
  const syllable = syllables[syllableIndex]?.text.trimEnd() ?? '';

  function setting(words: string, scale: number) {
    const boxHeight = (height * scale) / (1 + NEXT_LINE_SCALE);
    const fontSize = fontSizeToFit(words, width * scale, boxHeight);
    return { box: { height: boxHeight }, type: { fontSize, lineHeight: fontSize * LINE_HEIGHT } };
  }
  const [current, next] = [setting(text, 1), setting(nextText, NEXT_LINE_SCALE)];

  return (
    <View role="group" aria-label="Words" style={{ width }}>
      <View style={[styles.box, current.box]}>
        <Span testID="line" {...LINE} style={[styles.line, current.type]}>
          <Span style={styles.sung}>{sung}</Span>
          <Span testID="syllable" style={[styles.sung, styles.syllable]}>
            {syllable}
          </Span>
          {text.slice(sung.length + syllable.length)}
        </Span>
      </View>
      <View style={[styles.box, next.box]}>
        <Span {...LINE} style={[styles.line, styles.next, next.type]}>
          {nextText}
        </Span>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  line: {
    fontFamily: fonts.serif,
    color: palettes.dark.text,
    textAlign: 'center',
    ...Platform.select({ web: { textWrap: 'balance' } }),
  },
  sung: { color: palettes.dark.accent },
  syllable: { textDecorationLine: 'underline' },
  next: { color: palettes.dark.textSoft },
});
