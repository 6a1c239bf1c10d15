import {
  findSlashCodeProblem,
  MAX_CODE_GUESSES_PER_ACCOUNT_PER_HOUR,
  MAX_CODE_GUESSES_PER_IP_PER_HOUR,
  SLASH_CODE_LENGTH,
} from '@fyeka/domain/slash';
import { HOUR_MS } from '@fyeka/domain/time';
import { generateCode } from '../../core/ids.js';
import { checkGuessLimit } from '../../core/rateLimit.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';

export async function reserveSlashCode(transaction, campaignId) {
  const code = generateCode(SLASH_CODE_LENGTH);
  if (await transaction.get(`slashCodes/${code}`)) return reserveSlashCode(transaction, campaignId);
  transaction.create(`slashCodes/${code}`, { campaignId });
  return code;
}

function getGuessLimit({ caller, ip }) {
  return {
    key: `slashCodeGuesses:${caller?.id ?? ip}`,
    limit: caller ? MAX_CODE_GUESSES_PER_ACCOUNT_PER_HOUR : MAX_CODE_GUESSES_PER_IP_PER_HOUR,
    windowMs: HOUR_MS,
  };
}

/** Returns the id of the campaign with `code`. Unknown codes count toward the caller's limit. */
export async function findSlash(context, { code }) {
  throwIfProblem(findSlashCodeProblem({ code }));
  const guessLimit = getGuessLimit(context);

  async function readCodeEntry(transaction) {
    const entry = await transaction.get(`slashCodes/${code}`);
    await checkGuessLimit(transaction, guessLimit, { isCorrect: Boolean(entry) });
    return entry;
  }

  const entry = await runTransaction(context, readCodeEntry, { queueKeys: [guessLimit.key] });
  if (!entry) throw createRefusal('slashCodeNotFound', { field: 'code' });
  return { campaignId: entry.campaignId };
}
