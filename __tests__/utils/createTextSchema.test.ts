import { createTextSchema } from '../../src/utils/createTextSchema';

test('removes an unpaired surrogate, which would fail the upload', () => {
  expect(createTextSchema(10).parse('Amen 🙏 \ud83d')).toBe('Amen 🙏');
});

test.each([
  [' 🙏🙏 ', true],
  ['🙏🙏🙏', false],
])('with a limit of 2 code points, %j has validity %s', (text, expected) => {
  expect(createTextSchema(2).safeParse(text).success).toBe(expected);
});
