import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import BankInstructions from '../payment/BankInstructions';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

export default function RepaymentInstructionsSheet({ debt, storeName, onClose }) {
  const { t } = useTranslation();

  function openHelp() {
    onClose();
    router.push('/help');
  }

  return (
    <Sheet
      visible
      title={t('sellerMoney.repay.title')}
      onClose={onClose}
      footer={
        <Button variant="secondary" label={t('sellerMoney.repay.contact')} onPress={openHelp} />
      }
    >
      <Text color="secondary">{t('sellerMoney.repay.message')}</Text>
      <BankInstructions
        amount={debt}
        reference={storeName}
        unavailableMessage={t('sellerMoney.repay.noAccount')}
      />
    </Sheet>
  );
}
