import { LIMITS } from '../../src/constants/limits';
import { decode } from '../../src/formats/guestList/decode';
import { fixtureBytes } from '../support/fixtures';
import { readList } from './readList';

const readFile = name => readList(decode(fixtureBytes(`guest-lists/${name}`)));

const NAMES = ['Ana Silva', 'Ben Okoro'];
const WITH_FIRMS = ['Ana Silva / Acme', 'Ben Okoro / Borealis'];

const each = cases =>
  test.each(Object.entries(cases))('%s', (_, [text, guests]) =>
    expect(readList(text)).toEqual(guests),
  );

test.each([
  ['one-per-line.txt', ['Ana Silva', 'Ben Okoro, Jr.', 'Cho Min']],
  ['pasted-cells.txt', [...WITH_FIRMS, 'Cho Min']],
  [
    'german-excel.csv',
    ['Herr / Jörg Weiß / Köhler; Söhne AG', 'Frau Dr. / Änne Voß'],
  ],
  ['title-above-header.csv', ['Ana Silva / Acme', 'Okoro, Ben / Borealis']],
  ['japanese.csv', ['髙橋 花子 / 山田商事', '𠮷田 一郎様']],
  ['contact-columns.txt', NAMES],
  ['german-surname-first.csv', ['Frau Dr. / Änne Voß', 'Herr / Jörg Weiß']],
  ['japanese-two-columns.csv', ['山田 太郎']],
])('%s', (name, guests) => expect(readFile(name)).toEqual(guests));

test.each([
  [
    'Windows-1252',
    fixtureBytes('guest-lists/windows-1252.csv'),
    "This file isn't UTF-8. Save it as CSV UTF-8, or paste the cells.",
  ],
  ['UTF-16 with no mark', Buffer.from('Ana Silva', 'utf16le'), "isn't UTF-8"],
  ['a workbook', Buffer.from('PK\x03\x04\x14\0'), 'paste the cells'],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbook'],
  ['rich text', Buffer.from('{\\rtf1\\ansi Ana}'), "isn't a plain list"],
  ['a contact card', Buffer.from('BEGIN:VCARD\nFN:Ana'), "isn't a plain list"],
  [
    'a picture',
    fixtureBytes('logos/ring-transparent.png'),
    "isn't a plain list",
  ],
])('refuses %s with the cause', (_, bytes, message) =>
  expect(() => decode(new Uint8Array(bytes))).toThrow(message),
);

