import { NOTICE_MS, undoLast } from '@/data/services/notices';
import { deleteRecord } from '@/data/storage/actions';
import { openOrganizer, stored, tileOf } from '@test/organizer';

import { addItem, clearChecked, toggleItem } from './actions';
import { itemsOf } from './items';

const toggle = (name: string) => toggleItem(stored().shoppingItems.find(({ text }) => text === name));

function shown(listId: string) {
  const { open, checked } = itemsOf(stored().shoppingItems, listId);
  return [open, checked].map((items) => items.map(({ text }) => text));
}

beforeEach(() => {
  const shoppingLists = ['market', 'chemist'].map((id) => ({ id, name: id }));
  openOrganizer('2027-03-10T10:00', { shoppingLists });
  for (const text of ['Milk', 'Bread', 'Eggs']) addItem('market', { text });
  addItem('chemist', { text: 'Soap', qty: '2' });
});

test('the newest item is first, and an unticked one returns to its place', () => {
  toggle('Bread');
  expect(shown('market')).toEqual([['Eggs', 'Milk'], ['Bread']]);
  expect(tileOf('shopping').figure).toBe('3');
  toggle('Bread');
  expect(shown('market')).toEqual([['Eggs', 'Bread', 'Milk'], []]);
});

test('Clear checked removes the ticked items of its own list only', () => {
  ['Milk', 'Eggs', 'Soap'].forEach(toggle);
  clearChecked('market');
  expect(shown('market')).toEqual([['Bread'], []]);
  expect(shown('chemist')).toEqual([[], ['Soap']]);
});

test('Undo returns cleared items and keeps one added meanwhile', () => {
  toggle('Milk');
  clearChecked('market');
  addItem('market', { text: 'Tea' });
  undoLast();
  expect(shown('market')).toEqual([['Tea', 'Eggs', 'Bread'], ['Milk']]);
});

test.each([
  { wait: NOTICE_MS - 1, items: 4 },
  { wait: NOTICE_MS, items: 1 },
])('deleting a list takes its items, and Undo after $wait ms leaves $items', ({ wait, items }) => {
  deleteRecord('shoppingLists', 'market', 'market');
  expect(stored().shoppingItems).toMatchObject([{ text: 'Soap', qty: '2' }]);
  jest.advanceTimersByTime(wait);
  undoLast();
  expect(stored().shoppingItems).toHaveLength(items);
});
