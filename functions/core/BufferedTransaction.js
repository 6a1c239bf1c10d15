import { createRefusal } from './refusal.js';

/**
 * One request's view of a Firestore transaction. It addresses documents by path and buffers its
 * writes. Reads may follow writes and see them, so steps such as stock, ledger and inbox compose.
 */
export class BufferedTransaction {
  #reader;
  #writeBuffer;
  #canGroup;
  readPaths = new Set();
  afterCommitTasks = [];

  constructor(context, { reader, writeBuffer, canGroup }) {
    this.context = context;
    this.now = context.now;
    this.#reader = reader;
    this.#writeBuffer = writeBuffer;
    this.#canGroup = canGroup;
  }

  get hasWrites() {
    return this.#writeBuffer.hasOwnWrites;
  }

  /** Reads `paths` in at most one round trip. A missing document gives null at its index. */
  async getAll(paths) {
    const storedPaths = paths.filter((path) => !this.#writeBuffer.isReplaced(path));
    for (const path of storedPaths) this.readPaths.add(path);
    await this.#reader.loadPaths(storedPaths);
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
    if (this.#canGroup) {
      throw new Error(
        "A transaction with canGroup cannot query: it would miss its group's writes.",
      );
    }
    const paths = await this.#reader.loadQuery(query);
    return paths.map((path) => this.#getCurrentDocument(path));
  }

  /** Creates a document, adding its `id`. The commit fails if `path` exists. */
  create(path, data) {
    return this.#writeBuffer.replace('create', path, data);
  }

  set(path, data) {
    return this.#writeBuffer.replace('set', path, data);
  }

  /** Replaces the top-level fields in `changes`. */
  update(path, changes) {
    this.#writeBuffer.update(path, changes);
  }

  /** Adds `amounts` to numeric fields without reading the document, creating it if needed. */
  increment(path, amounts) {
    this.#writeBuffer.increment(path, amounts);
  }

  delete(path) {
    this.#writeBuffer.replace('delete', path, null);
  }

  /** Schedules a provider call. Its failure is logged and does not fail the request. */
  runAfterCommit(task) {
    this.afterCommitTasks.push(task);
  }

  #getCurrentDocument(path) {
    return this.#writeBuffer.applyChanges(path, this.#reader.getLoadedDocument(path));
  }
}
