import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from './text';
import { textSearch, typedWords } from './text-search';

const text = fc.string({ unit: fc.constantFrom('a', 'Á', 'b', '1', ' ', '\n', 'İ', '한'), maxLength: 5 });

test('a search finds what looking at each item would, while a long list changes', () => {
  const items = (length) => fc.array(fc.array(fc.option(text), { maxLength: 4 }), length);
  const edit = fc.tuple(fc.nat(600), fc.nat(3), items({ maxLength: 3 }), text);
  fc.assert(
    fc.property(items({ minLength: 520, maxLength: 600 }), fc.array(edit), (list, edits) => {
      const search = textSearch((texts) => texts);
      const elsewhere = (word) => (word === 'b' ? (texts) => texts.length === 1 : undefined);
      for (const [at, removed, added, typed] of edits) {
        list = list.toSpliced(at, removed, ...added);
        const has = (texts, word) =>
          texts.some((each) => foldText(each ?? '').includes(word)) || elsewhere(word)?.(texts);
        const expected = list.filter((texts) => typedWords(typed).every((word) => has(texts, word)));
        expect(search(list, typed, elsewhere)).toEqual(expected);
      }
    }),
    { seed: 7, numRuns: 20 },
  );
});

test('a prepared list is not read again, and a change has only its neighbours read', () => {
  let read = 0;
  const search = textSearch(({ name }) => (read++, [name]));
  const list = Array.from({ length: 5000 }, (_, at) => ({ name: `Chair ${at}` }));
  expect([...search.prepare(list)].length).toBeGreaterThan(10);
  expect(search(list, 'chair 4999')).toHaveLength(1);
  expect(read).toBe(5000);
  expect(search(list.toSpliced(100, 0, { name: 'Desk' }), 'desk')).toHaveLength(1);
  expect(read).toBeLessThan(5300);
});
