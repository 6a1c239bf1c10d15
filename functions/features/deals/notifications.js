import { formatMoney } from '@fyeka/domain/money';

/** An account has one such inbox item, which each day's replaces. */
const DAILY_OFFERS_ITEM_ID = 'dailyOffers';

function describeSale({ title, salePrice, regularPrice }) {
  const price = formatMoney(salePrice);
  const usualPrice = formatMoney(regularPrice);
  return {
    en: `${title}: ${price} instead of ${usualPrice}.`,
    sw: `${title}: ${price} badala ya ${usualPrice}.`,
  };
}

function describeVoucher({ code }) {
  return { en: `Voucher: ${code}.`, sw: `Kuponi ya punguzo: ${code}.` };
}

/** Either `sale` or `voucher` may be missing. */
export function describeDailyOffers({ sale, voucher }) {
  const sentences = [sale && describeSale(sale), voucher && describeVoucher(voucher)].filter(
    Boolean,
  );
  const getBody = (language) => sentences.map((sentence) => sentence[language]).join(' ');
  return {
    id: DAILY_OFFERS_ITEM_ID,
    kind: 'dailyOffers',
    topic: 'marketing',
    link: '/deals',
    text: {
      en: { title: "Today's deals", body: getBody('en') },
      sw: { title: 'Ofa za leo', body: getBody('sw') },
    },
  };
}
