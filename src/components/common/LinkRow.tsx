import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

interface LinkRowProps extends RowProps {
  onPress(): void;
}

export function LinkRow({ onPress, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <Touchable accessibilityLabel={getRowLabel(rowProps)} onPress={onPress}>
      <RowContent
        {...rowProps}
        trailing={<Icon name="chevron-right" color="textMuted" />}
      />
    </Touchable>
  );
}
