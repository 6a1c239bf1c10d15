import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';

const ROLES = [
  { role: 'shopper', icon: 'bag-handle-outline', open: () => router.dismissTo('/') },
  { role: 'seller', icon: 'storefront-outline', open: () => router.navigate('/seller') },
  { role: 'admin', icon: 'stats-chart-outline', open: () => router.navigate('/admin') },
];

/** Links to the tabs of the account's roles other than `currentRole`. */
export default function RoleSwitcher({ currentRole }) {
  const { t } = useTranslation();
  const { hasRole } = useAccount();
  const otherRoles = ROLES.filter(({ role }) => role !== currentRole && hasRole(role));
  if (otherRoles.length === 0) return null;

  return (
    <Card gap="none">
      {otherRoles.map(({ role, icon, open }) => (
        <ListItem
          key={role}
          icon={icon}
          title={t(`profile.roles.${role}.title`)}
          subtitle={t(`profile.roles.${role}.subtitle`)}
          onPress={open}
        />
      ))}
    </Card>
  );
}
