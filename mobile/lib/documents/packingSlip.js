import { formatPhone } from '@fyeka/domain/phone';
import { formatCode } from '@fyeka/domain/text';
import { t } from 'i18next';

import { formatDate } from '../dates';
import { formatDeliveryAddress, formatLineTitle, joinDetails } from '../orderText';
import { renderDocument } from './renderDocument';

/** Returns the slip that travels with a confirmed `parcel`, for `shareDocument`. */
export function buildPackingSlip(parcel) {
  const { address, carrier, waybill } = parcel;
  const number = formatCode(parcel.orderNumber);
  const isCashDue = parcel.isCash && !parcel.deliveredAt;
  const sections = [
    {
      paragraphs: [
        joinDetails([parcel.storeName, formatDate(parcel.createdAt)]),
        joinDetails([carrier, waybill && t('orders.timeline.waybill', { waybill })]),
      ],
    },
    {
      heading: t('orders.deliverTo'),
      paragraphs: [
        parcel.buyerName,
        formatDeliveryAddress(address),
        address.phone && formatPhone(address.phone),
      ],
    },
    {
      heading: t('fulfilment.items'),
      rows: parcel.lines.map((line) => ({
        label: formatLineTitle(line),
        detail: line.sku,
        value: t(`units.count.${line.unit}`, { count: line.qty }),
      })),
    },
    {
      heading: isCashDue
        ? t('fulfilment.collectCash', { amount: parcel.total })
        : t('fulfilment.prepaid'),
    },
  ];
  return {
    baseName: `fyeka-packing-slip-${number}`,
    html: renderDocument({ title: t('fulfilment.slip.title', { number }), sections }),
  };
}
