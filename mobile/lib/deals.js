import { callServer } from './server';

const STOP_CALLS = { flashSales: 'stopFlashSale', vouchers: 'stopVoucher' };

export const listDeals = (input) => callServer('listDeals', input);
export const listOperatorDeals = (input) => callServer('listOperatorDeals', input);
export const saveFlashSale = (sale) => callServer('saveFlashSale', sale);
export const saveVoucher = (voucher) => callServer('saveVoucher', voucher);
export const stopDeal = ({ type, id }) => callServer(STOP_CALLS[type], { id });
