import { createTextSchema } from '../../src/utils/createTextSchema';

test.each([
  [' 🙏🙏 ', true],
  ['🙏🙏🙏', false],
])('with a limit of 2 code points, %j has validity %s', (text, expected) => {
  expect(createTextSchema(2).safeParse(text).success).toBe(expected);
});
