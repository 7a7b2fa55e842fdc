import fc from 'fast-check';

import { shorten, splitToFit } from './cut';
import { fold } from './fold';
import { hasEveryWord, highlight, snippet, wordsOf } from './match';

const runs = { seed: 6, numRuns: 200 };
const FAMILY = '👨‍👩‍👧‍👦';
const awkwardText = fc.string({
  unit: fc.constantFrom('a', 'I', 'İ', 'ı', 'ş', 's\u0327', '한', '👍🏽', FAMILY, '🕶️', ' ', '\n', '.'),
  maxLength: 120,
  size: 'max',
});

const finds = (query: string, text: string) => hasEveryWord(fold(text), wordsOf(query));
const marked = (text: string, query: string) =>
  highlight(text, wordsOf(query))
    .map((segment) => (segment.isMatch ? `<${segment.text}>` : segment.text))
    .join('');

describe('matching', () => {
  test.each([
    ['izmir', 'İzmir'],
    ['IZMIR', 'İzmir'],
    ['ısık', 'IŞIK'],
    ['gunes gozlugu', 'Güneş gözlüğü'],
    ['güneş', 'Güneş'.normalize('NFD')],
    ['güneş'.normalize('NFD'), 'Güneş'],
    ['  bavul   izmir ', 'İzmir bavulu'],
    ['ayşe’nin', "Ayşe'nin"],
    ['οδος', 'ΟΔΟΣΤΡΩΜΑ'],
    ['🕶', 'gözlük 🕶️'],
    ['🕶️', 'gözlük 🕶'],
    ['c++ (1', 'C++ notes (1/2)'],
    ['\\', 'C:\\notes'],
  ])('%s finds %s', (query, text) => expect(finds(query, text)).toBe(true));

  test.each([
    ['.*', 'anything'],
    ['[a-z]', 'abc'],
    ['izmir ankara', 'İzmir'],
    ['😀', '😁'],
  ])('%s does not find %s', (query, text) => expect(finds(query, text)).toBe(false));
});

describe('highlight', () => {
  test.each([
    ['İzmir bavulu', 'bav izmir', '<İzmir> <bav>ulu'],
    ['I\u0307zmir s\u0327arj', 'i s', '<I\u0307>zm<i>r <s\u0327>arj'],
    ['한국 trip', 'trip', '한국 <trip>'],
    ['ok 👍🏽 ok', '👍', 'ok <👍🏽> ok'],
    [`a ${FAMILY} b`, '👧', `a <${FAMILY}> b`],
    ['dentist', 'den dentist', '<den><tist>'],
  ])('marks %s for %s', (text, query, expected) => expect(marked(text, query)).toBe(expected));

  test('keeps the text whole, and marks every word that it holds', () => {
    fc.assert(
      fc.property(awkwardText, awkwardText, (before, after) => {
        const text = `${before}Çörek${after}`;
        expect(marked(text, 'corek')).toBe(`${before}<Çörek>${after}`);
      }),
      runs,
    );
  });
});

describe('snippet', () => {
  test('begins a few whole words before a match deep in the text', () => {
    const text = `${'Şişli çarşısı '.normalize('NFD').repeat(1000)}pasaport ${'sonra '.repeat(100)}`;
    expect(snippet(text, ['pasaport']).normalize()).toMatch(/^…(Şişli )?çarşısı pasaport sonra .*…$/);
  });

  test('shows both words, whichever was typed first', () => {
    const text = 'Is the light bill included? The depot in İzmir.';
    expect(snippet(text, ['izmir', 'light'])).toBe(text);
  });

  test('is the beginning, on one line, when nothing matches', () => {
    expect(snippet('\nmilk\n\n  eggs \n', ['bread'])).toBe('milk · eggs');
  });
});

describe('cutting', () => {
  test('never divides an emoji or an accent from its letter', () => {
    expect(shorten(`abc${FAMILY}def`, 8)).toBe('abc…');
    expect(shorten('abcs\u0327def', 5)).toBe('abc…');
    expect(splitToFit('😀😀😀', 3)).toEqual(['😀', '😀', '😀']);
  });

  test('prefers the end of a line', () => {
    const line = `${'word '.repeat(19)}\n`;
    expect(splitToFit(`${line}a b c d e`, 100)).toEqual([line, 'a b c d e']);
  });

  test('cuts text that is one endless character', () => {
    expect(splitToFit('\u0301'.repeat(250), 100).map((piece) => piece.length)).toEqual([100, 100, 50]);
  });

  test('pieces fit, and join to the text', () => {
    fc.assert(
      fc.property(awkwardText, (text) => {
        const pieces = splitToFit(text, 40);
        expect(pieces.join('')).toBe(text);
        expect(pieces.filter((piece) => piece.length > 40 || /^[\udc00-\udfff]/.test(piece))).toEqual([]);
      }),
      runs,
    );
  });
});
