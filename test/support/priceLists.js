import { readFileSync } from 'node:fs';

export function readPriceList(fileName) {
  return readFileSync(new URL(`../fixtures/price-lists/${fileName}`, import.meta.url));
}

/** Returns a CSV of `rowCount` distinct products at 5,000, with 40 in stock. */
export function generatePriceList(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `P-${index},Steel cooking pot model ${index},Kitchen & Dining,5000,12,4000,40`,
  );
  return ['SKU,Title,Category,Retail price,Tier 1 quantity,Tier 1 price,Stock', ...rows].join('\n');
}
