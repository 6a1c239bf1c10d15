import { createBatchedReader } from './batchedReader.js';
import { readSnapshot } from './documents.js';

/** Reads stored documents through one Firestore transaction, each at most once. */
export class TransactionReader {
  #db;
  #firestoreTransaction;
  #documents = new Map();
  #readSnapshots = createBatchedReader((references) =>
    this.#getOpenTransaction().getAll(...references),
  );

  constructor(db, firestoreTransaction) {
    this.#db = db;
    this.#firestoreTransaction = firestoreTransaction;
  }

  async loadPaths(paths) {
    const unreadPaths = paths.filter((path) => !this.#documents.has(path));
    this.#storeSnapshots(await this.#readSnapshots(unreadPaths.map((path) => this.#db.doc(path))));
  }

  /** Loads the results of `query`, and returns their paths. */
  async loadQuery(query) {
    const { docs } = await this.#getOpenTransaction().get(query);
    this.#storeSnapshots(docs);
    return docs.map((snapshot) => snapshot.ref.path);
  }

  getLoadedDocument(path) {
    return this.#documents.get(path);
  }

  /** Rejects later reads: the SDK would begin a new transaction for them and never unlock it. */
  close() {
    this.#firestoreTransaction = null;
  }

  #getOpenTransaction() {
    if (!this.#firestoreTransaction) throw new Error('Cannot read after the transaction ended.');
    return this.#firestoreTransaction;
  }

  #storeSnapshots(snapshots) {
    for (const snapshot of snapshots) {
      const { path } = snapshot.ref;
      if (!this.#documents.has(path)) this.#documents.set(path, readSnapshot(snapshot));
    }
  }
}
