const BATCH_SIZE = 400;

/** Marks up to BATCH_SIZE unread items as read. The caller repeats the call while `hasMore`. */
export async function markInboxRead({ db, caller }) {
  const { docs } = await db
    .collection(`profiles/${caller.id}/inbox`)
    .where('read', '==', false)
    .select()
    .limit(BATCH_SIZE)
    .get();
  const batch = db.batch();
  for (const { ref } of docs) batch.update(ref, { read: true });
  await batch.commit();
  return { hasMore: docs.length === BATCH_SIZE };
}
