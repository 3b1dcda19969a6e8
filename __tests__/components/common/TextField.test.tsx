import { render, screen } from '@testing-library/react-native';
import { TextField } from '../../../src/components/common/TextField';

test('disables scrolling inside a multiline field', () => {
  render(<TextField multiline label="Note" value="" />);

  expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
});
