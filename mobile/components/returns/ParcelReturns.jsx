import { findReturnBlocker } from '@fyeka/domain/returnRequest';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useParcelReturns } from '../../hooks/useReturns';
import { useServerTime } from '../../hooks/useServerTime';
import { joinDetails } from '../../lib/orderText';
import { formatReturnSummary } from '../../lib/returnText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import ListItem from '../ui/ListItem';
import Text from '../ui/Text';
import { RETURN_STATUS_STYLES } from './statusStyles';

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
        <ListItem
          key={returnRequest.id}
          {...RETURN_STATUS_STYLES[returnRequest.status]}
          title={joinDetails([t('returns.title'), t(`returns.status.${returnRequest.status}`)])}
          subtitle={formatReturnSummary(returnRequest)}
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
