import { getRootCategoryId } from '@fyeka/domain/categories';
import { resolveMediaUrl } from '../../lib/mediaUrls';
import Picture from '../ui/Picture';

/** A product's photo or, without one, its category's picture. Other props are those of Picture. */
export default function ProductPicture({ image, categoryId, resolution = 'thumbnail', ...props }) {
  const fallback = categoryId && getRootCategoryId(categoryId);
  return <Picture source={resolveMediaUrl(image, resolution)} fallback={fallback} {...props} />;
}
