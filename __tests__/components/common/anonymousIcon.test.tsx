import { render, screen } from '@testing-library/react-native';
import { Avatar } from '../../../src/components/common/Avatar';
import { Icon } from '../../../src/components/common/Icon';
import { RowContent } from '../../../src/components/common/RowContent';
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

  const [avatarIcon] = screen.UNSAFE_getAllByType(Icon);
  expect(screen.UNSAFE_getByType(RowContent).props.icon).toBe(
    avatarIcon.props.name,
  );
});
