import { indexById } from '@fyeka/domain/collections';
import { replaceEqualDeep } from '@tanstack/react-query';

import { deleteCartLine, saveCartLine, watchCartLines } from '../lib/cart';
import { useCartStore } from './cartStore';

// Several taps on a stepper become one write.
const UPLOAD_DEBOUNCE_MS = 500;

function logSyncFailure(error) {
  console.warn('Cart sync failed. The change stays on the device and is sent again.', error);
}

/** Adopts `serverLines`, except where this device has a change that the server lacks. */
function applyServerLines(serverLines) {
  const { lines, unsyncedChanges } = useCartStore.getState();
  const serverLinesById = indexById(serverLines);
  // The larger quantity, not the sum: merging again after an interruption changes nothing.
  const mergeGuestLine = (line) => ({
    ...line,
    qty: Math.max(line.qty, serverLinesById[line.id]?.qty ?? 0),
  });
  const localLines = lines
    .filter(({ id }) => unsyncedChanges[id])
    .map((line) => (unsyncedChanges[line.id].isGuestChange ? mergeGuestLine(line) : line));
  const syncedLines = serverLines.filter(({ id }) => !unsyncedChanges[id]);
  const nextLines = [...syncedLines, ...localLines].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  // Each uploaded line comes back as a snapshot. Keeping equal `lines` avoids a render for each.
  useCartStore.setState({ lines: replaceEqualDeep(lines, nextLines) });
}

async function uploadChange(uid, lineId, change) {
  const line = useCartStore.getState().lines.find(({ id }) => id === lineId);
  await (line ? saveCartLine(uid, line) : deleteCartLine(uid, lineId));

  const { [lineId]: latestChange, ...otherChanges } = useCartStore.getState().unsyncedChanges;
  if (latestChange === change) useCartStore.setState({ unsyncedChanges: otherChanges });
}

/** Keeps the local cart and `carts/{uid}/lines` in sync. Returns a function that stops it. */
export function startCartSync(uid) {
  const sentChanges = new WeakSet();
  let hasServerLines = false;
  let timeoutId;

  function uploadChanges() {
    for (const [lineId, change] of Object.entries(useCartStore.getState().unsyncedChanges)) {
      if (sentChanges.has(change)) continue;
      sentChanges.add(change);
      uploadChange(uid, lineId, change).catch(logSyncFailure);
    }
  }

  const unsubscribeFromStore = useCartStore.subscribe(() => {
    clearTimeout(timeoutId);
    // Guest lines are merged with the saved ones before they may overwrite them.
    if (hasServerLines) timeoutId = setTimeout(uploadChanges, UPLOAD_DEBOUNCE_MS);
  });

  function handleServerLines(serverLines) {
    hasServerLines = true;
    applyServerLines(serverLines);
  }
  const unsubscribeFromServer = watchCartLines(uid, handleServerLines, logSyncFailure);

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    unsubscribeFromServer();
  };
}
