import { render, screen } from '@testing-library/react-native';
import { Avatar } from '../../../src/components/common/Avatar';
import { Icon } from '../../../src/components/common/Icon';
import { VisibilityRow } from '../../../src/components/profile/VisibilityRow';

test('shows one icon for an anonymous walker and for Public anonymous', () => {
  render(
    <>
      <Avatar name={null} />
      <VisibilityRow
        visibility="public_anonymous"
        selectedVisibility="private"
        onSelect={jest.fn()}
      />
    </>,
  );

  const [avatarIcon, rowIcon] = screen.UNSAFE_getAllByType(Icon);
  expect(rowIcon.props.name).toBe(avatarIcon.props.name);
});
