import { interpretLine } from './parse';

const parse = (line: string) => interpretLine(line, { now: new Date('2027-01-06T10:00') });

test.each([
  'buy everyday shoes',
  'watch 28 days later',
  'stream 28 Years Later with Sam',
  'read John 3:16',
  'memorise 1 Peter 5:10',
  'copy out Romans 8:28',
  'Friday the 13th movie',
  'watch Friday the 13th',
])('"%s" is all title', (line) => {
  expect(parse(line)).toMatchObject({ title: line, chips: [] });
});

test.each([
  ['stretch everyday', { title: 'stretch', repeat: { freq: 'daily' } }],
  ['everyday take vitamins', { title: 'take vitamins', repeat: { freq: 'daily' } }],
  ['walk everyday 7am', { title: 'walk', repeat: { freq: 'daily' } }],
  ['call back 2 days later', { title: 'call back', startAt: '2027-01-08' }],
  ['call John 3:15', { title: 'call John', startAt: '2027-01-06T15:15' }],
  ['read John 3:16 at 9pm', { title: 'read John 3:16', startAt: '2027-01-06T21:00' }],
  ['Friday the 15th movie', { title: 'movie', startAt: '2027-01-15' }],
])('"%s" still says when', (line, expected) => {
  expect(parse(line)).toMatchObject(expected);
});
