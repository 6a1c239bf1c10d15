import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ReviewCard from '../reviews/ReviewCard';
import SectionHeader from '../ui/SectionHeader';
import Stars from '../ui/Stars';
import Text from '../ui/Text';

export default function ProductReviews({ product, reviews }) {
  const { t } = useTranslation();
  if (reviews.length === 0) {
    return (
      <>
        <SectionHeader title={t('product.reviews')} />
        <Text color="secondary">{t('product.noReviews')}</Text>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('product.reviews')}
        onAction={() => router.push(`/reviews/${product.id}`)}
      >
        <Stars value={product.ratingAvg} />
      </SectionHeader>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} tone="neutral" />
      ))}
    </>
  );
}
