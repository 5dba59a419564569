import { StyleSheet } from 'react-native';
import { size, space } from '../theme';

const TITLE_INSET = space.margin + size.icon + space.l;

/** For what belongs to the row above, in line with its title. */
export const underRow = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: TITLE_INSET - space.m },
  block: { marginLeft: TITLE_INSET, marginRight: space.margin, gap: space.xs },
});
