import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ListItem from '../ui/ListItem';

const LINKS = {
  orders: { href: '/orders', icon: 'cube-outline' },
  quickOrder: { href: '/quick-order', icon: 'repeat-outline', tone: 'success' },
  slashes: { href: '/slash', icon: 'cut-outline', tone: 'slash' },
  saved: { href: '/saved', icon: 'heart-outline', tone: 'danger' },
  chat: { href: '/chat', icon: 'chatbubble-outline', tone: 'transit' },
  inbox: { href: '/inbox', icon: 'notifications-outline', tone: 'waiting' },
  earn: { href: '/earn', icon: 'wallet-outline', tone: 'success' },
  openStore: { href: '/open-store', icon: 'storefront-outline', tone: 'success' },
  addPhone: { href: '/add-phone', icon: 'call-outline' },
  addresses: { href: '/addresses', icon: 'location-outline' },
  interests: { href: '/interests', icon: 'sparkles-outline' },
  notifications: { href: '/notification-settings', icon: 'options-outline' },
  account: { href: '/account', icon: 'shield-checkmark-outline' },
  help: { href: '/help', icon: 'help-circle-outline' },
};

export default function ProfileLink({ name, trailing }) {
  const { t } = useTranslation();
  const { href, icon, tone } = LINKS[name];
  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={t(`profile.links.${name}`)}
      trailing={trailing}
      onPress={() => router.navigate(href)}
    />
  );
}
