import { callServer } from './server';

/** Applications are listed oldest first, as a queue. */
export const describeStoresByStatus = (status) => ({
  collection: 'stores',
  where: [['status', '==', status]],
  orderBy: [status === 'pending' ? ['createdAt', 'asc'] : ['name', 'asc']],
});

export const applyForStore = (input) => callServer('applyForStore', input);
export const saveStore = (input) => callServer('saveStore', input);
export const reviewStore = (input) => callServer('reviewStore', input);
