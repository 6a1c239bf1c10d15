import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { useShopConfig } from '../../hooks/useShopConfig';
import Card from '../ui/Card';
import Column from '../ui/Column';
import CopyButton from '../ui/CopyButton';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import Text from '../ui/Text';

function TransferDetail({ label, value, copyValue }) {
  return (
    <Row>
      <Column flex>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text selectable variant="largeStrong">
          {value}
        </Text>
      </Column>
      {copyValue ? <CopyButton name={label} value={copyValue} /> : null}
    </Row>
  );
}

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
            <TransferDetail label={t('payment.bank.name')} value={bankAccount.bankName} />
            <TransferDetail label={t('payment.bank.accountName')} value={bankAccount.accountName} />
            <TransferDetail
              label={t('payment.bank.accountNumber')}
              value={bankAccount.accountNumber}
              copyValue={bankAccount.accountNumber}
            />
            <TransferDetail
              label={t('payment.bank.reference')}
              value={displayedReference}
              copyValue={reference}
            />
            <TransferDetail
              label={t('payment.amount')}
              value={formatMoney(amount)}
              copyValue={amount}
            />
          </Card>
        ) : (
          <Notice tone="danger" message={unavailableMessage} />
        )
      }
    </QueryView>
  );
}
