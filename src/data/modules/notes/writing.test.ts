import { hasUnsavedInput, useDrafts } from '@/data/services/drafts';
import { dismissNotice, undoLast, useNotice } from '@/data/services/notices';
import { commit, useStore } from '@/data/storage/store';
import { problemsOf } from '@/lib/validation/check';
import { note } from '@test/notes';

import { togglePin } from './actions';
import { noteSchema } from './schema';
import {
  canRevert,
  closeNote,
  currentDraft,
  discardNote,
  EDITOR_LIMIT,
  revertNote,
  writeNote,
} from './writing';

const soup = note('soup', { title: 'Soup', body: 'Lentils\r\nCumin' });
const stored = () => useStore.getState().notes;
const expectValid = () => stored().forEach((each) => expect(problemsOf(noteSchema, each)).toEqual({}));

beforeEach(() => {
  commit({ notes: [soup] });
  useDrafts.setState({}, true);
});
afterEach(dismissNotice);

test('a new note is stored once, from its first letter, and dropped when emptied', () => {
  writeNote('new', { body: '- [ ] ' });
  expect(stored()).toEqual([soup]);
  writeNote('new', { body: 'a' });
  writeNote('new', { body: 'ab' });
  expect(stored()).toMatchObject([soup, { id: 'new', title: '', body: 'ab' }]);
  writeNote('new', { body: ' \n' });
  closeNote('new');
  expect(stored()).toEqual([soup]);
  expect(hasUnsavedInput()).toBe(false);
});

test('opening and closing changes nothing', () => {
  const before = stored();
  expect(canRevert(currentDraft('soup'))).toBe(false);
  closeNote('soup');
  expect(stored()).toBe(before);
});

test('reverting brings back the text and its date, keeps a new pin, and can be undone after leaving', () => {
  writeNote('soup', { body: 'x' });
  togglePin('soup');
  revertNote('soup');
  expect(stored()).toEqual([{ ...soup, pinned: true }]);
  closeNote('soup');
  undoLast();
  expect(stored()).toMatchObject([{ body: 'x', pinned: true }]);
  expect(hasUnsavedInput()).toBe(false);
});

test('an emptied note keeps its text, and takes it to the trash', () => {
  writeNote('soup', { title: '' });
  writeNote('soup', { body: '' });
  expect(stored()).toEqual([soup]);
  closeNote('soup');
  expect(stored()).toEqual([{ ...soup, trashedAt: expect.any(String) }]);
});

test('a draft that a restore has overtaken is ignored', () => {
  writeNote('soup', { body: 'typed' });
  commit({ notes: [{ ...soup, body: 'restored' }] });
  expect(currentDraft('soup').body).toBe('restored');
});

describe('past the limits', () => {
  const long = 'A line with a 😀 in it.\n'.repeat(2000);

  test('20,000 characters are one note, even as emoji', () => {
    writeNote('soup', { body: '😀'.repeat(20_000) });
    expect(stored()).toHaveLength(1);
    expectValid();
  });

  test('a long body goes on in numbered notes, which go again when it is shortened', () => {
    writeNote('soup', { body: long });
    writeNote('soup', { body: `${long}!` });
    expect(stored().map(({ title }) => title)).toEqual(['Soup', 'Soup (2)', 'Soup (3)']);
    expect(stored().reduce((all, { body }) => all + body, '')).toBe(`${long}!`);
    expectValid();
    writeNote('soup', { body: 'short' });
    expect(stored()).toMatchObject([{ id: 'soup', body: 'short' }]);
  });

  test('deleting takes every part to the trash', () => {
    writeNote('soup', { title: 'T'.repeat(120), body: long });
    discardNote('soup');
    expect(stored().map(({ trashedAt }) => trashedAt !== undefined)).toEqual([true, true, true]);
    expectValid();
  });

  test('a long title becomes the first line', () => {
    const title = 'T'.repeat(121);
    writeNote('soup', { title });
    expect(stored()).toMatchObject([{ title: '', body: `${title}\nLentils\nCumin` }]);
    expect(currentDraft('soup').title).toBe(title);
  });

  test('a huge paste is refused with a reason', () => {
    writeNote('soup', { body: 'a'.repeat(EDITOR_LIMIT) });
    expect(stored()).toEqual([soup]);
    expect(useNotice.getState().notice?.message).toContain('200,000');
  });
});
