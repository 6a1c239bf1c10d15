import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { listDocuments } from './documents.js';
import { idSchema, timestampSchema } from './schemas.js';

/** The cursor of a `listPage` whose `sortField` is a timestamp. */
export const timestampCursorSchema = z.tuple([timestampSchema, idSchema]).nullish();

/** Returns the page `{ items, cursor }` of `query` after `cursor`. The last page's cursor is null. */
export async function listPage(
  query,
  { cursor, pageSize, sortField = 'createdAt', direction = 'desc' },
) {
  const firstPage = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(pageSize);
  const items = await listDocuments(cursor ? firstPage.startAfter(...cursor) : firstPage);
  const lastItem = items[pageSize - 1];
  return { items, cursor: lastItem ? [lastItem[sortField], lastItem.id] : null };
}
