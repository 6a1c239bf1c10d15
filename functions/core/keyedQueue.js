/**
 * Creates a queue in which tasks that share a key run one at a time, in arrival order.
 * Concurrent Firestore transactions on one document abort each other; queued ones do not.
 */
export function createKeyedQueue() {
  const lastTaskByKey = new Map();

  async function runExclusive(keys, task) {
    const predecessors = keys.map((key) => lastTaskByKey.get(key));
    const result = Promise.allSettled(predecessors).then(task);
    for (const key of keys) lastTaskByKey.set(key, result);
    try {
      return await result;
    } finally {
      for (const key of keys) {
        if (lastTaskByKey.get(key) === result) lastTaskByKey.delete(key);
      }
    }
  }

  return { runExclusive };
}
