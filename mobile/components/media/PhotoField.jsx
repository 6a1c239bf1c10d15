import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoField } from '../../hooks/usePhotoField';
import { reportError } from '../../lib/errors';
import { resolveMediaUrl } from '../../lib/mediaUrls';
import { pickPhotos } from '../../lib/photos';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Field from '../ui/form/Field';
import Picture from '../ui/Picture';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import { showToast } from '../ui/showToast';
import Touchable from '../ui/Touchable';
import CameraButton from './CameraButton';
import PhotoSheet from './PhotoSheet';
import UploadRow from './UploadRow';

const TILE_SIZE = 80;

/**
 * Uploads up to `maxCount` photos; the form value is the array of their URLs.
 * `purpose` is 'listing' (the first photo is the cover), 'store' or 'return' (offers the camera).
 * `trackUploads` comes from the form's `useUploadTracker`.
 */
export default function PhotoField({
  control,
  name,
  maxCount,
  purpose,
  label,
  hint,
  aspectRatio = 1,
  trackUploads,
}) {
  const { t } = useTranslation();
  const { fieldRef, ...photos } = usePhotoField({ control, name, purpose, trackUploads });
  const [openUrl, setOpenUrl] = useState(null);
  const fieldLabel = label ?? t('photos.label');
  const hasCover = purpose === 'listing';
  const hasCamera = purpose === 'return';
  const remainingCount = maxCount - photos.urls.length - photos.uploads.length;
  const galleryLabel = hasCamera ? t('photos.choose') : t('photos.add', { count: remainingCount });

  async function addFromGallery() {
    try {
      const uris = await pickPhotos(remainingCount);
      // Browsers and older Android pickers ignore the selection limit.
      if (uris.length > remainingCount) {
        showToast(t('photos.limitReached', { count: maxCount }), { tone: 'waiting' });
      }
      for (const uri of uris.slice(0, remainingCount)) photos.addPhoto(uri);
    } catch (error) {
      console.warn('The photo picker failed.', error);
      reportError({ reason: 'photoUnreadable' });
    }
  }

  return (
    <Field ref={fieldRef} label={fieldLabel} hint={hint} error={photos.errorMessage}>
      <Column gap="sm" role="group" aria-label={fieldLabel}>
        {photos.urls.length > 0 && (
          <Row wrap>
            {photos.urls.map((url, index) => (
              <Touchable
                key={url}
                label={t('photos.title', { position: index + 1 })}
                onPress={() => setOpenUrl(url)}
              >
                <Picture
                  source={resolveMediaUrl(url)}
                  size={TILE_SIZE}
                  style={{ width: TILE_SIZE * aspectRatio }}
                >
                  {hasCover && index === 0 && <Pill solid tone="brand" label={t('photos.cover')} />}
                </Picture>
              </Touchable>
            ))}
          </Row>
        )}
        {photos.uploads.map((upload) => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={() => photos.retryUpload(upload)}
            onCancel={() => photos.cancelUpload(upload)}
          />
        ))}
        {remainingCount > 0 && hasCamera && (
          <CameraButton onCapture={photos.addPhoto} onPermissionDenied={addFromGallery} />
        )}
        {remainingCount > 0 && (
          <Button
            variant="secondary"
            size="small"
            icon="images-outline"
            label={galleryLabel}
            onPress={addFromGallery}
          />
        )}
      </Column>
      {openUrl && (
        <PhotoSheet
          url={openUrl}
          urls={photos.urls}
          canReorder={hasCover}
          onMove={photos.movePhoto}
          onRemove={photos.removePhoto}
          onClose={() => setOpenUrl(null)}
        />
      )}
    </Field>
  );
}
