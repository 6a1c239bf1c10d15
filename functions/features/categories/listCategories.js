import { DEFAULT_CATEGORIES } from '@fyeka/domain/categories';
import { listDocuments } from '../../core/documents.js';

async function createDefaultCategories(db) {
  const categories = DEFAULT_CATEGORIES.map((category, position) => ({ ...category, position }));
  const batch = db.batch();
  for (const category of categories) batch.set(db.doc(`categories/${category.id}`), category);
  await batch.commit();
  return categories;
}

/** Returns all categories in display order. The first call in an empty shop stores the defaults. */
export async function listCategories(db) {
  const categories = await listDocuments(db.collection('categories').orderBy('position'));
  return categories.length > 0 ? categories : createDefaultCategories(db);
}
