/** Sums expected and actual amounts per document field, and reports the fields that differ. */
export class Reconciliation {
  #figures = new Map();

  addExpected(path, field, amount) {
    this.#getFigure(path, field).expected += amount;
  }

  addActual(path, field, amount) {
    this.#getFigure(path, field).actual += amount;
  }

  /** @returns {import('./auditBooks.js').Finding[]} */
  listFindings(check) {
    return [...this.#figures.values()]
      .filter(({ expected, actual }) => expected !== actual)
      .map((figure) => ({ check, ...figure }));
  }

  /** Frees the memory of a figure whose two sums are zero, as those of most orders are. */
  discardIfZero(path, field) {
    const { expected, actual } = this.#getFigure(path, field);
    if (expected === 0 && actual === 0) this.#figures.delete(`${path}#${field}`);
  }

  #getFigure(path, field) {
    const key = `${path}#${field}`;
    if (!this.#figures.has(key)) this.#figures.set(key, { path, field, expected: 0, actual: 0 });
    return this.#figures.get(key);
  }
}
