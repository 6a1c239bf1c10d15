import { findFlashSaleProblems } from '@fyeka/domain/flashSales';
import { throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { findSaleProblem } from './dealTypes.js';
import { scheduleDeal } from './scheduleDeal.js';

export function saveFlashSale(context, sale) {
  throwIfProblem(findFlashSaleProblems(sale)[0]);
  const productPath = `products/${sale.productId}`;

  async function createSale(transaction) {
    throwIfProblem(await findSaleProblem(transaction, sale));
    // These cap what the seller is owed, on every day of a repeat.
    const { retailPrice, wholesaleTiers } = await transaction.get(productPath);
    const sellerPrices = { retailPrice, wholesaleTiers };
    return scheduleDeal(transaction, 'flashSales', { ...sale, sellerPrices });
  }

  return runTransaction(context, createSale, { queueKeys: [productPath] });
}
