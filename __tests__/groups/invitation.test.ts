import decodeQrCode from 'jsqr';
import { createQrPath } from '../../src/groups/createQrPath';
import { parseJoinCode } from '../../src/groups/joinCode';

test.each([
  'K7M4Q2XP',
  ' k7m4-q2xp\n',
  'k7m4 – q2xp',
  'turas://join/K7M4Q2XP',
  'Join “Lent” on Turas.\nhttps://turas.test/join/K7M4Q2XP?from=mail\nGroup code: K7M4-Q2XP',
])('reads the code in %j', text => {
  expect(parseJoinCode(text)).toBe('K7M4Q2XP');
});

test.each([
  '',
  'K7M4Q2X',
  'K7M4Q2XPP',
  '../../me',
  'turas://join/',
  'turas://join/K7M4Q2XPP',
])('finds no code in %j', text => {
  expect(parseJoinCode(text)).toBeNull();
});

test('a scanner reads the link from the QR path', () => {
  const url = 'https://turas.test/join/K7M4Q2XP';
  const pixelsPerModule = 4;
  const { path, size } = createQrPath(url);
  const width = size * pixelsPerModule;
  const pixels = new Uint8ClampedArray(4 * width * width).fill(255);
  for (const [, column, row] of path.matchAll(/M(\d+) (\d+)/g)) {
    for (let line = 0; line < pixelsPerModule; line++) {
      const start =
        (Number(row) * pixelsPerModule + line) * width +
        Number(column) * pixelsPerModule;
      pixels.fill(0, 4 * start, 4 * (start + pixelsPerModule));
    }
  }

  expect(decodeQrCode(pixels, width, width)?.data).toBe(url);
});
