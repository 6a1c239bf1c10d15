import { listDeals } from './listLiveDeals.js';
import { listOperatorDeals } from './listOperatorDeals.js';
import { pruneFlashWindows } from './flashWindows.js';
import { repeatDailyDeals } from './repeatDailyDeals.js';
import { saveFlashSale } from './saveFlashSale.js';
import { saveVoucher } from './saveVoucher.js';
import {
  listDealsSchema,
  listOperatorDealsSchema,
  saveFlashSaleSchema,
  saveVoucherSchema,
  stopDealSchema,
} from './schemas.js';
import { sendDailyOffers } from './sendDailyOffers.js';
import { stopFlashSale, stopVoucher } from './stopDeal.js';

export const callables = {
  listDeals: { roles: 'anyone', schema: listDealsSchema, run: listDeals },
  listOperatorDeals: { roles: ['admin'], schema: listOperatorDealsSchema, run: listOperatorDeals },
  saveFlashSale: { roles: ['admin'], schema: saveFlashSaleSchema, run: saveFlashSale },
  saveVoucher: { roles: ['admin'], schema: saveVoucherSchema, run: saveVoucher },
  stopFlashSale: { roles: ['admin'], schema: stopDealSchema, run: stopFlashSale },
  stopVoucher: { roles: ['admin'], schema: stopDealSchema, run: stopVoucher },
};

export const jobs = {
  repeatDailyDeals: { schedule: 'every 15 minutes', run: repeatDailyDeals },
  pruneFlashWindows: { schedule: 'every 60 minutes', run: pruneFlashWindows },
  // The second run completes an interrupted first one, and covers deals that start late.
  sendDailyOffers: { schedule: '0 9,15 * * *', run: sendDailyOffers },
};
