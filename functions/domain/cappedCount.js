// Firestore bills a count of up to 1,000 documents as one read.
export const MAX_COUNTED_DOCUMENTS = 1000;

export function formatCappedCount(count) {
  return count < MAX_COUNTED_DOCUMENTS ? String(count) : `${MAX_COUNTED_DOCUMENTS - 1}+`;
}
