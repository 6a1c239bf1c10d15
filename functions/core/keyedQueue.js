import { createRefusal } from './refusal.js';

// A task writes about four documents per key, so this bounds the size of a group's commit.
const MAX_KEYS_PER_GROUP = 100;

/**
 * @typedef {object} Task
 * @property {string[]} keys
 * @property {(tasks: Task[]) => Promise<*[]>} runGroup Runs a group that starts with this task,
 *   and returns one result per task.
 * @property {boolean} [canGroup] Whether it may run together with such tasks that share a key.
 * @property {number} [timeoutMs] After waiting this long it is refused as `busy` and never runs.
 */

function canJoinGroup(group, task) {
  if (group.tasks.length === 0) return true;
  return (
    task.canGroup &&
    group.tasks[0].canGroup &&
    group.keys.length + task.keys.length <= MAX_KEYS_PER_GROUP &&
    task.keys.some((key) => group.keys.includes(key))
  );
}

/**
 * Creates a queue in which tasks that share a key run one group at a time, in arrival order.
 * Concurrent Firestore transactions on one document abort each other; queued ones do not.
 */
export function createKeyedQueue() {
  const heldKeys = new Set();
  const waitersByTask = new Map();

  function findNextGroup() {
    const blockedKeys = new Set(heldKeys);
    const group = { tasks: [], keys: [] };
    for (const task of waitersByTask.keys()) {
      if (!task.keys.some((key) => blockedKeys.has(key)) && canJoinGroup(group, task)) {
        group.tasks.push(task);
        group.keys.push(...task.keys);
      } else {
        for (const key of task.keys) blockedKeys.add(key);
      }
    }
    return group.tasks.length > 0 ? group : null;
  }

  function removeWaiter(task) {
    const waiter = waitersByTask.get(task);
    waitersByTask.delete(task);
    clearTimeout(waiter.timer);
    return waiter;
  }

  async function startGroup({ tasks, keys }) {
    const waiters = tasks.map(removeWaiter);
    for (const key of keys) heldKeys.add(key);
    try {
      const results = await tasks[0].runGroup(tasks);
      waiters.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      for (const { reject } of waiters) reject(error);
    }
    for (const key of keys) heldKeys.delete(key);
    startReadyGroups();
  }

  function startReadyGroups() {
    for (let group = findNextGroup(); group; group = findNextGroup()) startGroup(group);
  }

  function expireTask(task) {
    removeWaiter(task).reject(createRefusal('busy'));
    startReadyGroups();
  }

  /** @param {Task} task */
  function enqueueTask(task) {
    return new Promise((resolve, reject) => {
      const timer = task.timeoutMs && setTimeout(expireTask, task.timeoutMs, task);
      waitersByTask.set(task, { resolve, reject, timer });
      if (!task.keys.some((key) => heldKeys.has(key))) startReadyGroups();
    });
  }

  /** Runs `operation` alone among the tasks that share one of `keys`. */
  function runExclusive(keys, operation) {
    return enqueueTask({ keys, runGroup: async () => [await operation()] });
  }

  return { enqueueTask, runExclusive };
}
