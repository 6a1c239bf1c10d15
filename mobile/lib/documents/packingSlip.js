import { formatPhone } from '@fyeka/domain/phone';
import { formatCode } from '@fyeka/domain/text';
import { t } from 'i18next';

import { formatDate } from '../dates';
import { joinDetails } from '../joinDetails';
import { formatDeliveryAddress, formatLineTitle, formatShipment } from '../orderText';
import { renderDocument } from './renderDocument';

/** Returns the slip that travels with a `parcel` that awaits delivery, for `shareDocument`. */
export function buildPackingSlip(parcel) {
  const { address } = parcel;
  const number = formatCode(parcel.orderNumber);
  const sections = [
    {
      paragraphs: [
        joinDetails([parcel.storeName, formatDate(parcel.createdAt)]),
        formatShipment(parcel),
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
      heading: parcel.isCash
        ? t('fulfilment.collectCash', { amount: parcel.total })
        : t('fulfilment.prepaid'),
    },
  ];
  return {
    baseName: `fyeka-packing-slip-${number}`,
    html: renderDocument({ title: t('fulfilment.slip.title', { number }), sections }),
  };
}
