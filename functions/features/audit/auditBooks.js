import { auditLedger } from './auditLedger.js';
import { auditStock } from './auditStock.js';
import { openSnapshot } from './openSnapshot.js';

const MAX_STORED_FINDINGS = 50;

/**
 * @typedef {object} Finding
 * @property {'entry' | 'balance' | 'clearing' | 'stock'} check
 * @property {string} path The document whose figure is wrong.
 * @property {string} field
 * @property {number} expected
 * @property {number} actual
 */

/**
 * Audits one snapshot of the shop, and stores the result in `audits/latest` for the operator.
 * @returns {Promise<{ entryCount: number, findings: Finding[] }>}
 */
export async function auditBooks({ db, now }) {
  const snapshot = await openSnapshot(db);
  const [ledger, stockFindings] = await Promise.all([auditLedger(snapshot), auditStock(snapshot)]);
  const { entryCount } = ledger;
  const findings = [...ledger.findings, ...stockFindings];

  await db.doc('audits/latest').set({
    id: 'latest',
    checkedAt: now,
    entryCount,
    findingCount: findings.length,
    findings: findings.slice(0, MAX_STORED_FINDINGS),
  });
  return { entryCount, findings };
}
