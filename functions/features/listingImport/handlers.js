import { IMPORT_TIMEOUT_SECONDS } from '@fyeka/domain/listingImport';
import { importListings } from './importListings.js';
import { importListingsSchema } from './schemas.js';

// A call holds the unpacked file and its listings in memory.
const options = { memory: '2GiB', concurrency: 4, timeoutSeconds: IMPORT_TIMEOUT_SECONDS };

export const callables = {
  importListings: { roles: ['seller'], schema: importListingsSchema, run: importListings, options },
};
