import { useTranslation } from 'react-i18next';

import Header from '../../../components/ui/Header';
import Screen from '../../../components/ui/Screen';

export default function OrdersRoute() {
  const { t } = useTranslation();
  return <Screen header={<Header large title={t('tabs.orders')} />} />;
}
