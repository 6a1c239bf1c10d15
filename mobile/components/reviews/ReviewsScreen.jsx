import { STAR_VALUES } from '@fyeka/domain/reviews';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductPage } from '../../hooks/useProductPage';
import { useReviews } from '../../hooks/useReviews';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import RatingBreakdown from './RatingBreakdown';
import ReviewCard from './ReviewCard';

const renderReview = ({ item }) => <ReviewCard review={item} />;

function StarFilter({ ratingCounts, value, onChange }) {
  const { t } = useTranslation();
  const options = [null, ...STAR_VALUES.filter((stars) => ratingCounts[stars - 1] > 0)];
  return (
    <ChipRow wrap role="radiogroup" aria-label={t('ui.rating')}>
      {options.map((stars) => (
        <Chip
          key={String(stars)}
          role="radio"
          label={stars ? t('reviews.stars', { count: stars }) : t('reviews.all')}
          selected={stars === value}
          onPress={() => onChange(stars)}
        />
      ))}
    </ChipRow>
  );
}

export default function ReviewsScreen() {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams();
  const [stars, setStars] = useState(null);
  const productPage = useProductPage(productId);
  const reviews = useReviews(productId, stars);
  const product = productPage.data?.product;

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('product.reviews')}
          subtitle={product?.title}
          fallbackHref={`/product/${productId}`}
        />
      }
    >
      <PagedList
        query={reviews}
        renderItem={renderReview}
        onRefresh={() => Promise.all([productPage.refetch(), reviews.refetch()])}
        header={
          product?.ratingCount > 0 && (
            <>
              <RatingBreakdown product={product} />
              <StarFilter ratingCounts={product.ratingCounts} value={stars} onChange={setStars} />
            </>
          )
        }
        empty={
          <EmptyState
            illustration="star"
            title={t('reviews.emptyTitle')}
            message={t('reviews.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
