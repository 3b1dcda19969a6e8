import { addDays } from 'date-fns/addDays';
import {
  getDailyPrompt,
  getPrompt,
  listGeneralPrompts,
  listThemePrompts,
} from '../../src/prayer/prompts';
import {
  findTheme,
  getThemeName,
  PRAYER_THEMES,
} from '../../src/prayer/themes';
import { formatLocalDate } from '../../src/utils/format';

const MAX_PROMPT_LENGTH = 70;
const allPrompts = [
  ...PRAYER_THEMES.flatMap(listThemePrompts),
  ...listGeneralPrompts(),
];

test('keeps every prompt short enough for the largest size on Active walk', () => {
  expect(
    allPrompts.filter(({ text }) => text.length > MAX_PROMPT_LENGTH),
  ).toEqual([]);
});

test('gives every prompt a book, chapter and verse', () => {
  const pattern = /^([12] )?[A-Z][a-z]+ \d+:\d+(–\d+)?$/;

  expect(
    allPrompts.filter(({ reference }) => !pattern.test(reference)),
  ).toEqual([]);
});

test('shows 100 different prompts on 100 consecutive days', () => {
  const texts = Array.from(
    { length: 100 },
    (_, dayIndex) =>
      getDailyPrompt(formatLocalDate(addDays(new Date(2027, 0, 9), dayIndex)))
        .text,
  );

  expect(new Set(texts).size).toBe(100);
});

test.each(PRAYER_THEMES)('finds the theme %s by its name', theme => {
  expect(findTheme(getThemeName(theme))).toBe(theme);
});

test('stays in the theme that a typed focus names', () => {
  const prompts = Array.from({ length: 10 }, (_, index) =>
    getPrompt('The SCHOOL on our road', index),
  );

  expect(prompts).toEqual(listThemePrompts('schools'));
});

test.each([
  'For my mother',
  'Aunt Mary, a retired teacher, and her dementia',
  'Mam’s dementia, and the children',
  'My family',
  'The university',
  'Peace at work',
  'Pray for all',
  'Мир',
  '🙏',
])('gives the focus %j prompts that suit any intention', focus => {
  expect(getPrompt(focus, 0)).toEqual(listGeneralPrompts()[0]);
});
