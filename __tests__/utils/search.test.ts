import { createSearchFilter } from '../../src/utils/search';

const searchItems = createSearchFilter(({ text }: { text: string }) => text);

test.each([
  ['obrien', 'O’Brien'],
  ["o'brien", 'O Brien'],
  ['o brien', 'O´Brien'],
  ['st patricks', 'St. Patrick’s'],
  ['st.patricks', 'St Patrick’s'],
  ['lukasz', 'Łukasz'],
  ['ŁUKASZ', 'Lukasz'],
  ['soren strasse', 'Søren Straße'],
  ['sean.', 'Seán'],
  ['Sea\u0301n\u200b', 'Seán'],
  ['annemarie', 'Anne-Marie'],
  ['carrick\u00a0on shannon', 'Carrick-on-Shannon'],
  ['field', 'Spring\ufb01eld'],
  ['олена', 'Олена'],
  ['🙏', 'Thanks 🙏'],
])('%j finds %j', (query, text) => {
  expect(searchItems([{ text }, { text: 'Kells' }], query)).toEqual([{ text }]);
});

test('does not match across a space', () => {
  expect(searchItems([{ text: 'These angels' }], 'sean')).toEqual([]);
});
