import { PORTRAIT } from '../../src/sign/frames';
import { fullName } from '../../src/sign/titles';
import { drawnName, glyphsOf, linesOf } from '../support/scenes';

test.each([
  ['en', 'Mr.', 'John Smith', 'Mr. John Smith'],
  ['de', 'Frau Dr.', ' Änne Voß ', 'Frau Dr. Änne Voß'],
  ['ja', '様', '山田 ', '山田様'],
  ['none', 'Mr.', 'John Smith', 'John Smith'],
  ['en', 'Mr.', ' ', ''],
  ['en', 'Dr.', 'Drew Okoro', 'Dr. Drew Okoro'],
  ['en', 'Mr.', 'MS Okoro', 'Mr. MS Okoro'],
  ['de', 'Herr', 'Dr. Weiß', 'Herr Dr. Weiß'],
  ['en', 'Dr.', 'Dr. Ben Okoro', 'Dr. Ben Okoro'],
  ['en', 'Dr.', 'DR BEN OKORO', 'DR BEN OKORO'],
  ['en', 'Dr.', '\u202aDr. Okoro', '\u202aDr. Okoro'],
  ['ja', '様', '山田様\u200b', '山田様\u200b'],
  ['en', 'Dr.', 'Dr.Okoro', 'Dr.Okoro'],
  ['en', 'Dr.', 'Prof. Dr. Okoro', 'Prof. Dr. Okoro'],
  ['en', 'Mr.', 'Mr. & Mrs. Smith', 'Mr. & Mrs. Smith'],
  ['en', 'Mr. & Mrs.', 'Mr and Mrs Smith', 'Mr and Mrs Smith'],
  ['de', 'Frau Dr.', 'Dr. Voß', 'Frau Dr. Voß'],
  ['de', 'Frau Dr.', 'Frau Voß', 'Frau Dr. Voß'],
  ['de', 'Frau Dr.', 'Prof. Dr. Voß', 'Frau Prof. Dr. Voß'],
  ['ja', '様', '𠮷田 一郎様', '𠮷田 一郎様'],
  ['ja', 'ご一行様', '山田商事ご一行様', '山田商事ご一行様'],
])('%s "%s" with "%s" reads "%s"', (titleLang, titleText, nameText, text) => {
  expect(fullName({ titleLang, titleText, nameText })).toBe(text);
});

test.each([
  ['before', 'Welcome,', 'Ana', 'Welcome, Ana'],
  ['after', 'and family', 'Ana', 'Ana and family'],
  ['after', ', PhD', 'Ana', 'Ana, PhD'],
  ['after', 'PhD', 'Ana Ph.D.', 'Ana Ph.D.'],
  ['after', 'MA', 'Emma', 'Emma MA'],
  ['after', '님', '박서연', '박서연님'],
])(
  'custom, %s: "%s" with "%s" reads "%s"',
  (titlePosition, titleText, nameText, text) => {
    expect(
      fullName({ titleLang: 'custom', titlePosition, titleText, nameText }),
    ).toBe(text);
  },
);

function scalesOf(fields) {
  const name = drawnName(fields);
  return glyphsOf(name)
    .filter(({ text }) => text !== ' ')
    .map(({ size }) => Math.round((100 * size) / name.fontSize));
}

test.each(['Ng', 'Dr. Ng', 'Dr.Ng'])(
  'a title before "%s" is set at 60%%',
  nameText => {
    expect(scalesOf({ titleLang: 'en', titleText: 'Dr.', nameText })).toEqual([
      60, 60, 60, 100, 100,
    ]);
  },
);

test('a title after the name is full size', () => {
  expect(
    scalesOf({ titleLang: 'ja', titleText: '様', nameText: '山田' }),
  ).toEqual([100, 100, 100]);
});

test.each([
  ['before', ['Herr und Frau', 'Ng']],
  ['after', ['Ng', 'Herr und Frau']],
])('a title %s the name is never split', (titlePosition, lines) => {
  const fields = {
    titleLang: 'custom',
    titleText: 'Herr und Frau',
    titlePosition,
    nameText: 'Ng',
  };
  expect(linesOf(drawnName(fields, PORTRAIT))).toEqual(lines);
});
