import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { listDocuments } from './documents.js';
import { idSchema, timestampSchema } from './schemas.js';

export const createdAtCursorSchema = z.tuple([timestampSchema, idSchema]).nullish();

/** Returns the page `{ items, cursor }` of `query` after `cursor`, ordered by `createdAt`. */
export async function listPageByCreatedAt(query, { cursor, pageSize, direction = 'desc' }) {
  const firstPage = query
    .orderBy('createdAt', direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(pageSize);
  const items = await listDocuments(cursor ? firstPage.startAfter(...cursor) : firstPage);
  const lastItem = items[pageSize - 1];
  return { items, cursor: lastItem ? [lastItem.createdAt, lastItem.id] : null };
}
