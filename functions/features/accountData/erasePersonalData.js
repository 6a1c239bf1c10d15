import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { listErasureSteps } from './erasureSteps.js';

const CONCURRENT_WRITE_COUNT = 10;

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

// The parent is deleted last, so that a resumed erasure still finds its subcollections.
async function deleteDocumentTree({ db }, path) {
  for (const collection of await db.doc(path).listCollections()) {
    await db.recursiveDelete(collection);
  }
  await db.doc(path).delete();
}

function updateDocument(context, path, getChanges) {
  return runTransaction(context, async (transaction) => {
    const document = await transaction.get(path);
    if (document) transaction.update(path, await getChanges(transaction, document));
  });
}

function runErasureStep(context, { query, getChanges }) {
  const eraseDocument = (_document, path) =>
    getChanges ? updateDocument(context, path, getChanges) : deleteDocumentTree(context, path);
  return processDocuments(query, eraseDocument, { concurrency: CONCURRENT_WRITE_COUNT });
}

/** Runs every erasure step, and removes the `deletion` record if all succeed. Safe to repeat. */
export async function erasePersonalData(context, deletion) {
  const { auth, db } = context;
  await deleteAuthUser(auth, deletion.id);
  await db.recursiveDelete(db.doc(`profiles/${deletion.id}`));
  await db.recursiveDelete(db.doc(`carts/${deletion.id}`));

  let failedCount = 0;
  for (const step of listErasureSteps(db, deletion)) {
    failedCount += (await runErasureStep(context, step)).failedCount;
  }
  if (failedCount > 0) {
    throw new Error(`Failed to erase ${failedCount} documents of account ${deletion.id}.`);
  }
  await db.doc(`accountDeletions/${deletion.id}`).delete();
}

/** Resumes the erasures that a timeout or a failure interrupted. */
export function finishAccountDeletions(context) {
  const deletions = context.db.collection('accountDeletions');
  return processDocuments(deletions, (deletion) => erasePersonalData(context, deletion));
}
