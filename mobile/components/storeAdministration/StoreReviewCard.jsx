import { formatPhone } from '@fyeka/domain/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { useReviewStore, useStoreContact } from '../../hooks/useStoreAdministration';
import { callPhone } from '../../lib/callPhone';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import { confirmAction } from '../ui/confirmAction';
import Divider from '../ui/Divider';
import ListItem from '../ui/ListItem';
import QueryView from '../ui/QueryView';
import { showToast } from '../ui/showToast';
import Skeleton from '../ui/Skeleton';
import OfficialMarkSheet from './OfficialMarkSheet';
import StoreSummary from './StoreSummary';

function OwnerItem({ store }) {
  const { t } = useTranslation();
  const { data: owner } = useDocument('profiles', store.ownerId);
  const contact = useStoreContact(store.id);
  return (
    <QueryView query={contact} skeleton={<Skeleton height={48} />} empty={null}>
      {({ phone }) => (
        <ListItem
          icon="call-outline"
          tone="success"
          title={t('adminStores.callOwner')}
          subtitle={[owner?.name, formatPhone(phone)].filter(Boolean).join(' · ')}
          onPress={() => callPhone(phone)}
        />
      )}
    </QueryView>
  );
}

export default function StoreReviewCard({ store }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const approval = useReviewStore(() => showToast(t('adminStores.approved')));
  const suspension = useReviewStore(() => showToast(t('adminStores.suspendedToast')));
  const isApplication = store.status === 'pending';
  const suspendKey = isApplication ? 'adminStores.decline' : 'adminStores.suspend';

  async function confirmSuspension() {
    const isConfirmed = await confirmAction({
      title: t(`${suspendKey}.title`, { name: store.name }),
      message: t(`${suspendKey}.message`),
      confirmLabel: t(`${suspendKey}.action`),
      isDestructive: true,
    });
    if (isConfirmed) suspension.run({ storeId: store.id, status: 'suspended' });
  }

  return (
    <Card>
      <StoreSummary store={store} />
      <Divider />
      <Column>
        <OwnerItem store={store} />
        {!isApplication && (
          <ListItem
            icon="shield-checkmark-outline"
            title={t('adminStores.official.title')}
            subtitle={store.isOfficial ? store.brand : t('adminStores.official.none')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Column>
      {store.status !== 'active' && (
        <Button
          label={t(isApplication ? 'adminStores.approve' : 'adminStores.reopen')}
          loading={approval.isPending}
          onPress={() => approval.run({ storeId: store.id, status: 'active' })}
        />
      )}
      {store.status !== 'suspended' && (
        <Button
          variant="danger"
          size="small"
          label={t(`${suspendKey}.action`)}
          loading={suspension.isPending}
          onPress={confirmSuspension}
        />
      )}
      {isSheetOpen && <OfficialMarkSheet store={store} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
