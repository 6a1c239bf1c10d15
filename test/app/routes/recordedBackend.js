// Answers the app's reads from recordedShop.json, in place of lib/server and lib/firestoreClient.
import recordedShop from './recordedShop.json';

const { documents, responses } = recordedShop;

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value !== null && value < operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '>': (value, operand) => value !== null && value > operand,
  '>=': (value, operand) => value !== null && value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
};

/** Applies the filters of a ListQuery. Its order and limit are ignored. */
function findDocuments({ collection, where = [] }) {
  return Object.entries(documents)
    .filter(([path, { id }]) => path === `${collection}/${id}`)
    .map(([, document]) => document)
    .filter((document) =>
      where.every(([field, operator, operand]) => OPERATORS[operator](document[field], operand)),
    );
}

function emitSnapshot(data, onData) {
  Promise.resolve(data).then(onData);
  return () => {};
}

export const firestoreClient = {
  getDocument: async (collection, id) => documents[`${collection}/${id}`] ?? null,
  listDocuments: async (listQuery) => ({ items: findDocuments(listQuery), cursor: null }),
  countDocuments: async (listQuery) => findDocuments(listQuery).length,
  watchDocument: (collection, id, onData) =>
    emitSnapshot(documents[`${collection}/${id}`] ?? null, onData),
  watchDocuments: (listQuery, onData) => emitSnapshot(findDocuments(listQuery), onData),
};

export async function callServer(name) {
  if (name in responses) return responses[name];
  const error = new Error(`recordShop.js records no response of the call "${name}".`);
  console.error(error);
  throw error;
}
