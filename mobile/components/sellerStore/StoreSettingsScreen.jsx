import { formatPhone } from '@fyeka/domain/phone';
import { findStoreProblems } from '@fyeka/domain/store';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useActionForm } from '../../hooks/useActionForm';
import { useOwnStore } from '../../hooks/useOwnStore';
import { useSaveStore, useStoreContact } from '../../hooks/useStoreAdministration';
import { useUploadTracker } from '../../hooks/useUploadTracker';
import OfflineNotice from '../app/OfflineNotice';
import PhotoField from '../media/PhotoField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Header from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import { showToast } from '../ui/showToast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import StoreDetailFields from './StoreDetailFields';

const PHOTO_FIELDS = [
  { name: 'logo', aspectRatio: 1 },
  { name: 'banner', aspectRatio: 2.25 },
];

function StoreSettingsForm({ store, phone, header }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: {
      name: store.name,
      region: store.region,
      phone: formatPhone(phone),
      logo: store.logo ? [store.logo] : [],
      banner: store.banner ? [store.banner] : [],
    },
    toInput: ({ logo, banner, ...details }) => ({
      ...details,
      logo: logo[0] ?? null,
      banner: banner[0] ?? null,
    }),
    check: findStoreProblems,
    action: useSaveStore(),
    onSuccess: handleSaved,
  });
  const { hasUnfinishedUploads, trackUploads } = useUploadTracker();
  const disableGuard = useDiscardGuard(form.formState.isDirty || hasUnfinishedUploads);

  function handleSaved() {
    disableGuard();
    showToast(t('storeForm.saved'));
    navigateBack('/seller/more');
  }

  return (
    <Screen
      width="form"
      header={header}
      footer={<Button label={t('common.save')} loading={form.isSubmitting} onPress={form.submit} />}
    >
      <OfflineNotice />
      <StoreDetailFields control={form.control} />
      {PHOTO_FIELDS.map(({ name, aspectRatio }) => (
        <Card key={name}>
          <PhotoField
            control={form.control}
            name={name}
            purpose="store"
            trackUploads={trackUploads}
            maxCount={1}
            aspectRatio={aspectRatio}
            label={t(`storeForm.${name}`)}
            hint={t(`storeForm.${name}Hint`)}
          />
        </Card>
      ))}
    </Screen>
  );
}

export default function StoreSettingsScreen() {
  const { t } = useTranslation();
  const store = useOwnStore();
  const contact = useStoreContact(useAccount().profile.storeId);
  const header = <Header title={t('sellerMore.links.store')} fallbackHref="/seller/more" />;

  if (store.data && contact.data) {
    return <StoreSettingsForm store={store.data} phone={contact.data.phone} header={header} />;
  }
  return (
    <Screen width="form" header={header}>
      <QueryView query={store.data ? contact : store} />
    </Screen>
  );
}
