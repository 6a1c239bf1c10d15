import { createContext } from '../../functions/core/context.js';
import { getDocument, listDocuments } from '../../functions/core/documents.js';
import { SETTINGS_PATH } from '../../functions/core/settings.js';
import * as accountBuilders from './accountBuilders.js';
import * as chatBuilders from './chatBuilders.js';
import * as dealBuilders from './dealBuilders.js';
import * as moneyBuilders from './moneyBuilders.js';
import * as orderBuilders from './orderBuilders.js';
import * as returnBuilders from './returnBuilders.js';
import * as slashBuilders from './slashBuilders.js';

/**
 * Returns the `shop` that tests arrange and inspect data through. Each builder becomes a method:
 * `createShopper(shop, fields)` is called as `shop.createShopper(fields)`.
 * @param {(payment: object, status: 'paid' | 'failed') => Promise<*>} settlePayment
 */
export function createShopDriver(server, settlePayment) {
  const { db, services } = server;
  const shop = {
    server,
    db,
    services,
    clock: services.clock,
    settlePayment,
    runJob: server.runJob,
    runJobs: server.runJobs,
    createContext: (account) => createContext(server, { uid: account?.id }),
    /** Calls as `account`, or as a guest if it is null. */
    call: (account, name, input) => server.call(name, input, { uid: account?.id, ip: '127.0.0.1' }),
    getDocument: (path) => getDocument(db, path),
    /** Lists the documents of `collectionPath` whose fields equal `filters`. */
    listDocuments(collectionPath, filters = {}) {
      let query = db.collection(collectionPath);
      for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
      return listDocuments(query);
    },
    setSettings: (settings) => db.doc(SETTINGS_PATH).set(settings, { merge: true }),
  };
  for (const [name, builder] of Object.entries({
    ...accountBuilders,
    ...chatBuilders,
    ...dealBuilders,
    ...moneyBuilders,
    ...orderBuilders,
    ...returnBuilders,
    ...slashBuilders,
  })) {
    shop[name] = (...parameters) => builder(shop, ...parameters);
  }
  return shop;
}
