import { findReturnBlocker } from '@fyeka/domain/returnRequest';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useParcelReturns } from '../../hooks/useReturns';
import { useServerTime } from '../../hooks/useServerTime';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Text from '../ui/Text';
import ReturnRow from './ReturnRow';

/** The returns of the buyer's delivered `parcel`, and the way to request one while that is possible. */
export default function ParcelReturns({ parcel }) {
  const { t } = useTranslation();
  const { returnDeadline: deadline } = parcel;
  const returnRequests = useParcelReturns(parcel).data ?? [];
  const blocker = findReturnBlocker(parcel, useServerTime([deadline]));

  return (
    <Column gap="sm">
      <Divider />
      {returnRequests.map((returnRequest) => (
        <ReturnRow
          key={returnRequest.id}
          returnRequest={returnRequest}
          onPress={() => router.push(`/returns/${returnRequest.id}`)}
        />
      ))}
      {!blocker && (
        <Button
          variant="secondary"
          size="small"
          label={t('returns.request')}
          onPress={() => router.push(`/returns/new?parcelId=${parcel.id}`)}
        />
      )}
      {blocker !== 'nothingToReturn' && (
        <Text variant="caption" color="secondary" align="center">
          {t(blocker ? 'returns.windowClosed' : 'returns.windowOpen', { deadline })}
        </Text>
      )}
    </Column>
  );
}
