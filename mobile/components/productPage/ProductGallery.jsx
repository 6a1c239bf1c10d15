import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTHS, SPACE } from '../../constants/theme';
import { resolveMediaUrl } from '../../lib/mediaUrls';
import ProductPicture from '../shop/ProductPicture';
import Pill from '../ui/Pill';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';

export const GALLERY_ASPECT_RATIO = 4 / 3;
const SCROLL_THROTTLE_MS = 16;

/** Paged photos, with `children` floating over their top edge. A tap shows a photo uncropped. */
export default function ProductGallery({ images, categoryId, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth - insets.left - insets.right, MAX_WIDTHS.content);
  const [pageIndex, setPageIndex] = useState(0);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const pages = images.length > 0 ? images : [null];
  const getLabel = (index) => t('product.photo', { position: index + 1, total: pages.length });

  // Only the page in view downloads its full-size photo; the thumbnail shows until it arrives.
  const renderPage = (image, index) => (
    <Touchable
      key={index}
      label={getLabel(index)}
      disabled={!image}
      style={{ width }}
      onPress={() => setIsPhotoOpen(true)}
    >
      <ProductPicture
        image={image}
        categoryId={categoryId}
        resolution={index === pageIndex ? 'full' : 'thumbnail'}
        aspectRatio={GALLERY_ASPECT_RATIO}
        radius="none"
        placeholder={{ uri: resolveMediaUrl(image) }}
        placeholderContentFit="cover"
        recyclingKey={image}
      />
    </Touchable>
  );

  return (
    <View style={[styles.gallery, { width }]}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {pages.map(renderPage)}
      </ScrollView>
      {pages.length > 1 && (
        <Pill tone="neutral" label={`${pageIndex + 1} / ${pages.length}`} style={styles.counter} />
      )}
      <View style={styles.toolbar}>{children}</View>
      <Sheet
        visible={isPhotoOpen}
        title={getLabel(pageIndex)}
        onClose={() => setIsPhotoOpen(false)}
      >
        <ProductPicture
          image={pages[pageIndex]}
          categoryId={categoryId}
          resolution="full"
          contentFit="contain"
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { alignSelf: 'center' },
  counter: { position: 'absolute', right: SPACE.lg, bottom: SPACE.md },
  toolbar: { position: 'absolute', top: SPACE.md, left: SPACE.lg, right: SPACE.lg },
});
