import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

export default function PayNowButton({ order, size }) {
  const { t } = useTranslation();
  return (
    <Button
      size={size}
      label={t('orders.payNow', { amount: order.total })}
      onPress={() => router.push(`/payment/${order.id}`)}
    />
  );
}
