import { StyleSheet, View } from 'react-native';
import { splitTitle } from '../../format';
import { SizedText } from '../SizedText';
import { useUpNext } from './use-up-next';

interface Props {
  textSize?: number;
  titleLines: number;
}

const CAPTION_SCALE = 0.8;

/** Says what comes next in two lines. A movement gets the second, and its work goes in the first. */
export function UpNext({ textSize, titleLines }: Props) {
  const { title, composer } = useUpNext();
  const { work, name } = splitTitle(title);
  return (
    <View
      accessible
      role="group"
      aria-label={`Up next: ${[title, composer].filter(Boolean).join(', ')}`}
      style={styles.next}
    >
      <SizedText
        color="textSoft"
        variant="detail"
        size={textSize && textSize * CAPTION_SCALE}
        numberOfLines={1}
      >
        {['Up next', composer, work].filter(Boolean).join(' · ')}
      </SizedText>
      <SizedText variant="label" size={textSize} numberOfLines={titleLines}>
        {name}
      </SizedText>
    </View>
  );
}

const styles = StyleSheet.create({ next: { flexShrink: 1 } });
