import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveMediaUrl } from '../../lib/mediaUrls';
import Picture from '../ui/Picture';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';

const THUMBNAIL_SIZE = 72;

/** Thumbnails of `urls`. A full photo is downloaded only when its thumbnail is pressed. */
export default function ReturnPhotos({ urls }) {
  const { t } = useTranslation();
  const [openUrl, setOpenUrl] = useState(null);
  const getTitle = (url) => t('photos.title', { position: urls.indexOf(url) + 1 });

  return (
    <Row wrap>
      {urls.map((url) => (
        <Touchable key={url} label={getTitle(url)} onPress={() => setOpenUrl(url)}>
          <Picture source={resolveMediaUrl(url)} fallback="camera" size={THUMBNAIL_SIZE} />
        </Touchable>
      ))}
      {openUrl && (
        <Sheet visible title={getTitle(openUrl)} onClose={() => setOpenUrl(null)}>
          <Picture
            source={resolveMediaUrl(openUrl, 'full')}
            fallback="camera"
            contentFit="contain"
          />
        </Sheet>
      )}
    </Row>
  );
}
