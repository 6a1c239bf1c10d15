import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useShopConfig } from '../../hooks/useShopConfig';
import { signOutUser } from '../../lib/account';
import UnreadBadge from '../inbox/UnreadBadge';
import Card from '../ui/Card';
import { confirmAction } from '../ui/confirmAction';
import ListItem from '../ui/ListItem';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import LanguageItem from './LanguageItem';
import ProfileHero from './ProfileHero';
import ProfileLink from './ProfileLink';
import RoleSwitcher from './RoleSwitcher';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { uid, profile, hasRole } = useAccount();
  const shopConfig = useShopConfig();
  const isSignedIn = uid !== null;
  const canAddPhone = profile && !profile.phone && shopConfig.data?.signInMethods.includes('phone');

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('profile.signOut.title'),
      message: t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await signOutUser();
  }

  return (
    <Screen cover={<ProfileHero />}>
      <RoleSwitcher currentRole="shopper" />
      <Card gap="none">
        <ProfileLink name="orders" />
        <ProfileLink name="quickOrder" />
        <ProfileLink name="slashes" />
        <ProfileLink name="saved" />
        <ProfileLink name="chat" trailing={<UnreadBadge source="chat" />} />
        <ProfileLink name="inbox" trailing={<UnreadBadge source="inbox" />} />
      </Card>
      <Card gap="none">
        <ProfileLink name="earn" />
        {!hasRole('seller') && <ProfileLink name="openStore" />}
      </Card>
      <SectionHeader title={t('tabs.settings')} />
      <Card gap="none">
        <LanguageItem />
        {canAddPhone && <ProfileLink name="addPhone" />}
        {isSignedIn && (
          <>
            <ProfileLink name="addresses" />
            <ProfileLink name="interests" />
            <ProfileLink name="notifications" />
            <ProfileLink name="account" />
          </>
        )}
        <ProfileLink name="help" />
      </Card>
      {isSignedIn && (
        <Card>
          <ListItem
            isDestructive
            icon="log-out-outline"
            title={t('profile.signOut.action')}
            onPress={confirmSignOut}
          />
        </Card>
      )}
    </Screen>
  );
}
