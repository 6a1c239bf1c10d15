import { auditBooks } from '../functions/features/audit/auditBooks.js';
import { createOperatorContext } from './operatorContext.js';

const { entryCount, findings } = await auditBooks(await createOperatorContext());

for (const { check, path, field, expected, actual } of findings) {
  console.log(`${check}: ${field} of ${path} is ${actual}, expected ${expected}`);
}
console.log(`Ledger entries: ${entryCount}. Findings: ${findings.length}.`);
if (findings.length > 0) process.exitCode = 1;
