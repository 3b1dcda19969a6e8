import { addPrayersSchema } from '../../../src/prayer/list/prayerFormSchemas';
import { splitPrayerLines } from '../../../src/prayer/list/prayerText';

function findErrorMessage(text: string) {
  return addPrayersSchema.safeParse({ text }).error?.issues[0].message;
}

test.each([
  ['Windows line ends', 'Mam\r\nSeán’s exams\r\n'],
  ['carriage returns', 'Mam\rSeán’s exams'],
  ['Unicode line separators', 'Mam\u2028Seán’s exams'],
  ['blank lines and stray spaces', '\n  Mam \n \t\nSeán’s \u00a0exams'],
  [
    'a byte-order mark and invisible marks',
    '\ufeffMam\n\u200b\n\u200eSeán’s exams\0',
  ],
  ['dashes and a rule', '- Mam\n-----\n–Seán’s exams'],
  ['bullets and an empty item', '• Mam\n* Seán’s exams\n*'],
  ['the bullets of Word', '\uf0b7\tMam\n·\tSeán’s exams'],
  ['numbers', '1.\tMam\n(2) Seán’s exams\n3.'],
  ['checkboxes', '- [ ] Mam\n☐ Seán’s exams'],
  ['spreadsheet columns', 'Mam\t\nSeán’s\texams'],
])('splits a list with %s', (_name, text) => {
  expect(splitPrayerLines(text)).toEqual(['Mam', 'Seán’s exams']);
});

test.each(['12 Main Street', '3.30 appointment', '*Urgent* Mam', '👨‍👩‍👧', 'Мир'])(
  'keeps %j as typed',
  text => {
    expect(splitPrayerLines(text)).toEqual([text]);
  },
);

test('counts a line in code points', () => {
  expect(findErrorMessage('🙏'.repeat(200))).toBeUndefined();
});

test('quotes the line that is too long', () => {
  expect(findErrorMessage(`Mam\nThe family next door${'.'.repeat(181)}`)).toBe(
    '“The family next door....…” has 201 characters. Please use 200 or fewer.',
  );
});

test('refuses text with nothing but bullets', () => {
  expect(findErrorMessage('•\n-')).toBe('Write a name or an intention first.');
});

test('refuses a megabyte of text', () => {
  expect(findErrorMessage('Mam\n'.repeat(250_000))).toMatch(/too much text/);
});
