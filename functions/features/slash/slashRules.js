import { findRuleProductProblem, findSlashRuleProblems } from '@fyeka/domain/slashRule';
import { throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { checkSlashIsEnabled } from './checkSlashIsEnabled.js';

/** Creates, edits or restarts a product's rule. Running campaigns keep the terms that they copied. */
export async function saveSlashRule(context, input) {
  checkSlashIsEnabled(context);
  throwIfProblem(findSlashRuleProblems(input)[0]);
  const productPath = `products/${input.productId}`;
  const rulePath = `slashRules/${input.productId}`;

  async function writeRule(transaction) {
    const [storedRule] = await transaction.getAll([rulePath, productPath]);
    const product = await transaction.getRequired(productPath);
    const rule = {
      ...input,
      quotaUsed: storedRule?.quotaUsed ?? 0,
      sellerPrice: product.retailPrice,
      active: true,
      savedAt: context.now,
    };
    throwIfProblem(findRuleProductProblem(product, rule));
    transaction.set(rulePath, rule);
  }

  await runTransaction(context, writeRule, { queueKeys: [productPath] });
}

/** Stops new campaigns. Running ones can still be cut and bought. */
export async function stopSlashRule(context, { productId }) {
  const rulePath = `slashRules/${productId}`;

  async function deactivateRule(transaction) {
    const rule = await transaction.getRequired(rulePath);
    if (rule.active) transaction.update(rulePath, { active: false });
  }

  await runTransaction(context, deactivateRule, { queueKeys: [`products/${productId}`] });
}
