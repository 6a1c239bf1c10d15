/** Lists `{ path, text }` for every document under `parent`, a database or a document. */
async function dumpDocuments(parent) {
  async function dumpDocument(reference) {
    const [snapshot, descendants] = await Promise.all([reference.get(), dumpDocuments(reference)]);
    const { path } = reference;
    const text = `${path} ${JSON.stringify(snapshot.data())}`;
    return snapshot.exists ? [{ path, text }, ...descendants] : descendants;
  }
  const collections = await parent.listCollections();
  // Unlike a query, listDocuments includes deleted documents that still have subcollections.
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  return (await Promise.all(references.flat().map(dumpDocument))).flat();
}

/** Returns the path of every document in `db` whose path or data matches `pattern`. */
export async function findMatchingPaths(db, pattern) {
  const documents = await dumpDocuments(db);
  return documents.filter(({ text }) => pattern.test(text)).map(({ path }) => path);
}
