import { listFocusSuggestions } from '../../src/prayer/focus';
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
