import { formatPhone } from '@fyeka/domain/phone';
import { findStoreProblems } from '@fyeka/domain/store';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useActionForm } from '../../hooks/useActionForm';
import { useShopConfig } from '../../hooks/useShopConfig';
import { useApplyForStore } from '../../hooks/useStoreAdministration';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Header from '../ui/Header';
import Illustration from '../ui/Illustration';
import ListItem from '../ui/ListItem';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import StoreDetailFields from './StoreDetailFields';

const BENEFITS = [
  { name: 'reach', icon: 'people-outline', tone: 'brand' },
  { name: 'delivery', icon: 'bicycle-outline', tone: 'transit' },
];

/** With `declinedApplication`, the form starts from its details and shows the operator's note. */
export default function StoreApplicationScreen({ declinedApplication }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const feePercent = useShopConfig().data?.settings.platformFeePercent;
  const {
    name = '',
    region = null,
    phone = profile.phone,
    declineNote,
  } = declinedApplication ?? {};
  const form = useActionForm({
    defaultValues: { name, region, phone: formatPhone(phone ?? '') },
    check: findStoreProblems,
    action: useApplyForStore(),
  });
  useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      width="form"
      header={<Header title={t('profile.links.openStore')} fallbackHref="/profile" />}
      footer={
        <Button label={t('openStore.apply')} loading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <OfflineNotice />
      {declinedApplication && (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          title={t('openStore.declined.title')}
          message={
            declineNote
              ? t('openStore.declined.messageWithNote', { note: declineNote })
              : t('openStore.declined.message')
          }
        />
      )}
      <Card gap="xs">
        <Row gap="md">
          <Illustration name="store" size={56} />
          <Text flex variant="heading">
            {t('openStore.heading')}
          </Text>
        </Row>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListItem
            key={name}
            icon={icon}
            tone={tone}
            title={t(`openStore.${name}.title`)}
            subtitle={t(`openStore.${name}.subtitle`)}
          />
        ))}
        {feePercent !== undefined && (
          <ListItem
            icon="wallet-outline"
            tone="success"
            title={t('openStore.fee.title')}
            subtitle={t('openStore.fee.subtitle', { feePercent })}
          />
        )}
      </Card>
      <StoreDetailFields control={form.control} />
    </Screen>
  );
}
