import { mergeLines } from '@fyeka/domain/cartLines';
import { indexById } from '@fyeka/domain/collections';
import { MAX_LINE_QTY, MAX_ORDER_LINES } from '@fyeka/domain/limits';
import { normalizeCode } from '@fyeka/domain/text';

import { getServerTime } from '../lib/clock';
import { addSignOutListener, useAccountStore } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

const EMPTY_CART = { lines: [], unsyncedChanges: {}, voucherCode: null };

/**
 * `unsyncedChanges` maps the id of each line that the server has yet to acknowledge to
 * `{ isGuestChange }`. An id there that has no line is a removal. See cartSync.js.
 */
export const useCartStore = createPersistedStore('cart', EMPTY_CART);

addSignOutListener(() => useCartStore.setState(EMPTY_CART));

/** Replaces the cart with `nextLines`, dropping those without units, and records what changed. */
function commitLines(nextLines) {
  const state = useCartStore.getState();
  const previousLines = indexById(state.lines);
  const isGuestChange = useAccountStore.getState().uid === null;
  const unsyncedChanges = { ...state.unsyncedChanges };
  for (const { id, qty } of nextLines) {
    // A guest's removal must not delete the same line from the account's saved cart.
    if (isGuestChange && qty <= 0) delete unsyncedChanges[id];
    else if (qty !== previousLines[id]?.qty) unsyncedChanges[id] = { isGuestChange };
  }
  useCartStore.setState({ lines: nextLines.filter(({ qty }) => qty > 0), unsyncedChanges });
}

/** Adds the quantities of `newLines`. Returns a problem, having added nothing, or null. */
export function addCartLines(newLines) {
  const { lines } = useCartStore.getState();
  const mergedLines = mergeLines([...lines, ...newLines]);
  if (mergedLines.length > Math.max(MAX_ORDER_LINES, lines.length)) {
    return { reason: 'tooManyCartLines', limit: MAX_ORDER_LINES };
  }
  const previousLines = indexById(lines);
  const now = getServerTime();
  commitLines(
    mergedLines.map((line, index) => ({
      ...line,
      qty: Math.min(line.qty, MAX_LINE_QTY),
      // The index keeps lines that are added together in their order.
      createdAt: previousLines[line.id]?.createdAt ?? now + index,
    })),
  );
  return null;
}

/** A `qty` of 0 removes the line. */
export function setCartLineQty(lineId, qty) {
  const { lines } = useCartStore.getState();
  commitLines(lines.map((line) => (line.id === lineId ? { ...line, qty } : line)));
}

/** Removes the quantities of `orderedLines`; units added since the order was sent stay. */
export function subtractCartLines(orderedLines) {
  const orderedById = indexById(mergeLines(orderedLines));
  const { lines } = useCartStore.getState();
  commitLines(lines.map((line) => ({ ...line, qty: line.qty - (orderedById[line.id]?.qty ?? 0) })));
}

export function setVoucherCode(code) {
  useCartStore.setState({ voucherCode: code && normalizeCode(code) });
}
