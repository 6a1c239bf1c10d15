import { FieldValue } from 'firebase-admin/firestore';
import { readSnapshot } from './documents.js';
import { createRefusal } from './refusal.js';

// Every write to these collections sets `changedAt`, by which the search index catches up.
const CHANGE_STAMPED_PATH = /^(products|stores)\/[^/]+$/;

function addAmounts(document, amounts) {
  const sums = Object.entries(amounts).map(([field, amount]) => [
    field,
    (document?.[field] ?? 0) + amount,
  ]);
  return { ...document, ...Object.fromEntries(sums) };
}

function getIdFromPath(path) {
  return path.split('/').at(-1);
}

/**
 * A Firestore transaction that addresses documents by path and buffers its writes.
 * Reads may follow writes and see them, so steps such as stock, ledger and inbox compose freely.
 */
export class BufferedTransaction {
  #firestoreTransaction;
  #storedDocuments = new Map();
  #writes = new Map();
  #increments = new Map();
  afterCommitTasks = [];

  constructor(context, firestoreTransaction) {
    this.context = context;
    this.now = context.now;
    this.#firestoreTransaction = firestoreTransaction;
  }

  get hasWrites() {
    return this.#writes.size + this.#increments.size > 0;
  }

  /** Reads `paths` in at most one round trip. A missing document gives null at its index. */
  async getAll(paths) {
    const unreadPaths = [...new Set(paths)].filter((path) => !this.#isKnown(path));
    if (unreadPaths.length > 0) {
      const references = unreadPaths.map((path) => this.context.db.doc(path));
      this.#storeSnapshots(await this.#firestoreTransaction.getAll(...references));
    }
    return paths.map((path) => this.#getCurrentDocument(path));
  }

  async get(path) {
    const [document] = await this.getAll([path]);
    return document;
  }

  /** Reads `path`, refusing with `notFound` if it is missing or `isAccessible` rejects it. */
  async getRequired(path, isAccessible = () => true) {
    const document = await this.get(path);
    if (!document || !isAccessible(document)) throw createRefusal('notFound');
    return document;
  }

  /** Runs `query` against stored data: buffered writes do not change which documents match. */
  async list(query) {
    const { docs } = await this.#firestoreTransaction.get(query);
    this.#storeSnapshots(docs);
    return docs.map((snapshot) => this.#getCurrentDocument(snapshot.ref.path));
  }

  /** Creates a document, adding its `id`. The commit fails if `path` exists. */
  create(path, data) {
    return this.#replace('create', path, data);
  }

  set(path, data) {
    return this.#replace('set', path, data);
  }

  /** Replaces the top-level fields in `changes`. */
  update(path, changes) {
    const { operation = 'update', data } = this.#writes.get(path) ?? {};
    this.#writes.set(path, { operation, data: { ...data, ...changes } });
  }

  /** Adds `amounts` to numeric fields without reading the document, creating it if needed. */
  increment(path, amounts) {
    this.#increments.set(path, addAmounts(this.#increments.get(path), amounts));
  }

  delete(path) {
    this.#writes.set(path, { operation: 'delete', data: null });
  }

  /** Schedules a provider call. Its failure is logged and does not fail the request. */
  runAfterCommit(task) {
    this.afterCommitTasks.push(task);
  }

  flushWrites() {
    const { db } = this.context;
    for (const [path, { operation, data }] of this.#writes) {
      const stamp = CHANGE_STAMPED_PATH.test(path) && { changedAt: FieldValue.serverTimestamp() };
      if (operation === 'delete') this.#firestoreTransaction.delete(db.doc(path));
      else this.#firestoreTransaction[operation](db.doc(path), { ...data, ...stamp });
    }
    for (const [path, amounts] of this.#increments) {
      const data = { id: getIdFromPath(path) };
      for (const [field, amount] of Object.entries(amounts)) {
        data[field] = FieldValue.increment(amount);
      }
      this.#firestoreTransaction.set(db.doc(path), data, { merge: true });
    }
  }

  #replace(operation, path, data) {
    const document = { ...data, id: getIdFromPath(path) };
    this.#writes.set(path, { operation, data: document });
    return document;
  }

  #isKnown(path) {
    const write = this.#writes.get(path);
    return this.#storedDocuments.has(path) || (write && write.operation !== 'update');
  }

  #storeSnapshots(snapshots) {
    for (const snapshot of snapshots) {
      this.#storedDocuments.set(snapshot.ref.path, readSnapshot(snapshot));
    }
  }

  #getCurrentDocument(path) {
    let document = this.#storedDocuments.get(path);
    const write = this.#writes.get(path);
    if (write)
      document = write.operation === 'update' ? { ...document, ...write.data } : write.data;
    const amounts = this.#increments.get(path);
    return amounts ? { ...addAmounts(document, amounts), id: getIdFromPath(path) } : document;
  }
}
