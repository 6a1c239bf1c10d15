import { BANK_TRANSFER_TIMEOUT_MS } from '@fyeka/domain/limits';
import { HOUR_MS } from '@fyeka/domain/time';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errors';
import Button from '../ui/Button';
import Column from '../ui/Column';
import PhoneField from '../ui/form/PhoneField';
import OptionCard from '../ui/OptionCard';

const METHOD_ICONS = {
  mobile: 'phone-portrait-outline',
  card: 'card-outline',
  bank: 'business-outline',
  cod: 'cash-outline',
};

/** `options` come from `listPaymentOptions`, and `control` from `usePaymentForm`. */
export default function PaymentMethods({ options, selectedMethod, onSelect, control }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('checkout.payWith')}>
      {options.map(({ method, problem }) => (
        <Fragment key={method}>
          <OptionCard
            icon={METHOD_ICONS[method]}
            title={t(`orders.method.${method}`)}
            subtitle={t(`checkout.methodHint.${method}`, {
              hours: BANK_TRANSFER_TIMEOUT_MS / HOUR_MS,
            })}
            selected={method === selectedMethod}
            disabledReason={problem && getErrorMessage(problem)}
            onPress={() => onSelect(method)}
          />
          {method === 'mobile' && selectedMethod === 'mobile' && (
            <PhoneField control={control} name="payerPhone" label={t('checkout.payerPhone')} />
          )}
          {problem?.reason === 'phoneRequired' && (
            <Button
              variant="link"
              icon="add"
              label={t('checkout.addPhone')}
              onPress={() => router.navigate('/add-phone')}
            />
          )}
        </Fragment>
      ))}
    </Column>
  );
}
