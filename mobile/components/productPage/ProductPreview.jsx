import { formatMoney } from '@fyeka/domain/money';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/theme';
import ProductPicture from '../shop/ProductPicture';
import Column from '../ui/Column';
import Container from '../ui/Container';
import Text from '../ui/Text';
import { GALLERY_ASPECT_RATIO } from './ProductGallery';
import ProductHeading from './ProductHeading';

/** What the tapped card already knew, shown until the page arrives. */
export function PreviewSummary({ preview }) {
  return (
    <>
      <ProductHeading product={preview} />
      {preview.price ? <Text variant="display">{formatMoney(preview.price)}</Text> : null}
    </>
  );
}

/** The first frame after a card tap: the page's layout, without scroll views, controls or queries. */
export default function ProductPreview({ preview }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Container>
        <ProductPicture
          image={preview.image}
          categoryId={preview.categoryId}
          aspectRatio={GALLERY_ASPECT_RATIO}
          radius="none"
        />
        <Column gap="md" padding="lg">
          <PreviewSummary preview={preview} />
        </Column>
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.surface },
});
