import { expect, test } from 'vitest';
import {
  createSelection,
  rowsOfEntries,
  selectedKeysOf,
} from '../../src/ui/components/selection/selection';

const rowsOf = (keys) => rowsOfEntries([...keys].map((key) => ({ key, songId: `song ${key}` })));

function selecting(keys) {
  const selection = createSelection();
  selection.setRows(rowsOf(keys));
  return { ...selection, selected: () => selectedKeysOf(selection.state.getState()).join('') };
}

test("rows come in the list's order, whatever order they were selected in", () => {
  const { toggle, selected } = selecting('ABCDEF');
  for (const key of 'EBCAC') toggle(key);
  expect(selected()).toBe('ABE');
});

test('a range runs from the row that was touched last, and takes its state', () => {
  const { toggle, extendTo, selected } = selecting('ABCDEF');
  extendTo('F');
  expect(selected()).toBe('F');
  extendTo('A');
  expect(selected()).toBe('ABCDEF');
  toggle('B');
  extendTo('D');
  expect(selected()).toBe('AEF');
});

test('a row that has left the list is not acted on, and starts no range', () => {
  const { toggle, extendTo, setRows, selected } = selecting('ABCDEF');
  for (const key of 'AB') toggle(key);
  setRows(rowsOf('ACDEF'));
  extendTo('E');
  expect(selected()).toBe('AE');
});

test('Select All does not take in a song that arrives afterwards', () => {
  const { selectAll, setRows, selected } = selecting('AC');
  selectAll();
  setRows(rowsOf('ABC'));
  expect(selected()).toBe('AC');
});
