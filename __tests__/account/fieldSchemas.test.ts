import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  mailedCodeSchema,
} from '../../src/account/fieldSchemas';

test('collapses the spaces in a display name', () => {
  expect(displayNameSchema.parse('  Lagan   Pilgrim ')).toBe('Lagan Pilgrim');
});

test('counts a display name in code points', () => {
  expect(displayNameSchema.safeParse('🙏'.repeat(30)).success).toBe(true);
});

test.each(['A', ' A ', 'a'.repeat(31), ' anonymous  WALKER '])(
  'rejects the display name %j',
  name => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  },
);

test.each(['', 'walker', 'walker@turas', 'walker @turas.test'])(
  'rejects the email %j',
  email => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a password of %d characters has validity %s', (length, expected) => {
  expect(newPasswordSchema.safeParse('a'.repeat(length)).success).toBe(
    expected,
  );
});

test('accepts a code typed with spaces', () => {
  expect(mailedCodeSchema.parse(' 123 456 ')).toBe('123456');
});
