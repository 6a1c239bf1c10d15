import { act, waitFor } from '@testing-library/react-native';

import { useLiveDocument } from '../../mobile/hooks/useLiveDocument';
import { usePagedCall } from '../../mobile/hooks/usePagedCall';
import { ServerError } from '../../mobile/lib/errors';
import { watchDocument } from '../../mobile/lib/firestore';
import { renderHookWithProviders } from './support/render';

jest.mock('../../mobile/lib/firestore');

test('usePagedCall flattens pages and lists an item that is on two pages once', async () => {
  const fetchPage = async (cursor) =>
    cursor
      ? { items: [{ id: 'b' }, { id: 'c' }], cursor: null }
      : { items: [{ id: 'a' }, { id: 'b' }], cursor: 'next' };
  const { result } = renderHookWithProviders(() => usePagedCall(['letters'], fetchPage));
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));
  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.data.map(({ id }) => id)).toEqual(['a', 'b', 'c']));
});

describe('useLiveDocument', () => {
  const listeners = new Set();
  let serverState;

  function notifyListener(listener) {
    if (!listeners.has(listener)) return;
    if (serverState instanceof ServerError) {
      listeners.delete(listener);
      listener.onError(serverState);
    } else {
      listener.onData(serverState);
    }
  }

  async function changeServerState(state) {
    serverState = state;
    await act(async () => [...listeners].forEach(notifyListener));
  }

  async function renderLivePayment() {
    const hook = renderHookWithProviders(() => ({ ...useLiveDocument('payments', 'payment-1') }));
    await waitFor(() => expect(hook.result.current.data).toEqual({ status: 'pending' }));
    return hook;
  }

  beforeEach(() => {
    serverState = { status: 'pending' };
    watchDocument.mockImplementation((_collection, _id, onData, onError) => {
      const listener = { onData, onError };
      listeners.add(listener);
      setTimeout(() => notifyListener(listener));
      return () => listeners.delete(listener);
    });
  });

  test('it follows changes to the document', async () => {
    const { result } = await renderLivePayment();
    await changeServerState({ status: 'paid' });
    await waitFor(() => expect(result.current.data).toEqual({ status: 'paid' }));
  });

  test('a denied document fails once and is not requested again', async () => {
    serverState = new ServerError({ reason: 'forbidden' });
    const { result } = renderHookWithProviders(() => ({ ...useLiveDocument('payments', 'other') }));
    await waitFor(() => expect(listeners.size).toBe(0));
    expect(result.current).toMatchObject({ error: serverState, isFetching: false });
  });

  test('it leaves no listener after unmounting', async () => {
    const { unmount } = await renderLivePayment();
    unmount();
    expect(listeners.size).toBe(0);
  });

  test('it listens again after a failure is retried', async () => {
    const { result } = await renderLivePayment();
    await changeServerState(new ServerError({ reason: 'forbidden' }));
    await waitFor(() => expect(result.current.error?.reason).toBe('forbidden'));

    await changeServerState({ status: 'pending' });
    await act(() => result.current.refetch());
    await waitFor(() => expect(listeners.size).toBe(1));
  });
});
