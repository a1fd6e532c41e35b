import fc from 'fast-check';
import { safeFileName } from '../../src/formats/fileName';

test.each([
  ['Dr. Jörg Weiß', 'Dr. Jörg Weiß'],
  ['髙橋 花子', '髙橋 花子'],
  ['../../secrets', 'secrets'],
  ['<b>Tom</b> & (Jerry) \\ Co', 'b Tom b & (Jerry) Co'],
  ['Panel 9:30\n"Room A"', 'Panel 9 30 Room A'],
  ['Ben Okoro, Jr.', 'Ben Okoro, Jr'],
  ['sign\u202Egnp', 'sign gnp'],
  ['Con', 'Con_'],
  ['Connor', 'Connor'],
  [' . / ', 'Hailcard'],
  ['👩‍✈️'.repeat(17), '👩‍✈️'.repeat(16)],
])('%j is saved as %j', (title, name) => {
  expect(safeFileName(title)).toBe(name);
});

test('any title gives one visible path segment that a disk accepts', () => {
  const titles = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(fc.oneof(titles, fc.string()), title => {
      const name = `${safeFileName(title)}.gbns`;
      expect(name).toMatch(/^[^. ][^/\\:*?"<>|]*$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
    }),
  );
});