test.each([
  'Ana Silva\rBen Okoro\r',
  'Ana Silva\u2028Ben Okoro',
  '\tAna Silva\nBen Okoro\t\n\u200b\n',
  'Ana Silva,\nBen Okoro',
  '```csv\nAna\xa0Silva\nBen Okoro\n```',
  '"Ana Silva"\n"Ben Okoro"',
  '1. Ana Silva\n2. Ben Okoro',
  '9) Ana Silva\n10) Ben Okoro',
  '1 Ana Silva\n2 Ben Okoro',
  '1 - Ana Silva\n2 - Ben Okoro',
  '1.\tAna Silva\n2.\tBen Okoro',
  'a) Ana Silva\nb) Ben Okoro',
  'a)\tAna Silva\nb)\tBen Okoro',
  '①Ana Silva\n②Ben Okoro',
  '- Ana Silva\n-Ben Okoro',
  '- [x] Ana Silva\n- [ ] Ben Okoro',
  '•\tAna Silva\n•\tBen Okoro',
  'o\tAna Silva\no\tBen Okoro',
  'Names:\n1.\tAna Silva\n2.\tBen Okoro',
  'NAME\n-----\nAna Silva\nNAME\nBen Okoro',
  'Ana\tSilva\nBen\tOkoro',
  'Ana Silva <ana@example.com>; Ben Okoro <ben@example.com>',
  '"Ana Silva" <ana@example.com>, "Ben Okoro" <ben@example.com>',
  'Ana Silva (ana@example.com)\nBen Okoro +1 202 555 0101',
  'ana@example.com,Ana Silva\nben@example.com,Ben Okoro',
  'Ana Silva\t12 High Street\tyes\nBen Okoro\tHauptstraße 5\tno',
  'Ana Silva;17;2027-03-04\nBen Okoro;4;2027-03-05',
  'Name,Dietary needs\nAna Silva,Coeliac\nBen Okoro,Vegan',
  'Name,Company\nAna Silva,ana@example.com\nBen Okoro,ben@example.com',
  'Surname,Name\nSilva,Ana\nOkoro,Ben',
  'last_name,first_name\nSilva,Ana\nOkoro,Ben',
  'Last,First\nSilva,Ana\nOkoro,Ben',
  'Last name, First name\nSilva, Ana\nOkoro, Ben',
  'First name,Full name\nAna,Ana Silva\nBen,Ben Okoro',
  'First name,Full name\nAnnie,Ana Silva\nBenjamin,Ben Okoro',
  'Event name,Attendee name (required)\nSpring Panel,Ana Silva\nSpring Panel,Ben Okoro',
  'Timestamp,What is your name?\n1/5/2027 9:30,Ana Silva\n1/5/2027 9:41,Ben Okoro',
  'Name:,,Spring panel\nEmail,Name,Table\n,Ana Silva,1\n,Ben Okoro,2',
  '姓,名\nSilva,Ana\nOkoro,Ben',
])('finds two plain names in %j', text =>
  expect(readList(text)).toEqual(NAMES),
);

test.each([
  'Ana Silva,Acme\nBen Okoro,Borealis',
  'Ana Silva, Acme\nBen Okoro, Borealis',
  'Names:\nAna Silva, Acme\nBen Okoro, Borealis',
  'Ana Silva; Acme\nBen Okoro; Borealis',
  'Ana Silva - Acme\nBen Okoro – Borealis',
  'Ana Silva，Acme\nBen Okoro，Borealis',
  '1. Ana Silva, Acme\n2. Ben Okoro, Borealis',
  'Acme\tAna Silva\nBorealis\tBen Okoro',
  'Ana\tSilva\tAcme\nBen\tOkoro\tBorealis',
  '\t\tAna Silva\t\tAcme\n\t\tBen Okoro\t\tBorealis',
  '"sep=|"\nAna Silva|Acme\nBen Okoro|Borealis',
  '| Name | Company |\n|:--|--:|\n| Ana Silva | Acme |\n| Ben Okoro | Borealis |',
  'Name        Company\nAna Silva   Acme\nBen Okoro   Borealis',
  '"Name", "Company"\n"Ana Silva", "Acme"\n"",""\n"Ben Okoro", "Borealis"',
  '"Full\r\nname",Company,Notes\r\n"Ana\nSilva",Acme,"Late,\n\n- maybe\n"\r\nBen Okoro,Borealis,',
  'Guest,Organisation\nAna Silva,Acme,VIP\nBen Okoro,Borealis',
  'Name / 氏名,Company / 会社名\nAna Silva,Acme\nBen Okoro,Borealis',
  'Nr.;Teilnehmer;Firma;PLZ\n1;Ana Silva;Acme;10115\n2;Ben Okoro;Borealis;80331',
])('finds two names with their firms in %j', text =>
  expect(readList(text)).toEqual(WITH_FIRMS),
);

