import { adjustStock } from './adjustStock.js';
import { deleteListing, moderateListing, setListingHidden } from './listingVisibility.js';
import { listStoreListings } from './listStoreListings.js';
import { saveListing } from './saveListing.js';
import {
  adjustStockSchema,
  deleteListingSchema,
  listStoreListingsSchema,
  moderateListingSchema,
  saveListingSchema,
  setListingHiddenSchema,
} from './schemas.js';

export const callables = {
  saveListing: { roles: ['seller'], schema: saveListingSchema, run: saveListing },
  adjustStock: { roles: ['seller'], schema: adjustStockSchema, run: adjustStock },
  setListingHidden: { roles: ['seller'], schema: setListingHiddenSchema, run: setListingHidden },
  deleteListing: { roles: ['seller'], schema: deleteListingSchema, run: deleteListing },
  moderateListing: { roles: ['admin'], schema: moderateListingSchema, run: moderateListing },
  listStoreListings: {
    roles: ['seller', 'admin'],
    schema: listStoreListingsSchema,
    run: listStoreListings,
  },
};
