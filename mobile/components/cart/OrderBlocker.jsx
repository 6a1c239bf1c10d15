import { MAX_ORDER_LINES } from '@fyeka/domain/limits';
import { useTranslation } from 'react-i18next';

import Text from '../ui/Text';

/** Says why the priced `lines` cannot be ordered yet, if they cannot. */
export default function OrderBlocker({ lines }) {
  const { t } = useTranslation();
  const hasTooManyLines = lines.length > MAX_ORDER_LINES;
  if (!hasTooManyLines && !lines.some((line) => line.problem)) return null;
  return (
    <Text variant="caption" color="danger" align="center">
      {hasTooManyLines
        ? t('errors.tooManyCartLines', { limit: MAX_ORDER_LINES })
        : t('cart.fixLinesFirst')}
    </Text>
  );
}