describe('names stay as given', () =>
  each({
    'last name first': [
      'Silva, Ana\nOkoro, Ben\nvan der Berg, Jan',
      ['Silva, Ana', 'Okoro, Ben', 'van der Berg, Jan'],
    ],
    suffixes: [
      'Ana Silva, PhD\nBen Okoro,\xa0Jr.',
      ['Ana Silva, PhD', 'Ben Okoro, Jr.'],
    ],
    'suffixes among typed commas': [
      'Ana Silva, Acme, Inc.\nBen Okoro, Jr., Borealis',
      ['Ana Silva / Acme, Inc.', 'Ben Okoro, Jr. / Borealis'],
    ],
    'an unquoted comma': [
      'Name,Company\nAna Silva,Acme\nOkoro, Ben,Borealis',
      ['Ana Silva / Acme', 'Okoro, Ben / Borealis'],
    ],
    'one forgotten space': [
      'Silva, Ana\nOkoro,Ben\nMin, Cho',
      ['Silva, Ana', 'Okoro,Ben', 'Min, Cho'],
    ],
    'commas in pasted cells': [
      'Silva, Ana\tAcme\nOkoro, Ben\t\nMin, Cho\t',
      ['Silva, Ana / Acme', 'Okoro, Ben', 'Min, Cho'],
    ],
    'nicknames in quotation marks': [
      '"Bud" Spencer\nAna "Nita" Silva\n"Ben ""B"" Okoro"',
      ['"Bud" Spencer', 'Ana "Nita" Silva', 'Ben "B" Okoro'],
    ],
    'names that start like list markers': [
      '50 Cent\n1. FC Köln\nA. Silva\nB. Okoro',
      ['50 Cent', '1. FC Köln', 'A. Silva', 'B. Okoro'],
    ],
    'case, accents and look-alike kanji': [
      'mcDONALD\nZoe\u0308\n\ufa19田\u3000花子',
      ['mcDONALD', 'Zoe\u0308', '\ufa19田\u3000花子'],
    ],
    'code and formulas': [
      '<b>Ana</b>\n=SUM(A1)\nNull\n__proto__',
      ['<b>Ana</b>', '=SUM(A1)', 'Null', '__proto__'],
    ],
    'surnames that are also headings': [
      'Chris\tGuest\nJames\tLast\nKaname\tTitle',
      ['Chris Guest', 'James Last', 'Kaname Title'],
    ],
    'one-word names that are also headings': [
      'Ana\nGast\nFirst\nBen',
      ['Ana', 'Gast', 'First', 'Ben'],
    ],
    'a guest named by two headings': [
      'Ana\tSilva\nJob\tLast\nBen\tOkoro',
      ['Ana Silva', 'Job Last', 'Ben Okoro'],
    ],
    'names on one line': [
      'Ana Silva, Ben Okoro, Jr., Cho Min',
      ['Ana Silva', 'Ben Okoro, Jr.', 'Cho Min'],
    ],
  }));

describe('columns', () =>
  each({
    'courtesy titles under "Title"': [
      'Title,Name\nMs,Ana Silva\nDr.,Ben Okoro',
      ['Ms / Ana Silva', 'Dr. / Ben Okoro'],
    ],
    'job titles under "Title"': [
      'Name,Title\nAna Silva,CEO\nBen Okoro,Professor of Law',
      ['Ana Silva / CEO', 'Ben Okoro / Professor of Law'],
    ],
    'a job and a company': [
      'Company,Name,Title\nAcme,Ana Silva,CEO\nBorealis,Ben Okoro,n/a',
      ['Ana Silva / CEO · Acme', 'Ben Okoro / Borealis'],
    ],
    'titles with no heading': [
      'Frau\tDr.\tÄnne\tVoß\nHerr\t\tJörg\tWeiß',
      ['Frau Dr. / Änne Voß', 'Herr / Jörg Weiß'],
    ],
    'middle names and suffixes': [
      'First name,Middle name,Last name,Suffix\nAna,Maria,Silva,\nBen,,Okoro,Jr.\nCher,,,',
      ['Ana Maria Silva', 'Ben Okoro Jr.', 'Cher'],
    ],
    'Japanese readings and posts': [
      '氏名（カナ）,氏　名,役職,会社名\nヤマダ タロウ,山田 太郎,部長,山田商事',
      ['山田 太郎 / 山田商事 · 部長'],
    ],
    'Japanese halves with no heading': [
      '山田\t太郎\n佐藤\t花子',
      ['山田 太郎', '佐藤 花子'],
    ],
    'Japanese names and firms with no heading': [
      '山田太郎\t山田商事\n佐藤花子\t佐藤電機',
      ['山田太郎 / 山田商事', '佐藤花子 / 佐藤電機'],
    ],
    'one row of cells': ['Ana\tSilva\tAcme', ['Ana Silva / Acme']],
    flights: [
      'Passenger,Flight,Phone\nAna Silva,LH 441,2025550100',
      ['Ana Silva / LH 441'],
    ],
    'companies alone': [
      'Company,Table\nAcme,1\nBorealis,2',
      ['Acme', 'Borealis'],
    ],
  }));

