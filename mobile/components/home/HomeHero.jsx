import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import UnreadButton from '../inbox/UnreadButton';
import Hero from '../ui/Hero';
import Logo from '../ui/Logo';
import Row from '../ui/Row';
import SearchField from '../ui/SearchField';

function HomeHero() {
  const { t } = useTranslation();
  return (
    <Hero>
      <Row justify="space-between">
        <Logo onHero />
        <Row gap="md">
          <UnreadButton source="chat" variant="onHero" />
          <UnreadButton source="inbox" variant="onHero" />
        </Row>
      </Row>
      <SearchField
        placeholder={t('home.searchPlaceholder')}
        onPress={() => router.navigate('/search?focus=true')}
      />
    </Hero>
  );
}

export default memo(HomeHero);
