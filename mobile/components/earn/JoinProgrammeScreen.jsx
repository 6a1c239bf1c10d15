import { COMMISSION_PERCENT } from '@fyeka/domain/commission';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Header from '../ui/Header';
import Hero from '../ui/Hero';
import Illustration from '../ui/Illustration';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import EarningTerms from './EarningTerms';

export default function JoinProgrammeScreen({ isJoining, onJoin }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const header = (
    <Hero>
      <Header onHero title={t('earn.title')} fallbackHref="/profile" />
      <Row gap="lg">
        <Text flex variant="title" color="inverse">
          {t('earn.headline', { percent: COMMISSION_PERCENT })}
        </Text>
        <Illustration name="money" />
      </Row>
    </Hero>
  );
  const footer = (
    <Button label={t('earn.join')} loading={isJoining} disabled={!isOnline} onPress={onJoin} />
  );
  return (
    <Screen header={header} footer={footer}>
      <OfflineNotice />
      <Card>
        <EarningTerms />
      </Card>
    </Screen>
  );
}
