import { SIZES } from '../../constants/theme';
import { formatLineTitle } from '../../lib/orderText';
import ProductPicture from './ProductPicture';
import ListItem from '../ui/ListItem';

/** The picture and title of a `line` of a parcel or a return. */
export default function LineItem({ line, subtitle }) {
  const { image, categoryId, productId } = line;
  return (
    <ListItem
      leading={
        <ProductPicture image={image} categoryId={categoryId} seed={productId} size={SIZES.touch} />
      }
      title={formatLineTitle(line)}
      subtitle={subtitle}
    />
  );
}
