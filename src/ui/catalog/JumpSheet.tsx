import { View } from 'react-native';
import { surnameOf } from '../../catalog/order';
import { initialOf } from '../../library/browse/composers';
import { groupBy } from '../../runtime/grouping';
import { useLibrary } from '../app-context';
import { Tappable } from '../components/controls/Tappable';
import { useDialogs } from '../components/sheets/DialogHost';
import { Sheet } from '../components/sheets/Sheet';
import { Text } from '../components/Text';
import { radius, size, space, themedStyles } from '../theme';

interface Props {
  /** The composers, by surname. */
  composers: readonly string[];
  onChoose(composer: string): void;
}

/** An index of a genre's composers. It shows surnames alone, so that many fit on a line. */
export function JumpSheet({ composers, onChoose }: Props) {
  const styles = useStyles();
  const { close } = useDialogs();
  const { famous } = useLibrary((library) => library.browse());
  const wellKnown = new Set(famous.map((piece) => piece.composer));
  const namesakes = groupBy(composers, surnameOf);
  const labelOf = (name: string) =>
    namesakes.get(surnameOf(name))!.length > 1 ? name : surnameOf(name);
  return (
    <Sheet title="Jump to a Composer">
      {[...groupBy(composers, (name) => initialOf({ name }))].map(([letter, names]) => (
        <View key={letter} style={styles.section}>
          <Text variant="heading" color="accent" aria-hidden style={styles.letter}>
            {letter}
          </Text>
          <View style={styles.names}>
            {names.map((name) => (
              <Tappable
                key={name}
                style={styles.name}
                onPress={() => {
                  close();
                  onChoose(name);
                }}
              >
                <Text variant={wellKnown.has(name) ? 'label' : 'body'}>{labelOf(name)}</Text>
              </Tappable>
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  section: {
    flexDirection: 'row',
    marginHorizontal: space.margin,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  letter: { minWidth: space.xxl, paddingVertical: space.s },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', marginRight: -space.m },
  name: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.round,
  },
}));
