import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useOwnStore } from '../../hooks/useOwnStore';
import UnreadBadge from '../inbox/UnreadBadge';
import RoleSwitcher from '../profile/RoleSwitcher';
import Card from '../ui/Card';
import Header from '../ui/Header';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import StoreSummary from '../storeAdministration/StoreSummary';

function MoreLink({ name, href, ...props }) {
  const { t } = useTranslation();
  return (
    <ListItem title={t(`sellerMore.links.${name}`)} onPress={() => router.push(href)} {...props} />
  );
}

export default function SellerMoreScreen() {
  const { t } = useTranslation();
  const { storeId } = useAccount().profile;
  const ownStore = useOwnStore();

  return (
    <Screen header={<Header large title={t('tabs.more')} />}>
      <QueryView query={ownStore} skeleton={<ListSkeleton rowCount={1} />}>
        {(store) => (
          <Card>
            <StoreSummary store={store} />
            {store.status === 'suspended' && (
              <Notice tone="danger" message={t('openStore.suspended.message')} />
            )}
          </Card>
        )}
      </QueryView>
      <Card gap="none">
        <MoreLink name="store" href="/seller/store" icon="create-outline" />
        <MoreLink name="viewStore" href={`/store/${storeId}`} icon="storefront-outline" />
        <MoreLink
          name="returns"
          href="/seller/returns"
          icon="return-down-back-outline"
          tone="waiting"
        />
        <MoreLink
          name="chat"
          href="/chat"
          icon="chatbubble-outline"
          tone="transit"
          trailing={<UnreadBadge source="chat" />}
        />
      </Card>
      <Card gap="none">
        <MoreLink name="import" href="/seller/import" icon="cloud-upload-outline" tone="success" />
        <MoreLink name="export" href="/seller/export" icon="download-outline" tone="success" />
        <MoreLink name="help" href="/help" icon="help-circle-outline" />
      </Card>
      <RoleSwitcher currentRole="seller" />
    </Screen>
  );
}
