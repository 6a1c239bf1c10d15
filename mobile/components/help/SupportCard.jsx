import { formatPhone } from '@fyeka/domain/phone';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { callPhone } from '../../lib/callPhone';
import { openLink } from '../../lib/openLink';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';

export default function SupportCard({ settings }) {
  const { t } = useTranslation();
  const { supportPhone, supportEmail } = settings;
  return (
    <Card gap="none">
      {supportPhone ? (
        <ListItem
          icon="call-outline"
          tone="success"
          title={t('help.call')}
          subtitle={formatPhone(supportPhone)}
          onPress={() => callPhone(supportPhone)}
        />
      ) : null}
      {supportEmail ? (
        <ListItem
          icon="mail-outline"
          title={t('help.email')}
          subtitle={supportEmail}
          onPress={() => openLink(`mailto:${supportEmail}`, supportEmail)}
        />
      ) : null}
      <ListItem
        icon="chatbubble-outline"
        tone="transit"
        title={t('help.order.title')}
        subtitle={t('help.order.subtitle')}
        onPress={() => router.push('/orders')}
      />
    </Card>
  );
}
