import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ConfirmSheet } from '../../../src/components/common/ConfirmSheet';
import { ApiError } from '../../../src/api/ApiError';
import { pressButton } from '../../support/walkScreens';

async function renderPendingSheet() {
  const onClose = jest.fn();
  let rejectConfirmation!: (error: Error) => void;
  render(
    <ConfirmSheet
      title="Delete this walk?"
      message="It cannot be restored."
      confirmLabel="Delete"
      onConfirm={() =>
        new Promise((_, reject) => (rejectConfirmation = reject))
      }
      onClose={onClose}
    />,
  );
  await pressButton('Delete');
  return { onClose, rejectConfirmation };
}

async function attemptEachDismissal() {
  await pressButton('Cancel');
  await pressButton('Close');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('cannot be dismissed while the action is pending', async () => {
  const { onClose } = await renderPendingSheet();

  await attemptEachDismissal();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  expect(onClose).not.toHaveBeenCalled();
});

test('can be dismissed after the action fails', async () => {
  const { onClose, rejectConfirmation } = await renderPendingSheet();
  await act(async () =>
    rejectConfirmation(
      new ApiError({ code: 'offline', message: 'Network Error' }),
    ),
  );

  await attemptEachDismissal();

  expect(onClose).toHaveBeenCalledTimes(3);
});
