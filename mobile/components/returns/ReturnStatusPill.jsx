import { useTranslation } from 'react-i18next';

import Pill from '../ui/Pill';
import { RETURN_STATUS_STYLES } from './statusStyles';

export default function ReturnStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`returns.status.${status}`)} tone={RETURN_STATUS_STYLES[status].tone} />;
}
