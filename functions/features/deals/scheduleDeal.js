import {
  findNextWindow,
  findScheduleProblem,
  hasScheduleOverlap,
  MAX_UNFINISHED_DEALS,
} from '@fyeka/domain/dealSchedule';
import { generateId } from '../../core/ids.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { createDeal } from './createDeal.js';
import { DEAL_TYPES } from './dealTypes.js';
import { createDueDeals, findPendingWindow } from './repeatDailyDeals.js';

/** Lists what is still to run for one product or voucher code: deals, then repeats. */
async function listUnfinishedSchedules(transaction, type, key) {
  const { db, now } = transaction.context;
  const deals = await transaction.list(
    db.collection(type).where(DEAL_TYPES[type].keyField, '==', key).where('endAt', '>', now),
  );
  const repeats = await transaction.list(
    db
      .collection('dealRepeats')
      .where('type', '==', type)
      .where('key', '==', key)
      .where('active', '==', true),
  );
  const repeatSchedules = repeats.flatMap((repeat) => {
    const window = findPendingWindow(repeat, now);
    return window ? [{ ...window, repeatDaily: true, repeatUntil: repeat.repeatUntil }] : [];
  });
  return [...deals, ...repeatSchedules];
}

async function checkScheduleIsFree(transaction, { type, key, schedule }) {
  const { keyField: field, overlapReason } = DEAL_TYPES[type];
  const otherSchedules = await listUnfinishedSchedules(transaction, type, key);
  const conflict = otherSchedules.find((other) => hasScheduleOverlap(schedule, other));
  if (conflict) {
    const reason = conflict.repeatDaily ? 'repeatOverlap' : overlapReason;
    throw createRefusal(reason, { field, startAt: conflict.startAt, endAt: conflict.endAt });
  }
  if (otherSchedules.length >= MAX_UNFINISHED_DEALS) {
    throw createRefusal('tooManyDeals', { field, limit: MAX_UNFINISHED_DEALS });
  }
}

/** Creates a deal of `type` and, if it repeats daily, a repeat with the same id. */
export async function scheduleDeal(transaction, type, input) {
  const { now } = transaction;
  const { startAt, endAt, repeatDaily, repeatUntil, ...terms } = input;
  throwIfProblem(findScheduleProblem(input, now));
  const window = findNextWindow(input, now);
  const key = terms[DEAL_TYPES[type].keyField];
  const schedule = { ...window, repeatDaily, repeatUntil };
  await checkScheduleIsFree(transaction, { type, key, schedule });

  const id = generateId();
  await createDeal(transaction, { type, id, terms, window, repeatId: repeatDaily ? id : null });
  if (repeatDaily) {
    transaction.create(`dealRepeats/${id}`, {
      type,
      key,
      terms,
      ...window,
      repeatUntil,
      nextStartAt: window.endAt,
      active: true,
      skipped: null,
      createdAt: now,
    });
    await createDueDeals(transaction, id);
  }
  return { id };
}
