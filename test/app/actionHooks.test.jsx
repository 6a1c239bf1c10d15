import { findNameProblem } from '@fyeka/domain/profile';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import TextField from '../../mobile/components/ui/form/TextField';
import { useAction } from '../../mobile/hooks/useAction';
import { useActionForm } from '../../mobile/hooks/useActionForm';
import { ServerError, subscribeToErrors } from '../../mobile/lib/errors';
import { i18n } from '../../mobile/lib/i18n';
import { queryClient } from '../../mobile/lib/queryClient';
import { renderHookWithProviders, renderWithProviders } from './support/render';

describe('useAction', () => {
  test('a double tap performs the action once', async () => {
    const perform = jest.fn().mockResolvedValue('done');
    const { result } = renderHookWithProviders(() => useAction(perform));
    await act(() => Promise.all([result.current.runAsync(), result.current.runAsync()]));
    expect(perform).toHaveBeenCalledTimes(1);
  });

  test('offline it fails without performing the action', async () => {
    const perform = jest.fn();
    const onError = jest.fn();
    onlineManager.setOnline(false);
    const { result } = renderHookWithProviders(() => useAction(perform, { onError }));
    await act(async () => result.current.run());
    expect(onError.mock.calls[0][0].reason).toBe('offline');
    expect(perform).not.toHaveBeenCalled();
  });

  test('it invalidates the queries under the given keys', async () => {
    queryClient.setQueryData(['orders', 'pages'], []);
    const { result } = renderHookWithProviders(() =>
      useAction(jest.fn(), { invalidates: [['orders']] }),
    );
    await act(() => result.current.runAsync());
    expect(queryClient.getQueryState(['orders', 'pages']).isInvalidated).toBe(true);
  });
});

describe('useActionForm', () => {
  function NameForm({ perform }) {
    const form = useActionForm({
      defaultValues: { name: '' },
      check: ({ name }) => findNameProblem(name),
      action: useAction(perform),
    });
    return (
      <TextField control={form.control} name="name" label="Name" onSubmitEditing={form.submit} />
    );
  }

  async function submitName(name) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));
    await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  }

  test('a domain problem is shown under its field and nothing is sent', async () => {
    const perform = jest.fn();
    renderWithProviders(<NameForm perform={perform} />);
    await submitName(' ');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(perform).not.toHaveBeenCalled();
  });

  test('a corrected form is submitted', async () => {
    const perform = jest.fn();
    renderWithProviders(<NameForm perform={perform} />);
    await submitName('');
    await submitName('Asha');
    await waitFor(() => expect(perform).toHaveBeenCalledWith({ name: 'Asha' }));
  });

  test("a refusal is shown under its field in the user's language", async () => {
    i18n.changeLanguage('sw');
    const refusal = new ServerError({ reason: 'tooLong', field: 'name', maxLength: 3 });
    renderWithProviders(<NameForm perform={jest.fn().mockRejectedValue(refusal)} />);
    await submitName('Asha');
    expect(await screen.findByText('Tumia herufi zisizozidi 3.')).toBeOnTheScreen();
  });

  test('a refusal on a field that the form lacks is reported', async () => {
    const refusal = new ServerError({ reason: 'invalidInput', field: 'orderId' });
    const onError = jest.fn();
    const unsubscribe = subscribeToErrors(onError);
    renderWithProviders(<NameForm perform={jest.fn().mockRejectedValue(refusal)} />);
    await submitName('Asha');
    await waitFor(() => expect(onError).toHaveBeenCalledWith(refusal));
    unsubscribe();
  });
});
