import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

interface RadioRowProps extends RowProps {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({
  isSelected,
  onPress,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={getRowLabel(rowProps)}
      onPress={onPress}
    >
      <RowContent
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}
