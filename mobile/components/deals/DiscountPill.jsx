import { getDiscountPercent } from '@fyeka/domain/flashSales';

import Pill from '../ui/Pill';

export default function DiscountPill({ sale, solid = true }) {
  const percent = getDiscountPercent(sale);
  return percent > 0 ? <Pill tone="slash" solid={solid} label={`−${percent}%`} /> : null;
}
