import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import ThreadScreen from '../../mobile/components/chat/ThreadScreen';
import { ServerError } from '../../mobile/lib/errors';
import { watchDocument, watchDocuments } from '../../mobile/lib/firestore';
import { callServer } from '../../mobile/lib/server';
import { useChatStore } from '../../mobile/store/chatStore';
import { mockListListeners } from './support/listeners';
import { pressButton } from './support/pressButton';
import { renderWithProviders, signInAs } from './support/render';

jest.mock('../../mobile/lib/alerts', () => jest.requireActual('../../mobile/lib/alerts.web'));
jest.mock('../../mobile/lib/firestore');
jest.mock('../../mobile/lib/server', () => ({ callServer: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-router', () => ({ router: {}, useIsFocused: () => true }));

const THREAD = {
  id: 'thread',
  shopperId: 'asha',
  sellerId: 'baraka',
  storeName: 'Pwani Beauty',
  messageCount: 0,
  blockedBy: [],
};

let publishDocuments;

async function renderThread(fields) {
  watchDocument.mockImplementation((_collection, _id, onData) => {
    Promise.resolve().then(() => onData({ ...THREAD, ...fields }));
    return jest.fn();
  });
  renderWithProviders(<ThreadScreen threadId="thread" />);
  await screen.findByText('Write to Pwani Beauty');
}

const getComposer = () => screen.getByLabelText('Write a message');

/** Sends a message whose call times out, and returns the input of that call. */
async function sendFailingMessage() {
  callServer.mockRejectedValueOnce(new ServerError({ reason: 'timeout' }));
  fireEvent.changeText(getComposer(), 'Bei gani?');
  await pressButton('Send');
  return callServer.mock.lastCall[1];
}

beforeEach(() => {
  jest.useFakeTimers();
  callServer.mockReset().mockResolvedValue({ sequence: 1 });
  publishDocuments = mockListListeners(watchDocuments);
  useChatStore.setState(useChatStore.getInitialState());
  signInAs();
});

test('a failed message is retried with the same id', async () => {
  await renderThread();
  const firstInput = await sendFailingMessage();
  await pressButton('Try again');
  expect(callServer.mock.calls.map(([, input]) => input)).toEqual([firstInput, firstInput]);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a message whose response was lost is shown once, as sent', async () => {
  await renderThread();
  const { messageId, text } = await sendFailingMessage();
  const storedMessage = { id: messageId, senderId: 'asha', text, sequence: 1, createdAt: 1 };
  await act(async () => publishDocuments('threads/thread/messages', [storedMessage]));
  expect(screen.getAllByText(text)).toHaveLength(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('a send that a restart interrupted is offered for retry', async () => {
  const message = { id: 'first', threadId: 'thread', senderId: 'asha', text: 'Hodi', createdAt: 1 };
  await renderThread();
  await act(async () => {
    useChatStore.setState({ outbox: [{ ...message, status: 'sending' }] });
    await useChatStore.persist.rehydrate();
  });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('sending is disabled offline', async () => {
  await renderThread();
  fireEvent.changeText(getComposer(), 'Bei gani?');
  await act(async () => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a draft is restored when the thread is opened again', async () => {
  await renderThread();
  fireEvent.changeText(getComposer(), 'Bei gani?');
  screen.unmount();
  await renderThread();
  expect(getComposer()).toHaveDisplayValue('Bei gani?');
});

test('the blocked side can neither write nor unblock', async () => {
  await renderThread({ blockedBy: ['baraka'] });
  expect(screen.getByText("You can't send messages in this chat.")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send|Unblock/ })).toBeNull();
});
