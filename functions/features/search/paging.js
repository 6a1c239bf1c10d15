/**
 * A product's position in a result order. It depends only on that product and the request, so a
 * cursor stays valid when other products are added or removed.
 * @typedef {{ id: string, sortKey: number[] }} Position
 */

export const CURSOR_PATTERN = /^(-?\d{1,16}:){1,8}[\w-]{1,128}$/;

export function parseCursor(cursor) {
  const parts = cursor.split(':');
  return { id: parts.at(-1), sortKey: parts.slice(0, -1).map(Number) };
}

function formatCursor({ id, sortKey }) {
  return [...sortKey, id].join(':');
}

function isBefore(first, second) {
  for (let index = 0; index < first.sortKey.length; index += 1) {
    const difference = first.sortKey[index] - second.sortKey[index];
    if (difference !== 0) return difference < 0;
  }
  return first.id < second.id;
}

/** Returns the first `pageSize` ids after `cursor`, in one pass instead of a full sort. */
export function selectPage(positions, { cursor, pageSize }) {
  const page = [];
  let total = 0;
  let remainingCount = 0;
  for (const position of positions) {
    total += 1;
    if (cursor && !isBefore(cursor, position)) continue;
    remainingCount += 1;
    if (page.length === pageSize) {
      if (!isBefore(position, page.at(-1))) continue;
      page.pop();
    }
    page.splice(page.findLastIndex((other) => isBefore(other, position)) + 1, 0, position);
  }
  return {
    ids: page.map(({ id }) => id),
    total,
    cursor: remainingCount > pageSize ? formatCursor(page.at(-1)) : null,
  };
}
