import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useLargeText } from '../../layout';
import { size, space } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  query: string;
  onChange(query: string): void;
  /** What is to be typed. */
  subject?: string;
}

export function SearchField({ query, onChange, subject = 'Title or composer' }: Props) {
  const largeText = useLargeText();
  const inputRef = useRef<TextInput>(null);

  function clear() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        role="searchbox"
        label={`Search by ${subject.toLowerCase()}`}
        placeholder={subject}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        leading={!largeText && <Icon icon={Search} color="textSoft" size={size.smallIcon} />}
        trailing={
          query !== '' && (
            <IconButton
              icon={X}
              label="Clear search"
              color="textSoft"
              iconSize={size.smallIcon}
              onPress={clear}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.margin, paddingBottom: space.m },
});
