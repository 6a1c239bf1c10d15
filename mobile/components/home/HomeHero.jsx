import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Hero from '../ui/Hero';
import IconButton from '../ui/IconButton';
import Logo from '../ui/Logo';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';

export default function HomeHero() {
  const { t } = useTranslation();
  return (
    <Hero>
      <Row justify="space-between">
        <Logo onHero />
        <Row gap="md">
          <IconButton
            variant="onHero"
            icon="chatbubble-outline"
            label={t('home.messages')}
            onPress={() => router.push('/chat')}
          />
          <IconButton
            variant="onHero"
            icon="notifications-outline"
            label={t('home.notifications')}
            onPress={() => router.push('/inbox')}
          />
        </Row>
      </Row>
      <SearchField
        placeholder={t('home.searchPlaceholder')}
        onPress={() => router.navigate('/search?focus=true')}
      />
    </Hero>
  );
}
