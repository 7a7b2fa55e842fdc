import fc from 'fast-check';

import { blocksOf, progressOf } from './checklist';
import {
  appendItem,
  type Edit,
  eraseBefore,
  locate,
  toggleChecklist,
  toggleTick,
  typeInto,
  typeIntoTitle,
} from './edits';

// In these bodies, | is the caret.

function at(marked: string) {
  const body = marked.replace('|', '');
  const blocks = blocksOf(body);
  const { index, offset } = locate(blocks, marked.indexOf('|'));
  return { body, block: blocks[index]!, offset };
}

const shown = ({ body, caret }: Edit) =>
  caret === undefined ? body : `${body.slice(0, caret)}|${body.slice(caret)}`;

function type(marked: string, typed: string) {
  const { body, block, offset } = at(marked);
  return shown(typeInto(body, block, block.text.slice(0, offset) + typed + block.text.slice(offset)));
}

test.each([
  ['continues the list', '- [x] milk|', '\n', '- [x] milk\n- [ ] |'],
  ['splits an item', '- [ ] milk|eggs\nend', '\n', '- [ ] milk\n- [ ] |eggs\nend'],
  ['keeps a tick with its text', '- [x] |milk', '\n', '- [ ] \n- [x] |milk'],
  ['ends the list on an empty item', '- [ ] milk\n- [ ] |', '\n', '- [ ] milk\n|'],
  ['keeps the style of a pasted list', '  * [X] milk|', '\n', '  * [X] milk\n  * [ ] |'],
  ['makes items of pasted lines', '- [ ] |', 'a\r\n\r\nb', '- [ ] a\n- [ ] b|'],
  ['does not double pasted markers', '- [ ] |', '- [x] a\n- [ ] b', '- [x] a\n- [ ] b|'],
  ['reads a marker typed by hand', 'top\n- [ |', ']', 'top\n- [ ]|'],
  ['takes the space after it', '- [ ]|', ' ', '- [ ] |'],
  ['adds that space when it is skipped', '- [ ]|', 'a', '- [ ] a'],
  ['leaves the caret alone in an item', '- [ ] mil|', 'k', '- [ ] milk'],
  ['leaves plain text alone', 'a [x] b|\n- [ ] c', '\n', 'a [x] b\n\n- [ ] c'],
])('typing %s', (_, before, typed, after) => expect(type(before, typed)).toBe(after));

test.each([
  ['top\n- [x] |milk', 'top\n|milk'],
  ['- [ ] milk\n|eggs', '- [ ] milk|eggs'],
  ['- [ ]\n|eggs', '- [ ] |eggs'],
  ['|top', 'top'],
])('Backspace turns %j into %j', (before, after) => {
  const { body, block } = at(before);
  expect(shown(eraseBefore(body, block))).toBe(after);
});

test('a tick changes its own marker only', () => {
  const { body, block } = at('- [ ] a\n- [ ] |b [ ]');
  expect(toggleTick(body, block)).toEqual({ body: '- [ ] a\n- [x] b [ ]' });
});

test('the checklist button turns lines into items and back', () => {
  expect(shown(toggleChecklist('top\nmilk\nend', 6, 6))).toBe('top\n- [ ] mi|lk\nend');
  expect(shown(toggleChecklist('a\n\nb', 0, 4))).toBe('- [ ] a\n\n- [ ] b|');
  expect(shown(toggleChecklist('\nend', 0, 0))).toBe('- [ ] |\nend');
  expect(shown(toggleChecklist('- [x] milk', 6, 6))).toBe('|milk');
  expect(shown(appendItem('top'))).toBe('top\n- [ ] |');
});

test('lines pasted into the title go on in the body', () => {
  expect(typeIntoTitle('end', 'Soup\r\n\r\na\r\nb')).toEqual({ title: 'Soup', body: 'a\nb\nend' });
  expect(typeIntoTitle('\nend', 'Soup ')).toEqual({ title: 'Soup ', body: '\nend' });
});

test('progress leaves out empty items', () => {
  expect(progressOf('- [x] a\n- [ ] b\ntext [x]\n- [ ] ')).toEqual({ done: 1, total: 2 });
});

test('blocks hold the whole body, each at its own position', () => {
  const unit = fc.constantFrom('- [ ] ', '[x]', '\n', 'a', ' ');
  fc.assert(
    fc.property(fc.string({ unit }), (body) => {
      const blocks = blocksOf(body);
      expect(blocks.map(({ marker, text }) => marker + text).join('\n')).toBe(body);
      for (const { start, text } of blocks) expect(body.slice(start, start + text.length)).toBe(text);
    }),
    { seed: 6, numRuns: 300 },
  );
});
