import fc from 'fast-check';

import { parseJson } from '../json';
import { inSlices } from '../slices';
import { readLines, writeLines } from './lines';

const many = Array.from({ length: 401 }, (_, id) => ({ id }));
const awkward = [{ text: ',\n"notes":[\n}}', list: [[]] }];

async function written() {
  const lists = Object.entries({ none: [], many, awkward }).map(([name, items]) => ({ name, items }));
  return (await inSlices(writeLines({ version: 1 }, lists))).trim();
}

test('what is written by lines is JSON, and is read back by lines', async () => {
  const text = await written();
  const file = { version: 1, data: { none: [], many, awkward } };
  expect(JSON.parse(text)).toEqual(file);
  expect(await inSlices(readLines(text))).toEqual(file);
});

test('an edited file is read as JSON.parse reads it, or not at all', async () => {
  const text = await written();
  const breaks = [...text.matchAll(/\n|:\[/g)].map(({ index }) => index);
  const edit = fc.record({
    at: fc.tuple(fc.constantFrom(...breaks), fc.integer({ min: -4, max: 4 })).map(([at, by]) => at + by),
    cut: fc.nat(3),
    put: fc.constantFrom('', ' ', ',', ',\n', ']', '[', '}', '"', '\r', '"x":1,', '"x":[],\n'),
  });
  const property = fc.asyncProperty(edit, async ({ at, cut, put }) => {
    const edited = text.slice(0, at) + put + text.slice(at + cut);
    expect([undefined, parseJson(edited)]).toContainEqual(await inSlices(readLines(edited)));
  });
  await fc.assert(property, { seed: 3, numRuns: 1500 });
});
