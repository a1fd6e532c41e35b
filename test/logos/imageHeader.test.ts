import fc from 'fast-check';
import { imageSizeOf, imageTypeOf } from '../../src/formats/image';
import { fixtureBytes } from '../support/fixtures';

const IMAGES = [
  ['logos/white-on-transparent.png', 'png', 600, 200],
  ['logos/f-palette-interlaced.png', 'png', 200, 400],
  ['logos/f-exif-rotated.jpg', 'jpeg', 400, 200],
  ['images/96x64-progressive.jpeg', 'jpeg', 96, 64],
  ['images/96x64-lossy.webp', 'webp', 96, 64],
  ['images/96x64-lossless.webp', 'webp', 96, 64],
  ['images/96x64-alpha.webp', 'webp', 96, 64],
  ['images/96x64.gif', 'gif', 96, 64],
  ['images/96x64.bmp', 'bmp', 96, 64],
  ['images/96x64.heic', 'heic', 96, 64],
  ['images/96x64.avif', 'avif', 96, 64],
];

test.each(IMAGES)('%s is a %s of %i×%i', (name, type, width, height) => {
  const inLargerBuffer = Uint8Array.of(0, ...fixtureBytes(name)).subarray(1);
  expect(imageTypeOf(inLargerBuffer)).toBe(type);
  expect(imageSizeOf(inLargerBuffer)).toEqual({ width, height });
});

test("a JPEG's size is not its thumbnail's, and padding is skipped", () => {
  const thumbnail = fixtureBytes('images/96x64-progressive.jpeg');
  const length = thumbnail.length + 2;
  const jpeg = Uint8Array.of(
    ...[0xff, 0xd8, 0xff, 0xe1, length >> 8, length, ...thumbnail, 0, 0xff],
    ...fixtureBytes('logos/f-exif-rotated.jpg').subarray(2),
  );
  expect(imageSizeOf(jpeg)).toEqual({ width: 400, height: 200 });
});

test.each([
  [
    '\ufeff\n<?xml version="1.0"?><!-- <b>Drawn</b> --><!DOCTYPE svg><svg/>',
    'svg',
  ],
  ['<svg:svg xmlns:svg="http://www.w3.org/2000/svg"/>', 'svg'],
  ['<!doctype html><html><svg/></html>', null],
  ['Name,Logo\nAna,<svg/>', null],
  ['BMW Group,Ana Silva\nBMW Group,Ben Okoro', null],
  ['\0\0\0\x18ftypmp42', null],
  ['', null],
])('%j is %s', (text, type) => {
  expect(imageTypeOf(new TextEncoder().encode(text))).toBe(type);
});

test('a cut or changed header gives a positive size or none', () => {
  const heads = IMAGES.map(([name]) => fixtureBytes(name).slice(0, 400));
  const changes = fc.array(fc.tuple(fc.nat(400), fc.nat(255)));
  fc.assert(
    fc.property(
      fc.constantFrom(...heads),
      fc.nat(400),
      changes,
      (head, length, changed) => {
        const bytes = head.slice(0, length);
        for (const [at, value] of changed) bytes[at] = value;
        const size = imageSizeOf(bytes);
        return size === null || (size.width >= 1 && size.height >= 1);
      },
    ),
    { numRuns: 2000 },
  );
});
