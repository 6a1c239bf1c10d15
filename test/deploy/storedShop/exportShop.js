// `npm run export-test-shop`: rewrites the export of the current data format.
import { writeFile } from 'node:fs/promises';
import { runCommand } from '../../../dev/lib/command.js';
import { getBasePort, getEmulatorVariables, TEST_BASE_PORT } from '../../../dev/lib/environment.js';
import { ensureEmulators } from '../../runner/servers.js';
import { createTestShop } from '../../support/shop.js';
import { populateShop } from './populateShop.js';
import {
  DATA_FORMAT_VERSION,
  getExportPath,
  readAllDocuments,
  serializeExport,
} from './storedDocuments.js';

runCommand(async () => {
  const basePort = getBasePort(TEST_BASE_PORT);
  await ensureEmulators({ basePort });
  Object.assign(process.env, getEmulatorVariables(basePort));

  const shop = createTestShop();
  const ids = await populateShop(shop);
  const documents = await readAllDocuments(shop.db);
  const exportPath = getExportPath(DATA_FORMAT_VERSION);
  await writeFile(
    exportPath,
    serializeExport({ exportedAt: shop.clock.getTime(), ids, documents }),
  );
  console.log(`Wrote ${documents.length} documents to ${exportPath}.`);
});
