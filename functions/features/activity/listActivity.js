import { listPage } from '../../core/paging.js';
import { describeActionSubject } from './activitySubject.js';

const PAGE_SIZE = 20;

/** Returns a page of operator actions, newest first, each with a description of its subject. */
export async function listActivity({ db }, { cursor }) {
  const paging = { cursor, pageSize: PAGE_SIZE };
  const page = await listPage(db.collection('operatorActions'), paging);
  const addSubject = async (action) => ({
    ...action,
    ...(await describeActionSubject(db, action)),
  });
  return { items: await Promise.all(page.items.map(addSubject)), cursor: page.cursor };
}
