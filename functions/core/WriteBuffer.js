import { FieldValue } from 'firebase-admin/firestore';

// Every write to these collections sets `changedAt`, by which the search index catches up.
const CHANGE_STAMPED_PATH = /^(products|stores)\/[^/]+$/;

function addAmounts(document, amounts) {
  const sums = Object.entries(amounts).map(([field, amount]) => [
    field,
    (document?.[field] ?? 0) + amount,
  ]);
  return { ...document, ...Object.fromEntries(sums) };
}

function addId(path, data) {
  return { ...data, id: path.split('/').at(-1) };
}

/** Uncommitted changes: per document, at most one write followed by one increment. */
export class WriteBuffer {
  #writes;
  #increments;
  /** True once this buffer has a change that it did not inherit. */
  hasOwnWrites = false;

  /** Starts from the changes of `baseBuffer`, which is left unmodified. */
  constructor(baseBuffer) {
    this.#writes = new Map(baseBuffer?.#writes);
    this.#increments = new Map(baseBuffer?.#increments);
  }

  /** @param {'create' | 'set' | 'delete'} method */
  replace(method, path, data) {
    if (method === 'create' && this.#writes.has(path)) {
      throw new Error(`Cannot create ${path}: this commit already writes it.`);
    }
    const document = data && addId(path, data);
    this.#writes.set(path, { method, data: document });
    this.#increments.delete(path);
    this.hasOwnWrites = true;
    return document;
  }

  update(path, changes) {
    const { method = 'update', data } = this.#writes.get(path) ?? {};
    this.#writes.set(path, { method, data: { ...data, ...changes } });
    if (this.#increments.has(path)) {
      const amounts = Object.entries(this.#increments.get(path));
      const remainingAmounts = amounts.filter(([field]) => !(field in changes));
      this.#increments.set(path, Object.fromEntries(remainingAmounts));
    }
    this.hasOwnWrites = true;
  }

  increment(path, amounts) {
    this.#increments.set(path, addAmounts(this.#increments.get(path), amounts));
    this.hasOwnWrites = true;
  }

  /** Returns whether the content of `path` no longer depends on the stored document. */
  isReplaced(path) {
    return this.#writes.has(path) && this.#writes.get(path).method !== 'update';
  }

  /** Returns the document at `path` as it will be after the commit. */
  applyChanges(path, storedDocument) {
    let document = storedDocument;
    const write = this.#writes.get(path);
    if (write) document = write.method === 'update' ? { ...document, ...write.data } : write.data;
    const amounts = this.#increments.get(path);
    return amounts ? addId(path, addAmounts(document, amounts)) : document;
  }

  flushWrites(db, firestoreTransaction) {
    for (const [path, { method, data }] of this.#writes) {
      const stamp = CHANGE_STAMPED_PATH.test(path) && { changedAt: FieldValue.serverTimestamp() };
      if (method === 'delete') firestoreTransaction.delete(db.doc(path));
      else firestoreTransaction[method](db.doc(path), { ...data, ...stamp });
    }
    for (const [path, amounts] of this.#increments) {
      const data = addId(path, {});
      for (const [field, amount] of Object.entries(amounts)) {
        data[field] = FieldValue.increment(amount);
      }
      firestoreTransaction.set(db.doc(path), data, { merge: true });
    }
  }
}
