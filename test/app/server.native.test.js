import { getErrorMessage } from '../../mobile/lib/errors';
import { setRuntime } from '../../mobile/lib/runtime';
import { callServer } from '../../mobile/lib/server';

const fetchMock = jest.fn();

const createResponse = (status, body) => ({ status, json: async () => body });
const BUSY_RESPONSE = createResponse(503, {
  error: { status: 'UNAVAILABLE', details: { reason: 'busy' } },
});

function listSentInputs() {
  return fetchMock.mock.calls.map(([, request]) => JSON.parse(request.body).data);
}

/** Resolves to the call's result or its error, skipping the retry delays. */
async function settleCall(input) {
  const outcome = callServer('placeOrder', input).catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  return outcome;
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
  setRuntime({
    firebaseConfig: { apiKey: 'key', projectId: 'demo-fyeka' },
    functionsUrl: 'http://127.0.0.1/functions',
    services: {},
  });
});

beforeEach(() => fetchMock.mockReset());

test('undefined fields are omitted and null fields are sent', async () => {
  fetchMock.mockResolvedValue(createResponse(200, { result: null }));
  await settleCall({ voucherCode: undefined, lines: [{ slashId: undefined, variantId: null }] });
  expect(listSentInputs()).toStrictEqual([{ lines: [{ variantId: null }] }]);
});

test('an unavailable call is retried with the same input', async () => {
  fetchMock
    .mockResolvedValueOnce(BUSY_RESPONSE)
    .mockResolvedValueOnce(createResponse(200, { result: { orderId: 'order-1' } }));
  expect(await settleCall({ requestId: 'request-1' })).toEqual({ orderId: 'order-1' });
  expect(listSentInputs()).toEqual([{ requestId: 'request-1' }, { requestId: 'request-1' }]);
});

test('a call that stays unavailable fails after four attempts', async () => {
  fetchMock.mockResolvedValue(BUSY_RESPONSE);
  expect((await settleCall()).reason).toBe('busy');
  expect(fetchMock).toHaveBeenCalledTimes(4);
});

test('a refusal keeps its field and is worded with its values', async () => {
  const details = { reason: 'tooLong', field: 'name', maxLength: 60 };
  fetchMock.mockResolvedValue(
    createResponse(400, { error: { status: 'INVALID_ARGUMENT', details } }),
  );
  const error = await settleCall();
  expect(error.field).toBe('name');
  expect(getErrorMessage(error)).toBe('Use at most 60 characters.');
});

test('a lost connection fails as offline and is not retried', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  expect((await settleCall()).reason).toBe('offline');
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('a server crash is not reported as offline', async () => {
  fetchMock.mockResolvedValue(createResponse(500, { error: { status: 'INTERNAL' } }));
  expect((await settleCall()).reason).toBe('unknown');
});
