import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { useShopConfig } from '../../hooks/useShopConfig';
import Card from '../ui/Card';
import CopyRow from '../ui/CopyRow';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';

export default function BankInstructions({
  amount,
  reference,
  displayedReference = reference,
  unavailableMessage,
}) {
  const { t } = useTranslation();
  // Money must not be sent to an account that the operator has since replaced.
  const query = useShopConfig({ refetchOnMount: 'always' });
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {({ settings: { bankAccount } }) =>
        bankAccount ? (
          <Card>
            <CopyRow label={t('payment.bank.name')} value={bankAccount.bankName} />
            <CopyRow label={t('payment.bank.accountName')} value={bankAccount.accountName} />
            <CopyRow
              label={t('payment.bank.accountNumber')}
              value={bankAccount.accountNumber}
              copyValue={bankAccount.accountNumber}
            />
            <CopyRow
              label={t('payment.bank.reference')}
              value={displayedReference}
              copyValue={reference}
            />
            <CopyRow label={t('payment.amount')} value={formatMoney(amount)} copyValue={amount} />
          </Card>
        ) : (
          <Notice tone="danger" message={unavailableMessage} />
        )
      }
    </QueryView>
  );
}
