import fc from 'fast-check';
import { fold, matcherFor } from '../../src/sign/search';

const finds = (query, text) => matcherFor(query)(fold(text));

test.each([
  ['muller', 'Jörg Müller'],
  ['weiss', 'Weiß'],
  ['lukasz', 'Łukasz'],
  ['soren', 'SØREN'],
  ['isik', 'IŞIK'],
  ['nguyen', 'Nguyễn'],
  ["o'brien", 'O’Brien'],
  ['anne-marie', 'Anne\u2011Marie'],
  ['silva ana', 'Ana Silva'],
  ['ＡＮＡ', 'ana'],
  ['ﾔﾏﾀﾞ', 'ヤマダ'],
  ['νικος', 'ΝΊΚΟΣ'],
])('%s finds %s', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test('every word of the query must be there, taken literally', () => {
  expect(finds('ana okoro', 'Ana Silva')).toBe(false);
  expect(finds('a.a', 'Ana')).toBe(false);
});

test('any text is found by itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(finds(text, `Dr. ${text} Acme`)).toBe(true);
    }),
  );
});
