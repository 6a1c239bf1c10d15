import { canAcceptCash, getDebtAmount } from '@fyeka/domain/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShopConfig } from '../../hooks/useShopConfig';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import RepaymentInstructionsSheet from './RepaymentInstructionsSheet';

export default function DebtCard({ balance, storeName }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const settings = useShopConfig().data?.settings;
  const debt = getDebtAmount(balance);
  return (
    <Card edge="danger">
      <Text variant="heading" color="danger">
        {t('sellerMoney.debt.title', { debt })}
      </Text>
      <Text color="secondary">{t('sellerMoney.debt.message')}</Text>
      {settings && (
        <Text variant="bodyStrong">
          {t(`sellerMoney.debt.${canAcceptCash(balance, settings) ? 'belowLimit' : 'aboveLimit'}`, {
            limit: settings.maxStoreDebt,
          })}
        </Text>
      )}
      <Button
        size="small"
        label={t('sellerMoney.repay.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RepaymentInstructionsSheet
          debt={debt}
          storeName={storeName}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
