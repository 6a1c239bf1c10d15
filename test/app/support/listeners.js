/**
 * Replaces the listeners of the mocked `watchDocuments`. Returns `publishDocuments(collection,
 * documents)`, which sets a collection's documents and notifies its listeners.
 */
export function mockListListeners(watchDocuments) {
  const documentsByCollection = new Map();
  const listeners = new Set();

  watchDocuments.mockImplementation(({ collection }, onData) => {
    const listener = { collection, onData };
    listeners.add(listener);
    Promise.resolve().then(() => onData(documentsByCollection.get(collection) ?? []));
    return () => listeners.delete(listener);
  });

  return function publishDocuments(collection, documents) {
    documentsByCollection.set(collection, documents);
    for (const listener of listeners) {
      if (listener.collection === collection) listener.onData(documents);
    }
  };
}
