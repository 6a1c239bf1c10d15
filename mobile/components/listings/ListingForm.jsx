import { findListingProblems, MAX_LISTING_PHOTOS } from '@fyeka/domain/listing';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useSaveListing } from '../../hooks/useListings';
import { useUploadTracker } from '../../hooks/useUploadTracker';
import OfflineNotice from '../app/OfflineNotice';
import { useFormDraft } from '../app/useFormDraft';
import PhotoField from '../media/PhotoField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Header from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import { showToast } from '../ui/showToast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import DetailFields from './DetailFields';
import HiddenNotice from './HiddenNotice';
import { toFormValues, toListingInput } from './listingFormValues';
import PriceFields from './PriceFields';
import StockFields from './StockFields';

/** Edits `product`, or creates a listing if there is none. */
export default function ListingForm({ product }) {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  const form = useActionForm({
    defaultValues: toFormValues(product),
    toInput: (values) => toListingInput(values, { productId: product?.id, requestId }),
    check: findListingProblems,
    action: useSaveListing(),
    onSuccess: handleSaved,
  });
  const { control, formState } = form;
  const { hasUnfinishedUploads, trackUploads } = useUploadTracker();
  const disableGuard = useDiscardGuard(formState.isDirty || hasUnfinishedUploads);
  useFormDraft(`listing/${product?.id ?? 'new'}`, form);
  const hasErrors = Object.keys(formState.errors).length > 0;

  function handleSaved() {
    disableGuard();
    showToast(t('listings.editor.saved'));
    navigateBack('/seller/listings');
  }

  const title = t(product ? 'listings.editor.editTitle' : 'listings.editor.newTitle');
  const footer = (
    <>
      {hasErrors && <Notice tone="danger" message={t('listings.editor.hasErrors')} />}
      <Button
        label={t(product ? 'common.save' : 'listings.editor.publish')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen
      width="form"
      header={<Header title={title} fallbackHref="/seller/listings" />}
      footer={footer}
    >
      <OfflineNotice />
      {product?.hiddenBy && (
        <HiddenNotice hiddenBy={product.hiddenBy} reason={product.moderation?.reason} />
      )}
      <Card>
        <PhotoField
          control={control}
          name="images"
          purpose="listing"
          trackUploads={trackUploads}
          maxCount={MAX_LISTING_PHOTOS}
          hint={t('listings.editor.photosHint', { maxCount: MAX_LISTING_PHOTOS })}
        />
      </Card>
      <DetailFields control={control} />
      <SectionHeader title={t('listings.editor.prices')} />
      <PriceFields control={control} />
      <SectionHeader title={t('listings.editor.stockSection')} />
      <StockFields control={control} product={product} />
    </Screen>
  );
}
