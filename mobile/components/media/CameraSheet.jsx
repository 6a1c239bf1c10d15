import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';

export default function CameraSheet({ onCapture, onError, onClose }) {
  const { t } = useTranslation();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  async function capturePhoto() {
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onCapture(uri);
    } catch (error) {
      console.warn('takePictureAsync failed.', error);
      onError();
    }
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={t('photos.camera.open')}
      onClose={onClose}
      footer={
        <Button
          icon="camera"
          label={t('photos.camera.capture')}
          disabled={!isReady}
          onPress={capturePhoto}
        />
      }
    >
      <CameraView
        ref={cameraRef}
        facing="back"
        onCameraReady={() => setIsReady(true)}
        onMountError={onError}
        style={styles.camera}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: COLORS.text },
});
