import { router } from 'expo-router';

import ProductPicture from '../shop/ProductPicture';
import ListItem from '../ui/ListItem';

const PICTURE_SIZE = 40;

export default function ProductLink({ product: { id, title, image, categoryId }, subtitle }) {
  return (
    <ListItem
      leading={
        <ProductPicture image={image} categoryId={categoryId} seed={id} size={PICTURE_SIZE} />
      }
      title={title}
      subtitle={subtitle}
      numberOfLines={1}
      onPress={() => router.push(`/product/${id}`)}
    />
  );
}
