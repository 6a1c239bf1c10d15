import { canReviewLine } from '@fyeka/domain/reviews';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLineTitle } from '../../lib/orderText';
import Button from '../ui/Button';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import ReviewSheet from './ReviewSheet';

/** Offers a review of a `line` of the buyer's delivered `parcel`, or says that it has one. */
export default function ReviewAction({ parcel, line }) {
  const { t } = useTranslation();
  const [isWriting, setIsWriting] = useState(false);
  return (
    <Row justify="flex-end">
      {canReviewLine(parcel, line) ? (
        <Button
          variant="link"
          icon="star-outline"
          label={t('reviews.write')}
          aria-label={`${t('reviews.write')}: ${formatLineTitle(line)}`}
          onPress={() => setIsWriting(true)}
        />
      ) : (
        <Pill tone="success" icon="checkmark" label={t('reviews.reviewed')} />
      )}
      {isWriting && (
        <ReviewSheet parcelId={parcel.id} line={line} onClose={() => setIsWriting(false)} />
      )}
    </Row>
  );
}
