import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import Papa from 'papaparse';
import { decode } from '../../src/formats/guestList/decode';
import { Refusal } from '../../src/types/refusal';
import { fixtureBytes, fixturePath, nameCases } from '../support/fixtures';
import { readList } from './readList';

const name = fc.constantFrom(
  ...nameCases().map(({ nameText }) => nameText.trim().replaceAll('\xa0', ' ')),
  'Okoro, Ben',
  'Ben Okoro, Jr.',
  'Ana "Nita" Silva',
);
const company = fc.constantFrom(
  '',
  'Acme',
  'Köhler; Söhne AG',
  'Acme, Inc.',
  'R | D',
  '山田商事',
  '3M',
);
const newline = fc.constantFrom('\n', '\r\n', '\r', '\n\n');

test('a table reads the same however it is saved', () => {
  const saving = fc.record({
    guests: fc.array(fc.tuple(name, company), { minLength: 1 }),
    headings: fc.constantFrom(
      ['Name', 'Company', 'Email', 'Phone'],
      ['FULL NAME ', 'ORGANISATION', 'E-MAIL', 'Extension'],
      ['name', 'firma', 'e-mail', 'telefon'],
      ['氏名', '会社名', 'メール', '電話番号'],
    ),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    above: fc.subarray([['Spring panel, day 2'], [''], ['Date:', '5 May']]),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    quotes: fc.boolean(),
    newline,
  });
  fc.assert(
    fc.property(saving, ({ guests, headings, order, above, ...options }) => {
      const rows = [
        headings,
        ...guests.map(guest => [...guest, 'a@example.com', '030 5550100']),
      ];
      const text = Papa.unparse(
        [...above, ...rows.map(row => order.map(at => row[at]))],
        options,
      );
      expect(
        readList(text).filter(row => !row.endsWith('[aboveHeadings]')),
      ).toEqual(guests.map(guest => guest.filter(Boolean).join(' / ')));
    }),
    { numRuns: 500 },
  );
});

test('typed names read the same with any list marker', () => {
  const marker = fc.constantFrom(
    '',
    '- ',
    '* ',
    '• ',
    '•\t',
    '・',
    'N. ',
    'N) ',
    '(N) ',
    'N.\t',
  );
  fc.assert(
    fc.property(
      fc.array(name, { minLength: 1 }),
      marker,
      newline,
      (names, mark, end) => {
        const lines = names.map((one, at) => mark.replace('N', at + 1) + one);
        expect(readList(lines.join(end))).toEqual(names);
      },
    ),
    { numRuns: 500 },
  );
});

test('a damaged file is read or refused, and never crashes the reader', () => {
  const files = readdirSync(fixturePath('guest-lists')).map(file =>
    fixtureBytes(`guest-lists/${file}`),
  );
  const byte = fc.oneof(
    fc.nat(255),
    fc.constantFrom(...Buffer.from('",;\t|\n\r -1.@<')),
  );
  const edit = fc.tuple(
    fc.nat(120),
    fc.nat(6),
    fc.array(byte, { maxLength: 3 }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...files),
      fc.array(edit, { maxLength: 4 }),
      (file, edits) => {
        const bytes = [...file];
        for (const [at, cut, added] of edits) bytes.splice(at, cut, ...added);
        try {
          return readList(decode(new Uint8Array(bytes))).every(
            guest => /^\S/.test(guest) && !guest.includes('\ufffd'),
          );
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      },
    ),
    { numRuns: 3000 },
  );
});
