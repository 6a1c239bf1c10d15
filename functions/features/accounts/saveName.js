import { findNameProblem } from '@fyeka/domain/profile';
import { throwIfProblem } from '../../core/refusal.js';

export async function saveName({ db, caller }, { name }) {
  throwIfProblem(findNameProblem(name));
  await db.doc(`profiles/${caller.id}`).update({ name });
}
