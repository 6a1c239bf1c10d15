import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import Notice from '../ui/Notice';
import CameraSheet from './CameraSheet';

/** Asks for the camera permission on press, then opens the camera or calls `onPermissionDenied`. */
export default function CameraButton({ onCapture, onPermissionDenied }) {
  const { t } = useTranslation();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState('closed');

  async function openCamera() {
    const { granted } = await requestPermission();
    setStatus(granted ? 'open' : 'denied');
    if (!granted) await onPermissionDenied();
  }

  function handleCapture(uri) {
    setStatus('closed');
    onCapture(uri);
  }

  return (
    <>
      {(status === 'denied' || status === 'failed') && (
        <Notice tone="waiting" icon="camera-outline" message={t(`photos.camera.${status}`)} />
      )}
      <Button
        variant="secondary"
        size="small"
        icon="camera-outline"
        label={t('photos.camera.open')}
        onPress={openCamera}
      />
      {status === 'open' && (
        <CameraSheet
          onCapture={handleCapture}
          onError={() => setStatus('failed')}
          onClose={() => setStatus('closed')}
        />
      )}
    </>
  );
}
