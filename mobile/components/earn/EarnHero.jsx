import { formatMoney } from '@fyeka/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Column from '../ui/Column';
import FittedText from '../ui/FittedText';
import Header from '../ui/Header';
import Hero from '../ui/Hero';
import HeroStats from '../ui/HeroStats';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import EarningTerms from './EarningTerms';

// An amount that has not loaded must not read as zero.
const formatLoadedAmount = (amount) => (amount === undefined ? '–' : formatMoney(amount));

export default function EarnHero({ balance, pendingAmount }) {
  const { t } = useTranslation();
  const [areTermsVisible, setAreTermsVisible] = useState(false);
  return (
    <Hero gap="sm">
      <Header
        onHero
        title={t('earn.title')}
        fallbackHref="/profile"
        actions={
          <IconButton
            variant="onHero"
            icon="help"
            label={t('earn.termsTitle')}
            onPress={() => setAreTermsVisible(true)}
          />
        }
      />
      <Column accessible>
        <Text color="inverse">{t('payouts.balance.available')}</Text>
        <FittedText variant="display" color="inverse">
          {formatLoadedAmount(balance?.available)}
        </FittedText>
      </Column>
      <HeroStats
        items={[
          { label: t('payouts.balance.pending'), value: formatLoadedAmount(pendingAmount) },
          { label: t('payouts.balance.paid'), value: formatLoadedAmount(balance?.paid) },
        ]}
      />
      {areTermsVisible && (
        <Sheet visible title={t('earn.termsTitle')} onClose={() => setAreTermsVisible(false)}>
          <EarningTerms />
        </Sheet>
      )}
    </Hero>
  );
}
