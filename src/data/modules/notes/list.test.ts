import { note } from '@test/notes';
import { contextOn } from '@test/records';
import { travelTo } from '@test/zones';

import { notesModule } from '.';
import { findNotes, notesByAge } from './list';
import { shownText } from './text';

beforeEach(() => travelTo('Europe/Istanbul'));

test('notes are grouped by the local day of their last edit, pins first', () => {
  const notes = [
    note('earlier', { updatedAt: '2026-12-06T20:59:59.000Z' }),
    note('month', { updatedAt: '2026-12-06T21:00:00.000Z' }),
    note('week', { updatedAt: '2027-01-05T20:59:59.000Z' }),
    note('midnight', { updatedAt: '2027-01-05T21:00:00.000Z' }),
    note('noon', { updatedAt: '2027-01-06T09:00:00.000Z' }),
    note('pinned', { updatedAt: '2020-01-01T00:00:00.000Z', pinned: true }),
    note('trashed', { pinned: true, trashedAt: '2027-01-06T09:00:00.000Z' }),
  ];
  expect(
    notesByAge(notes, '2027-01-06').map(([name, group]) => [name, ...group.map(({ id }) => id)]),
  ).toEqual([
    ['pinned', 'pinned'],
    ['today', 'noon', 'midnight'],
    ['week', 'week'],
    ['month', 'month'],
    ['earlier', 'earlier'],
  ]);
});

test('a missing title is the first line, and no marker is shown', () => {
  expect(shownText({ title: ' ', body: '\n- [x] Milk\n- [ ] Eggs' })).toEqual({
    title: 'Milk',
    body: 'Eggs',
  });
});

test('a first line too long for a title can still be found by its end', () => {
  const long = note('long', { title: '', body: `${'word '.repeat(50)}passport` });
  expect(shownText(long).title.length).toBeLessThanOrEqual(120);
  expect(findNotes([long], ['passport'])).toEqual([long]);
  expect(findNotes([note('list', { body: '- [x] a' })], ['x'])).toEqual([]);
});

test('the trash is left out of the tile and of search, and is cleared after 30 full days', () => {
  const notes = [note('kept'), note('trashed', { trashedAt: '2027-01-01T20:00:00.000Z' })];
  const data = { notes, completions: [] };
  const context = contextOn('2027-01-06');
  expect(notesModule.tile?.(data, context)).toEqual({ figure: '1', caption: 'note' });
  expect(notesModule.searchEntries?.(data, context).map(({ id }) => id)).toEqual(['kept']);
  expect(notesModule.tidy?.(data, new Date('2027-01-31T20:59:00Z'))).toEqual({});
  expect(notesModule.tidy?.(data, new Date('2027-01-31T21:00:00Z'))).toEqual({ notes: [notes[0]] });
});
