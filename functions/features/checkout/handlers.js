import { getCartCatalog } from './cartCatalog.js';
import { checkVoucher } from './checkVoucher.js';
import { placeOrder } from './placeOrder.js';
import { checkVoucherSchema, getCartCatalogSchema, placeOrderSchema } from './schemas.js';

export const callables = {
  getCartCatalog: { roles: 'anyone', schema: getCartCatalogSchema, run: getCartCatalog },
  checkVoucher: { roles: ['shopper'], schema: checkVoucherSchema, run: checkVoucher },
  placeOrder: { roles: ['shopper'], schema: placeOrderSchema, run: placeOrder },
};
