import { saveListing } from './saveListing.js';
import { saveListingSchema } from './schemas.js';

export const callables = {
  saveListing: { roles: ['seller'], schema: saveListingSchema, run: saveListing },
};