describe('a row that may not be a guest is kept, with the reason', () =>
  each({
    'a title in the name column': [
      'Spring panel\nName,Company\nAna Silva,Acme',
      ['Spring panel [aboveHeadings]', 'Ana Silva / Acme'],
    ],
    'a heading sorted into the list': [
      'Ana Silva\nName\nZoë Wu',
      ['Ana Silva [aboveHeadings]', 'Zoë Wu'],
    ],
    'a heading that is also a surname': [
      'Guest\nAna Silva',
      ['Guest [heading]', 'Ana Silva'],
    ],
    'headings in another language': [
      'Nom;Société;Courriel\nAna Silva;Acme;ana@example.com',
      ['Nom / Société [heading]', 'Ana Silva / Acme'],
    ],
    'groups, comments and totals': [
      'Table 1:\nAna Silva\n# late\nBen Okoro\nTotal: 2',
      [
        'Table 1: [heading]',
        'Ana Silva',
        '# late [heading]',
        'Ben Okoro',
        'Total: 2 [heading]',
      ],
    ],
    'a title over a list with no headings': [
      'Guest list 2027\nAna Silva\tAcme',
      ['Guest list 2027 [heading]', 'Ana Silva / Acme'],
    ],
    'an empty name': [
      'Name,Company\n,Acme\nBen Okoro,Borealis',
      ['Acme [noName]', 'Ben Okoro / Borealis'],
    ],
    'an address in place of a name': [
      'Ana Silva\nben@example.com\nCho Min',
      ['Ana Silva', 'ben@example.com [notAName]', 'Cho Min'],
    ],
    'an open quotation mark': [
      'Name,Company\n"Ana Silva,Acme\nBen Okoro,Borealis',
      ['"Ana Silva / Acme [openQuote]', 'Ben Okoro / Borealis'],
    ],
  }));

test('the separator can be overruled', () => {
  expect(readList('García Márquez, Gabriel', 'none')).toEqual([
    'García Márquez, Gabriel',
  ]);
  expect(readList('Cher, Acme Ltd', 'comma')).toEqual(['Cher / Acme Ltd']);
});

describe('limits', () => {
  const rows = count =>
    Array.from({ length: count }, () => 'Ana Silva,Acme\n,\n').join('');

  test('2,000 rows, not counting headings and empty rows', () => {
    for (const top of ['', 'Name,Company\n']) {
      expect(readList(top + rows(2000))).toHaveLength(2000);
      expect(() => readList(top + rows(2001))).toThrow('2,000 rows');
    }
    expect(() => readList(rows(100_000))).toThrow('2,000 rows');
  });

  test('5 MB, counted in bytes', () => {
    const start = 'Name,Notes\nÄnne Voß,';
    const full = start.padEnd(LIMITS.guestListBytes - 2, 'x');
    expect(readList(full)).toEqual(['Änne Voß']);
    expect(() => readList(`${full}x`)).toThrow('5 MB');
  });

  test('500 characters in a name', () => {
    const longest = '𠮷'.repeat(500);
    expect(readList(`${longest}\n${longest}田`)).toEqual([
      longest,
      `${longest}田 [tooLong]`,
    ]);
  });
});
