import Piano from 'lucide-react-native/icons/piano';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useApp } from '../../app-context';
import { CaptionedButton } from '../controls/CaptionedButton';
import { useWords } from './use-words';

/** It is left out for a song that has no words. */
export function WordsOrRollButton({ scale }: { scale?: number }) {
  const { settings } = useApp();
  const { hasWords, areShown } = useWords();
  if (!hasWords) return null;
  return (
    <CaptionedButton
      icon={areShown ? Piano : MicVocal}
      label={areShown ? 'Show Roll' : 'Show Words'}
      scale={scale}
      onPress={() => settings.update({ showWords: !areShown })}
    />
  );
}
