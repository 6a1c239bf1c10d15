import { formatMoney } from '@fyeka/domain/money';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { joinDetails } from '../../lib/joinDetails';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Stars from '../ui/Stars';
import Text from '../ui/Text';

const PHOTO_SIZE = 64;

/** A report's copy of a listing, review or message. A tap opens its product as it is now. */
export default function ReportedContent({ content }) {
  const { productId, title, retailPrice, images = [], stars, text } = content;
  const openProduct = () => router.push(`/product/${productId}`);
  return (
    <Card tone="neutral" gap="xs" onPress={productId && openProduct} style={styles.copy}>
      {title ? (
        <Text variant="bodyStrong">
          {joinDetails([title, retailPrice && formatMoney(retailPrice)])}
        </Text>
      ) : null}
      {images.length > 0 && (
        <Row wrap>
          {images.map((image) => (
            <ProductPicture key={image} image={image} size={PHOTO_SIZE} />
          ))}
        </Row>
      )}
      {stars ? <Stars value={stars} /> : null}
      {text ? <Text>{text}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  copy: { marginVertical: SPACE.sm },
});
