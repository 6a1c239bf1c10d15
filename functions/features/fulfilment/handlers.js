import { emptySchema } from '../../core/schemas.js';
import { cancelParcel } from './cancelParcel.js';
import { confirmReceived, markDelivered } from './deliverParcel.js';
import { getSellerSummary } from './getSellerSummary.js';
import { cancelParcelSchema, parcelSchema, shipParcelsSchema } from './schemas.js';
import { shipParcels } from './shipParcels.js';

export const callables = {
  getSellerSummary: { roles: ['seller'], schema: emptySchema, run: getSellerSummary },
  shipParcels: { roles: ['seller'], schema: shipParcelsSchema, run: shipParcels },
  markDelivered: { roles: ['seller'], schema: parcelSchema, run: markDelivered },
  confirmReceived: { roles: ['shopper'], schema: parcelSchema, run: confirmReceived },
  cancelParcel: { roles: ['seller', 'admin'], schema: cancelParcelSchema, run: cancelParcel },
};
