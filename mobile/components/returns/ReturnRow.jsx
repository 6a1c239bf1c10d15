import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../lib/joinDetails';
import { formatReturnSummary } from '../../lib/returnText';
import ListItem from '../ui/ListItem';
import { RETURN_STATUS_STYLES } from './statusStyles';

export default function ReturnRow({ returnRequest, onPress }) {
  const { t } = useTranslation();
  const { status } = returnRequest;
  return (
    <ListItem
      {...RETURN_STATUS_STYLES[status]}
      title={joinDetails([t('returns.title'), t(`returns.status.${status}`)])}
      subtitle={formatReturnSummary(returnRequest)}
      onPress={onPress}
    />
  );
}
