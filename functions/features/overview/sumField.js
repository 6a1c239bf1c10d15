import { AggregateField } from 'firebase-admin/firestore';

// One field per query: an aggregation over several skips the documents that lack any of them.
export async function sumField(query, field) {
  const snapshot = await query.aggregate({ sum: AggregateField.sum(field) }).get();
  return snapshot.data().sum;
}
