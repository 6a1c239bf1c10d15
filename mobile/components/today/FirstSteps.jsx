import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import Text from '../ui/Text';

const STEPS = [
  { name: 'listing', icon: 'pricetag-outline', href: '/seller/listing/new' },
  { name: 'import', icon: 'document-attach-outline', href: '/seller/import' },
  { name: 'store', icon: 'storefront-outline', href: '/seller/store' },
];

export default function FirstSteps() {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading">{t('today.firstSteps.title')}</Text>
      {STEPS.map(({ name, icon, href }) => (
        <ListItem
          key={name}
          icon={icon}
          title={t(`today.firstSteps.${name}.title`)}
          subtitle={t(`today.firstSteps.${name}.subtitle`)}
          onPress={() => router.push(href)}
        />
      ))}
    </Card>
  );
}
