import assert from 'node:assert/strict';

/** Asserts that `actual` has the values in `expectedFields`, ignoring its other fields. */
export function assertFields(actual, expectedFields) {
  const actualFields = Object.keys(expectedFields).map((field) => [field, actual?.[field]]);
  assert.deepEqual(Object.fromEntries(actualFields), expectedFields);
}

/** Asserts that `call` is refused with `reason` and with the values in `expectedValues`. */
export function assertRefused(call, reason, expectedValues = {}) {
  return assert.rejects(call, (error) => {
    if (!error.details?.reason) throw error;
    assertFields(error.details, { reason, ...expectedValues });
    return true;
  });
}

/** Awaits concurrent `calls`, and counts them by outcome: 'ok' or the refusal reason. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(calls)) {
    if (error && !error.details?.reason) throw error;
    const outcome = status === 'fulfilled' ? 'ok' : error.details.reason;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
