import { formatPhone } from '@fyeka/domain/phone';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Hero from '../ui/Hero';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import NameSheet from './NameSheet';

function GuestSummary() {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <Text variant="title" color="inverse">
          {t('profile.guestTitle')}
        </Text>
        <Text color="inverse">{t('profile.guestMessage')}</Text>
      </Column>
      <Button
        variant="secondary"
        label={t('account.signIn.title')}
        onPress={() => router.navigate('/sign-in')}
      />
    </>
  );
}

function AccountSummary({ profile }) {
  const { t } = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);
  const contacts = [profile.phone && formatPhone(profile.phone), profile.email].filter(Boolean);

  return (
    <Row gap="md">
      <Avatar name={profile.name} size={56} />
      <Column flex>
        <Text variant="title" color="inverse" numberOfLines={2}>
          {profile.name || t('account.requirement.name.action')}
        </Text>
        {contacts.map((contact) => (
          <Text key={contact} color="inverse" numberOfLines={1}>
            {contact}
          </Text>
        ))}
      </Column>
      <IconButton
        variant="onHero"
        icon="create-outline"
        label={t('profile.editName')}
        onPress={() => setIsEditingName(true)}
      />
      {isEditingName && <NameSheet name={profile.name} onClose={() => setIsEditingName(false)} />}
    </Row>
  );
}

export default function ProfileHero() {
  const { t } = useTranslation();
  const { profile, isLoading } = useAccount();
  return (
    <Hero overlap>
      {isLoading && (
        <Text variant="title" color="inverse">
          {t('tabs.profile')}
        </Text>
      )}
      {!isLoading && (profile ? <AccountSummary profile={profile} /> : <GuestSummary />)}
    </Hero>
  );
}
