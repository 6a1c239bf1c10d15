import { readSnapshot } from '../../core/documents.js';
import { SETTINGS_PATH } from '../../core/settings.js';

export const SCAN_PAGE_SIZE = 500;

/**
 * Returns `{ db, scanDocuments }`; `scanDocuments(query)` iterates over the matches a page at a
 * time. Every scan sees the database at the same instant and takes no lock, so concurrent commits
 * neither wait nor appear as mismatches. Firestore keeps that instant readable for an hour.
 */
export async function openSnapshot(db) {
  // Any read reports the database's own clock.
  const { readTime } = await db.doc(SETTINGS_PATH).get();

  async function* scanDocuments(query) {
    let pageQuery = query.limit(SCAN_PAGE_SIZE);
    while (pageQuery) {
      const readPage = (transaction) => transaction.get(pageQuery);
      const { docs } = await db.runTransaction(readPage, { readOnly: true, readTime });
      yield* docs.map(readSnapshot);
      pageQuery = docs.length === SCAN_PAGE_SIZE ? pageQuery.startAfter(docs.at(-1)) : null;
    }
  }
  return { db, scanDocuments };
}
