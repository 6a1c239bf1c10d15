import { BURST_OPTIONS } from '../../core/callable.js';
import { getCartCatalog } from './cartCatalog.js';
import { checkVoucher } from './checkVoucher.js';
import { closeOrderRequest } from './closeOrderRequest.js';
import { placeOrder } from './placeOrder.js';
import {
  checkVoucherSchema,
  closeOrderRequestSchema,
  getCartCatalogSchema,
  placeOrderSchema,
} from './schemas.js';

export const callables = {
  getCartCatalog: { roles: 'anyone', schema: getCartCatalogSchema, run: getCartCatalog },
  checkVoucher: { roles: ['shopper'], schema: checkVoucherSchema, run: checkVoucher },
  placeOrder: {
    roles: ['shopper'],
    schema: placeOrderSchema,
    run: placeOrder,
    options: BURST_OPTIONS,
  },
  closeOrderRequest: {
    roles: ['shopper'],
    schema: closeOrderRequestSchema,
    run: closeOrderRequest,
  },
};
