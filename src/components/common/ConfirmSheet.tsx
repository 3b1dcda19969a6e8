import type { ReactElement } from 'react';
import { BottomSheet } from './BottomSheet';
import { ConfirmForm, type ConfirmFormProps } from './ConfirmForm';

export function ConfirmSheet({
  title,
  ...formProps
}: ConfirmFormProps & { title: string }): ReactElement {
  return (
    <BottomSheet title={title} onClose={formProps.onClose}>
      <ConfirmForm {...formProps} />
    </BottomSheet>
  );
}
