import { StyleSheet } from 'react-native';
import { size, space } from '../theme';

const TITLE_INSET = space.margin + size.icon + space.l;

/** These styles line content up with the title of the row above, to which it belongs. */
export const underRow = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: TITLE_INSET - space.m },
  block: { marginLeft: TITLE_INSET, marginRight: space.margin, gap: space.xs },
});
