import { useTranslation } from 'react-i18next';

import Pill from '../ui/Pill';

/** Names a price that is not the retail one. `labelsKey` is the text group with a label per source. */
export default function PricePill({ priceSource, labelsKey = 'cart.priceSource' }) {
  const { t } = useTranslation();
  if (priceSource === 'retail') return null;
  return (
    <Pill
      tone={priceSource === 'wholesale' ? 'success' : 'slash'}
      label={t(`${labelsKey}.${priceSource}`)}
    />
  );
}
