import { formatPhone } from '@fyeka/domain/phone';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { joinDetails } from '../../lib/joinDetails';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import ListItem from '../ui/ListItem';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BlockButton from './BlockButton';
import OpenParcelLinks from './OpenParcelLinks';

export default function AccountCard({ profile }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { phone, email, roles, blocked, storeId, createdAt } = profile;
  const name = profile.name || t('adminAccounts.unnamed');

  return (
    <Card edge={blocked ? 'danger' : undefined}>
      <ListItem
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails([phone && formatPhone(phone), email])}
      />
      <Row wrap gap="xs">
        {blocked && <Pill tone="danger" label={t('adminAccounts.blocked')} />}
        {roles.map((role) => (
          <Pill key={role} tone="brand" label={t(`adminAccounts.roles.${role}`)} />
        ))}
      </Row>
      <Text variant="caption" color="secondary">
        {t('adminAccounts.joined', { createdAt })}
      </Text>
      <Column>
        {phone ? (
          <ListItem
            icon="cube-outline"
            title={t('tabs.orders')}
            onPress={() =>
              router.push({ pathname: '/admin/orders', params: { text: formatPhone(phone) } })
            }
          />
        ) : null}
        {storeId ? (
          <ListItem
            icon="storefront-outline"
            title={t('adminStores.storeTitle')}
            onPress={() => router.push(`/admin/store/${storeId}`)}
          />
        ) : null}
      </Column>
      {blocked && roles.includes('seller') && <OpenParcelLinks sellerId={profile.id} />}
      {profile.id !== uid && <BlockButton profile={profile} name={name} />}
    </Card>
  );
}
