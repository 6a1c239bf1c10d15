import { formatPhone } from '@fyeka/domain/phone';
import { isStoreApplication } from '@fyeka/domain/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { useReviewStore, useStoreContact } from '../../hooks/useStoreAdministration';
import { callPhone } from '../../lib/callPhone';
import { joinDetails } from '../../lib/joinDetails';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import { confirmAction } from '../ui/confirmAction';
import Divider from '../ui/Divider';
import ListItem from '../ui/ListItem';
import QueryView from '../ui/QueryView';
import { showToast } from '../ui/showToast';
import Skeleton from '../ui/Skeleton';
import DeclineApplicationSheet from './DeclineApplicationSheet';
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
          subtitle={joinDetails([owner?.name, formatPhone(phone)])}
          onPress={() => callPhone(phone)}
        />
      )}
    </QueryView>
  );
}

export default function StoreReviewCard({ store }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const approval = useReviewStore(() => showToast(t('adminStores.approved')));
  const suspension = useReviewStore(() => showToast(t('adminStores.suspendedToast')));
  const isApplication = isStoreApplication(store);
  const closeSheet = () => setSheetName(null);

  async function confirmSuspension() {
    const isConfirmed = await confirmAction({
      title: t('adminStores.suspend.title', { name: store.name }),
      message: t('adminStores.suspend.message'),
      confirmLabel: t('adminStores.suspend.action'),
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
            onPress={() => setSheetName('officialMark')}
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
      {store.status === 'pending' && (
        <Button
          variant="danger"
          size="small"
          label={t('adminStores.decline.action')}
          onPress={() => setSheetName('decline')}
        />
      )}
      {store.status === 'active' && (
        <Button
          variant="danger"
          size="small"
          label={t('adminStores.suspend.action')}
          loading={suspension.isPending}
          onPress={confirmSuspension}
        />
      )}
      {sheetName === 'officialMark' && <OfficialMarkSheet store={store} onClose={closeSheet} />}
      {sheetName === 'decline' && <DeclineApplicationSheet store={store} onClose={closeSheet} />}
    </Card>
  );
}
