import {
  formatFocusHeading,
  listFocusSuggestions,
} from '../../src/prayer/focus';
import { buildSavedWalk } from '../support/walkBuilders';

test('suggests three recent focuses, then the themes, each once', () => {
  const walks = ['Seán', null, 'sean', 'my street', 'The quays', 'Aoife'].map(
    focus => buildSavedWalk({ focus }),
  );

  expect(listFocusSuggestions(walks).slice(0, 4)).toEqual([
    'Seán',
    'my street',
    'The quays',
    'Schools',
  ]);
});

test.each([
  ['The university', 'Praying for the university'],
  ['Theresa', 'Praying for Theresa'],
  ['Thanksgiving', 'Giving thanks'],
  [null, 'As you walk'],
])('formats the heading for the focus %j', (focus, expectedHeading) => {
  expect(formatFocusHeading(focus)).toBe(expectedHeading);
});
