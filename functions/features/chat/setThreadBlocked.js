import { runThreadTransaction } from './threads.js';

/** A block stops messages in both directions, and only the side that set it can remove it. */
export function setThreadBlocked(context, { threadId, isBlocked }) {
  const callerId = context.caller.id;
  return runThreadTransaction(context, threadId, (transaction, thread) => {
    const otherIds = thread.blockedBy.filter((id) => id !== callerId);
    const blockedBy = isBlocked ? [...otherIds, callerId] : otherIds;
    transaction.update(`threads/${threadId}`, { blockedBy });
  });
}
