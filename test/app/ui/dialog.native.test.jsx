import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { confirmAction, resolveDialog } from '../../../mobile/components/ui/confirmAction';
import DialogHost from '../../../mobile/components/ui/DialogHost';
import Sheet from '../../../mobile/components/ui/Sheet';
import '../../../mobile/lib/i18n';

const TITLE = 'Delete this address?';
const BACK_EVENT = Platform.select({ android: 'requestClose', ios: 'accessibilityEscape' });

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

function renderHost(sheet) {
  return renderAsync(
    <>
      <DialogHost />
      {sheet}
    </>,
  );
}

async function openDialog() {
  const onResult = jest.fn();
  await act(async () => {
    confirmAction({ title: TITLE, confirmLabel: 'Delete' }).then(onResult);
  });
  return onResult;
}

afterEach(() => act(async () => resolveDialog(false)));

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (name, expected) => {
  await renderHost();
  const onResult = await openDialog();

  await pressButton(name);

  expect(onResult).toHaveBeenCalledWith(expected);
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('the system back action resolves to false', async () => {
  await renderHost();
  const onResult = await openDialog();
  await fireEventAsync(screen.getByText(TITLE), BACK_EVENT);
  expect(onResult).toHaveBeenCalledWith(false);
});

test('a second dialog resolves the first to false', async () => {
  await renderHost();
  const onFirstResult = await openDialog();
  await openDialog();
  expect(onFirstResult).toHaveBeenCalledWith(false);
});

test('a dialog above a Sheet stacks native modals only on Android', async () => {
  await renderHost(<Sheet visible title="Address" />);
  await openDialog();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.select({ android: 2, ios: 0 }));
});

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('"%s" closes a dirty Sheet %i times', async (name, expectedCount) => {
  const onClose = jest.fn();
  await renderHost(<Sheet visible isDirty title="Address" onClose={onClose} />);

  // Not awaited: the handler's promise stays pending until the dialog is answered.
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await pressButton(name);

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});
